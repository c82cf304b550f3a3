import { stationTable } from '@train-times/data/stations';
import { expect, test } from 'vitest';
import { CITIES, HUBS, TOWNS } from './principal-stations.ts';
import { nameAt, StationMarkers } from './station-markers.ts';

const WORLD = { left: 0, top: 0, right: 1, bottom: 1 };

function namesAt(zoom, highlights = { homeId: null, callIds: [] }) {
  const markers = new StationMarkers(stationTable.stations, highlights).markedIn(WORLD, zoom);
  return markers.map((marker) => nameAt(zoom, marker)).filter(Boolean);
}

test('every principal station is in the table, and is listed once', () => {
  const listed = [...CITIES.keys(), ...TOWNS.keys(), ...HUBS];
  const found = stationTable.stations.filter(({ id }) => listed.includes(id));
  expect(found.map(({ id }) => id).sort()).toEqual(listed.sort());
  for (const { id, name } of found) expect(name).toContain(CITIES.get(id) ?? TOWNS.get(id) ?? '');
});

test('the country is named by its cities, and every station is named close up', () => {
  expect(namesAt(5)).toEqual([...CITIES.values()]);
  expect(namesAt(16)).toHaveLength(stationTable.stations.length);
  expect(namesAt(12)).toEqual(expect.arrayContaining(['Manchester Piccadilly', 'Charing Cross', 'London Bridge']));
});

test("the user's station comes first, then the selected train's destination and calls", () => {
  const names = namesAt(8, { homeId: 'ECR', callIds: ['ECR', 'PUR', 'CAT'] });
  expect(names.slice(0, 4)).toEqual(['East Croydon', 'Caterham', 'Purley', 'London']);
});

test('a site with both kinds of station is named once, until the two can be told apart', () => {
  expect([13, 16].map((zoom) => namesAt(zoom).filter((name) => name === 'Moorgate').length)).toEqual([1, 2]);
});
