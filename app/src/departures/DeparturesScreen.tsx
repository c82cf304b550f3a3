import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useAppModel } from '../model/app-model';
import { useWatch } from '../model/use-watch';
import { Screen } from '../ui/Screen';
import { BoardStore } from './board-store';
import { NoStation } from './NoStation';
import { RailBoard } from './RailBoard';

export const DeparturesScreen = observer(function DeparturesScreen() {
  const model = useAppModel();
  const [board] = useState(() => new BoardStore(model));
  useWatch(board);
  const { station } = board;
  return <Screen>{station ? <RailBoard board={board} station={station} /> : <NoStation board={board} />}</Screen>;
});
