import { IncidentScreen } from '../../incidents/IncidentScreen';
import { requirePro } from '../../pro/ProGate';

export default requirePro('incidents', IncidentScreen);
