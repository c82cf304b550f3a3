import { requirePro } from '../../pro/ProGate';
import { TrackerScreen } from '../../tracker/TrackerScreen';

export { MapFailure as ErrorBoundary } from '../../tracker/MapFailure';
export default requirePro('map', TrackerScreen);
