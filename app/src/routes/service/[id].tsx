export { ServiceScreen as default } from '../../service/ServiceScreen';
