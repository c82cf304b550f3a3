export { StationsScreen as default } from '../../stations/StationsScreen';
