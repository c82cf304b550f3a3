export { WidgetStationScreen as default } from '../widgets/settings/WidgetStationScreen';
