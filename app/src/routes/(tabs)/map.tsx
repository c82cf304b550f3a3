export { MapFailure as ErrorBoundary } from '../../tracker/MapFailure';
export { TrackerScreen as default } from '../../tracker/TrackerScreen';
