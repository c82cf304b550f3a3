import type { Incident, ServiceStatus } from '@train-times/core/api/incidents';
import { plain } from '@train-times/core/stations/search';
import type { StationDirectory } from '@train-times/core/stations/station-directory';

type Searchable = Incident | ServiceStatus;

/** An entry is released with the answer that holds its item. */
const searchTextCache = new WeakMap<Searchable, string>();

function listPhrases(item: Searchable, stations: StationDirectory): string[] {
  if ('status' in item) return [item.name, item.status, 'colour' in item ? 'Underground tube line' : ''];
  const { title, summary, routes, operators, stationIds } = item;
  const stationNames = stationIds.flatMap((id) => stations.find(id)?.name ?? []);
  return [title, summary, ...routes, ...operators, ...stationIds, ...stationNames];
}

function getSearchText(item: Searchable, stations: StationDirectory): string {
  const text = searchTextCache.get(item) ?? plain(` ${listPhrases(item, stations).join(' ')}`);
  searchTextCache.set(item, text);
  return text;
}

/** Fills the cache for `items`, which the first keystroke would otherwise do. */
export function indexForSearch(items: readonly Searchable[], stations: StationDirectory): void {
  for (const item of items) getSearchText(item, stations);
}

/**
 * An item matches when each word of `query` is a prefix of a word in its text or its stations' names. An operator's
 * full name also matches the incidents that its status links to, since the two feeds name some operators differently.
 */
export function createMatcher(
  query: string,
  stations: StationDirectory,
  operators: readonly ServiceStatus[],
): (item: Searchable) => boolean {
  const prefixes = (plain(query).match(/\S+/g) ?? []).map((word) => ` ${word}`);
  const linkedIds = operators.find(({ name }) => plain(name) === plain(query))?.incidentIds ?? [];
  return (item) =>
    linkedIds.includes(item.id) || prefixes.every((prefix) => getSearchText(item, stations).includes(prefix));
}
