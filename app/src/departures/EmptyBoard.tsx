import Moon from 'lucide-react-native/icons/moon';
import Signpost from 'lucide-react-native/icons/signpost';
import { observer } from 'mobx-react-lite';
import type { Freshness } from '../model/freshness';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadingRows } from '../ui/LoadingRows';
import { Unavailable } from '../ui/Unavailable';
import type { BoardStore } from './board-store';

const TITLES = {
  departures: 'No departures in the next 2 hours',
  arrivals: 'No arrivals in the next 2 hours',
  later: 'No more departures tonight',
};

/** Only a live answer can say that there are no trains. */
export const EmptyBoard = observer(function EmptyBoard({
  board,
  freshness,
}: {
  board: BoardStore;
  freshness: Freshness;
}) {
  if (freshness === 'waiting') return <LoadingRows label="Loading trains" />;
  if (freshness !== 'live') return <Unavailable cause={freshness} onRetry={() => board.live.refresh()} />;

  const { destination, kind, kinds } = board;
  // TfL predicts only so far ahead.
  const isUnderground = board.station?.type === 'underground';
  const later = kind === 'departures' && kinds.includes('later') && (
    <Button label="See later trains" onPress={() => board.showKind('later')} />
  );
  if (!destination) {
    return (
      <EmptyState
        glyph={Moon}
        title={isUnderground ? 'No trains in the next 30 minutes' : TITLES[kind]}
        advice="Check again later, or try another station."
      >
        {later}
      </EmptyState>
    );
  }
  const span = kind === 'later' ? 'tonight' : `in the next ${isUnderground ? '30 minutes' : '2 hours'}`;
  const advice = `Nothing goes there directly ${span}. You may need to change trains.`;
  return (
    <EmptyState glyph={Signpost} title={`No trains to ${destination.name}`} advice={advice}>
      {later}
      <Button label="Show all trains" isQuiet onPress={() => board.clearDestination()} />
    </EmptyState>
  );
});
