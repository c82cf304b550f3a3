export { WidgetsScreen as default } from '../widgets/settings/WidgetsScreen';
