import { requirePro } from '../../pro/ProGate';
import { TrackerScreen } from '../../tracker/TrackerScreen';

export { ChunkFailure as ErrorBoundary } from '../../shell/ChunkFailure';
export default requirePro('map', TrackerScreen);
