import { IncidentsScreen } from '../../incidents/IncidentsScreen';
import { requirePro } from '../../pro/ProGate';

export default requirePro('incidents', IncidentsScreen);
