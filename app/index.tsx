import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { deviceServices } from './src/platform/device-services';
import { registerWidgetTask } from './src/platform/widgets/register-widget-task';
import { Root } from './src/Root';

const services = deviceServices(process.env.EXPO_PUBLIC_API_URL);

registerWidgetTask(services);
registerRootComponent(() => <Root services={services} />);
