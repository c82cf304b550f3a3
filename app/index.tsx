import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { deviceServices } from './src/platform/device-services';
import { registerFollowTask } from './src/platform/lock-screen/register-follow-task';
import { registerWidgetTask } from './src/platform/widgets/register-widget-task';
import { Root } from './src/Root';

const services = deviceServices(process.env.EXPO_PUBLIC_API_URL);

registerFollowTask(services);
registerWidgetTask(services);
registerRootComponent(() => <Root services={services} />);
