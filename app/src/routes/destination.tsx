export { DestinationScreen as default } from '../stations/DestinationScreen';
