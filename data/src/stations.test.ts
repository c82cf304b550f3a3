import { station } from '@train-times/core/api/stations';
import { contains } from '@train-times/core/geometry/bounds';
import { StationDirectory } from '@train-times/core/stations/station-directory';
import { expect, test } from 'vitest';
import { stationTable } from './stations.ts';

const { stations } = stationTable;
const directory = new StationDirectory(stationTable);

test('holds every station once, in Great Britain', () => {
  expect(stations.filter(({ type }) => type === 'rail')).toHaveLength(2606);
  expect(stations.filter(({ type }) => type === 'underground')).toHaveLength(272);
  expect(new Set(stations.map(({ id }) => id)).size).toBe(stations.length);
  expect(station.array().parse(stations)).toEqual(stations);
  expect(stations.filter((place) => !contains({ south: 50, west: -6, north: 59, east: 2 }, place))).toEqual([]);
});

test.each([
  ['SOT', 'Stoke-on-Trent'],
  ['CEF', 'Chapel-en-le-Frith'],
  ['SWM', 'Swanscombe'],
  ['HWV', 'Heathrow Terminal 5'],
  ['940GZZLUPAH', 'Paddington (H&C)'],
  ['940GZZBPSUST', 'Battersea Power Station'],
])('%s is called %s', (id, name) => {
  expect(directory.find(id).name).toBe(name);
});

test('lists the lines that call at each Underground station', () => {
  expect(directory.find('940GZZLUOXC').lines).toEqual(['bakerloo', 'central', 'victoria']);
  expect(directory.find('940GZZLUWIG').lines).toEqual(['jubilee']);
  expect(stations.filter(({ type, lines }) => (type === 'underground') !== lines.length > 0)).toEqual([]);
});

test.each([
  ['KGX', ["King's Cross St. Pancras"]],
  ['940GZZLUKSX', ['London Kings Cross', 'London St Pancras International']],
  ['PAD', ['Paddington', 'Paddington (H&C)']],
  ['WAE', ['Southwark', 'Waterloo']],
  ['BET', []],
  ['SFA', []],
])('%s has the interchanges %j', (id, names) => {
  expect(directory.find(id).interchanges.map((other) => directory.find(other).name)).toEqual(names);
});

test('every interchange leads to the other network and back', () => {
  for (const { id, type, interchanges } of stations) {
    for (const other of interchanges.map((otherId) => directory.find(otherId))) {
      expect(other.type).not.toBe(type);
      expect(other.interchanges).toContain(id);
    }
  }
});
