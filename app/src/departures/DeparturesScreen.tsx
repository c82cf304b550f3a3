import { useState } from 'react';
import { useAppModel } from '../model/app-model';
import { useWatch } from '../model/use-watch';
import { BoardStore } from './board-store';
import { Departures } from './Departures';

export function DeparturesScreen() {
  const model = useAppModel();
  const [board] = useState(() => new BoardStore(model));
  useWatch(board);
  return <Departures board={board} />;
}
