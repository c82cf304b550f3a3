import { observer } from 'mobx-react-lite';
import { Sheet } from './Sheet';
import type { TrackerStore } from './tracker-store';
import { TrainCard } from './TrainCard';

const ABSENCES = {
  loading: { title: 'Finding this train', subtitle: 'It will be on the map in a moment.' },
  live: {
    title: 'This train is not on the map',
    subtitle:
      'It has not started, has finished, or cannot be placed on the track. It will appear here if that changes.',
  },
  unknown: { title: 'Train not found', subtitle: 'It may have finished its journey. Pick another from Departures.' },
};

/** The selected train's card, or the reason why the train is not on the map. */
export const Selection = observer(function Selection({ store }: { store: TrackerStore }) {
  const { state } = store.live.ofService;
  if (store.selected) return <TrainCard store={store} train={store.selected.train} />;
  if (store.selectedServiceId === null || state === 'unavailable' || store.live.isUnavailable) return null;
  return <Sheet {...ABSENCES[state]} onClose={() => store.select(null)} />;
});
