import { useAppModel } from '../model/app-model';
import { useWatch } from '../model/use-watch';
import { Departures } from './Departures';

export function DeparturesScreen() {
  const { board } = useAppModel();
  useWatch(board);
  return <Departures board={board} />;
}
