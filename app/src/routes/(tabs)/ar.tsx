import { ArScreen } from '../../ar/ArScreen';
import { requirePro } from '../../pro/ProGate';

export default requirePro('ar', ArScreen);
