import { observer } from 'mobx-react-lite';
import { PinnedFollows } from '../follow/PinnedFollows';
import { Screen } from '../ui/Screen';
import { UndergroundBoard } from '../underground/UndergroundBoard';
import type { BoardStore } from './board-store';
import { NoStation } from './NoStation';
import { RailBoard } from './RailBoard';

/** Renders without the router at launch, so nothing in it may use a router hook. */
export const Departures = observer(function Departures({ board }: { board: BoardStore }) {
  const { station } = board;
  return (
    <Screen>
      <PinnedFollows />
      {!station && <NoStation board={board} />}
      {station?.type === 'rail' && <RailBoard board={board} station={station} />}
      {station?.type === 'underground' && <UndergroundBoard key={station.id} board={board} station={station} />}
    </Screen>
  );
});
