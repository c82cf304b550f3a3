import type { Station } from '@train-times/core/api/stations';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { BoardStore } from '../departures/board-store';
import { BoardList } from '../departures/BoardList';
import { freshnessOf } from '../model/freshness';
import { useNow } from '../model/use-now';
import { boardItems, tubeRows, type BoardItem } from './board-items';
import { GroupHeading } from './GroupHeading';
import { LaterTrains } from './LaterTrains';
import { LinePicker } from './LinePicker';
import { TubeTrainRow } from './TubeTrainRow';

const PICKER = { kind: 'picker', key: 'picker' } as const;

interface Props {
  board: BoardStore;
  station: Station;
}

/** Key it by station, so that each one opens on all its lines. */
export const UndergroundBoard = observer(function UndergroundBoard({ board, station }: Props) {
  const now = useNow();
  const [choice, setChoice] = useState<string | null>(null);
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const freshness = freshnessOf(board.live, now);
  const toName = board.destination?.name ?? null;

  const rows = tubeRows(board.answer?.departures ?? [], now);
  const lineIds = [...new Set(rows.map(({ lineId }) => lineId))];
  const chosenId = lineIds.find((id) => id === choice) ?? null;
  const items = boardItems(
    chosenId ? rows.filter(({ lineId }) => lineId === chosenId) : rows,
    unfolded,
    board.walkMinutes,
  );

  function renderItem({ item }: { item: BoardItem | typeof PICKER }) {
    if (item.kind === 'picker') return <LinePicker lineIds={lineIds} chosenId={chosenId} onChoose={setChoice} />;
    const { group } = item;
    if (item.kind === 'heading') return <GroupHeading group={group} />;
    if (item.kind === 'later')
      return <LaterTrains rows={item.rows} onPress={() => setUnfolded([...unfolded, group.key])} />;
    return (
      <TubeTrainRow
        row={item.row}
        group={group}
        leaveInMinutes={item.leaveInMinutes}
        isLive={freshness === 'live'}
        toName={toName}
      />
    );
  }

  return (
    <BoardList
      board={board}
      station={station}
      freshness={freshness}
      data={lineIds.length > 1 ? [PICKER, ...items] : items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
    />
  );
});
