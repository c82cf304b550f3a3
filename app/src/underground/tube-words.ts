import type { TubeRow } from './board-items';

export const NOT_PUBLISHED = 'departure time not published';

/** "in 3 min", "now". */
export const inMinutes = (minutes: number): string => (minutes === 0 ? 'now' : `in ${minutes} min`);

/** "Northern line to Edgware via CX, due in 3 min". */
export function trainSentence({ lineName, isArrivalOnly, minutes, departure }: TubeRow): string {
  if (isArrivalOnly) return `${lineName} line train arrives ${inMinutes(minutes)}, ${NOT_PUBLISHED}`;
  const [to] = departure.destinations;
  const bound = to ? ` to ${[to.name, to.via].filter(Boolean).join(' ')}` : ', check front of train';
  return `${lineName} line${bound}, due ${inMinutes(minutes)}`;
}
