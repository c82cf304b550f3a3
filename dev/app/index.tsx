import '@expo/metro-runtime';
import { deviceServices } from '@train-times/app/src/platform/device-services';
import type { Services } from '@train-times/app/src/platform/services';
import { deviceStorage } from '@train-times/app/src/platform/storage/device-storage';
import { Root } from '@train-times/app/src/Root';
import { SchemeProvider } from '@train-times/app/src/ui/SchemeProvider';
import { registerRootComponent } from 'expo';
import { demoAttitude } from './attitude/demo-attitude';
import { demoCamera } from './camera/demo-camera';
import { DemoControls } from './demo-controls';
import { demoLocation } from './demo-location';
import { DemoFrame } from './panel/DemoFrame';
import { SandboxPurchases } from './purchases/sandbox-purchases';

// Browser journeys share one bundle, and each leaves its own server's address in storage.
const device = deviceServices(deviceStorage.read('api-url') ?? process.env.EXPO_PUBLIC_API_URL);
const controls = new DemoControls(device.storage);
const purchases = new SandboxPurchases(controls, device);

const services: Services = {
  ...device,
  fetch: (url, init) =>
    controls.settings.isOffline ? Promise.reject(new TypeError('Offline')) : device.fetch(url, init),
  location: demoLocation(controls, device.location),
  attitude: demoAttitude(controls, device.attitude),
  camera: demoCamera(controls, device.camera),
  purchases,
};

registerRootComponent(() => (
  <SchemeProvider>
    <DemoFrame controls={controls} purchases={purchases}>
      <Root services={services} />
    </DemoFrame>
  </SchemeProvider>
));
