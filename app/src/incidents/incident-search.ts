import type { Incident, ServiceStatus } from '@train-times/core/api/incidents';
import { plain } from '@train-times/core/stations/search';
import type { StationDirectory } from '@train-times/core/stations/station-directory';

type Searchable = Incident | ServiceStatus;

/** Made on the first keystroke, and kept for as long as the answer is. */
const wordsBySubject = new WeakMap<Searchable, string>();

function phrasesOf(subject: Searchable, stations: StationDirectory): string[] {
  if ('status' in subject) return [subject.name, subject.status, 'colour' in subject ? 'Underground tube line' : ''];
  const { title, summary, routes, operators, stationIds } = subject;
  const stationNames = stationIds.flatMap((id) => stations.find(id)?.name ?? []);
  return [title, summary, ...routes, ...operators, ...stationIds, ...stationNames];
}

/** Something matches when each typed word begins one of its own, or of the stations that it affects. */
export function searchFor(text: string, stations: StationDirectory): (subject: Searchable) => boolean {
  const typed = plain(text).match(/\S+/g) ?? [];
  const wordsOf = (subject: Searchable) => {
    const words = wordsBySubject.get(subject) ?? plain(` ${phrasesOf(subject, stations).join(' ')}`);
    wordsBySubject.set(subject, words);
    return words;
  };
  return (subject) => typed.every((word) => wordsOf(subject).includes(` ${word}`));
}
