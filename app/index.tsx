import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { deviceServices } from './src/platform/device-services';
import { Root } from './src/Root';

const services = deviceServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <Root services={services} />);
