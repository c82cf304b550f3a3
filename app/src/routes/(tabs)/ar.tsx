export { ArScreen as default } from '../../ar/ArScreen';
