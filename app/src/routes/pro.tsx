export { ProScreen as default } from '../pro/ProScreen';
