import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { PinnedFollows } from '../follow/PinnedFollows';
import { useAppModel } from '../model/app-model';
import { useWatch } from '../model/use-watch';
import { Screen } from '../ui/Screen';
import { UndergroundBoard } from '../underground/UndergroundBoard';
import { BoardStore } from './board-store';
import { NoStation } from './NoStation';
import { RailBoard } from './RailBoard';

export const DeparturesScreen = observer(function DeparturesScreen() {
  const model = useAppModel();
  const [board] = useState(() => new BoardStore(model));
  useWatch(board);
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
