import type { Station } from '@train-times/core/api/stations';
import { observer } from 'mobx-react-lite';
import { freshnessOf } from '../model/freshness';
import { useNow } from '../model/use-now';
import type { BoardStore } from './board-store';
import { BoardList } from './BoardList';
import { DepartureRow } from './DepartureRow';
import { railRows } from './rail-rows';

export const RailBoard = observer(function RailBoard({ board, station }: { board: BoardStore; station: Station }) {
  const now = useNow();
  const freshness = freshnessOf(board.live, now);
  const isLive = freshness === 'live';
  const walkMinutes = board.kind === 'arrivals' ? null : board.walkMinutes;
  const toName = board.destination?.name ?? null;
  return (
    <BoardList
      board={board}
      station={station}
      freshness={freshness}
      data={railRows(board.answer?.departures ?? [], { now, isLive, walkMinutes })}
      keyExtractor={({ departure }) => departure.serviceId}
      renderItem={({ item }) => <DepartureRow {...item} isLive={isLive} toName={toName} />}
    />
  );
});
