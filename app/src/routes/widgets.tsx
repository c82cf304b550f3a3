import { requirePro } from '../pro/ProGate';
import { WidgetsScreen } from '../widgets/settings/WidgetsScreen';

export default requirePro('widgets', WidgetsScreen);
