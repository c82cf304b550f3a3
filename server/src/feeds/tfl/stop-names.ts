import { stationTable } from '@train-times/data/stations';

const plain = (text: string) =>
  text
    .toLowerCase()
    .replace(/ \(.*?\)|['.]/g, '')
    .replaceAll('&', 'and')
    .replaceAll('-', ' ')
    .replace(/\bcx\b/, 'charing cross');

const stopsByName = Map.groupBy(
  stationTable.stations.filter(({ type }) => type === 'underground'),
  ({ name }) => plain(name),
);
// Longest first, so that Ruislip Manor is not taken for Ruislip.
const ANY_NAME = new RegExp(`\\b(?:${[...stopsByName.keys()].sort((a, b) => b.length - a.length).join('|')})\\b`, 'g');

/** The stops that a phrase of TfL's names, such as "via CX" or "Between Regents Park and Oxford Circus". */
export function stopsNamedIn(phrase: string | null): string[] {
  const names = plain(phrase ?? '').match(ANY_NAME) ?? [];
  return names.flatMap((name) => stopsByName.get(name)!.map(({ id }) => id));
}
