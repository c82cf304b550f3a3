import { ArScreen } from '../../ar/ArScreen';
import { requirePro } from '../../pro/ProGate';

export { ChunkFailure as ErrorBoundary } from '../../shell/ChunkFailure';

export default requirePro('ar', ArScreen);
