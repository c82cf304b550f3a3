import type { ServiceDetail } from '@train-times/core/api/service';
import { lineRows, type DiagramRow } from '../service/diagram';

/** The train is drawn just short of its next stop, which is as much as the predictions say. */
export function tubeDiagram({ callingPoints, boardIndex, stale }: ServiceDetail, colour: string): DiagramRow[] {
  const nextIndex = callingPoints.findIndex(({ expected }) => expected !== null);
  return lineRows(callingPoints, boardIndex).map((row, index) => ({
    ...row,
    colour,
    status: { tone: 'warning', words: row.point.isCallUncertain ? 'May not call here' : '' },
    isBoardStation: index === boardIndex,
    train:
      index === nextIndex && !stale
        ? { isThere: false, tone: 'muted', words: `Next stop ${row.point.name}` }
        : undefined,
  }));
}
