import { distanceMetres } from '@train-times/core/geometry/place';
import { expect, test } from 'vitest';
import { stationTable } from './stations.ts';
import { allTiplocs, timingPointName, timingPointPlace, tiplocsOf } from './timing-points.ts';

test('each TIPLOC of a railway station is placed at that station', () => {
  const astray = stationTable.stations
    .filter(({ id }) => id !== 'STQ')
    .flatMap((station) =>
      tiplocsOf(station.id).filter((tiploc) => {
        const place = timingPointPlace(tiploc);
        return !place || distanceMetres(place, station) > 300;
      }),
    );
  expect(astray).toEqual([]);
});

test('every rail station has a TIPLOC, and the Elizabeth line has its own', () => {
  expect(stationTable.stations.filter(({ id, type }) => type === 'rail' && tiplocsOf(id).length === 0)).toEqual([]);
  expect(['PAD', 'LST', 'ZFD'].flatMap(tiplocsOf)).toEqual(expect.arrayContaining(['PADTLL', 'LIVSTLL', 'FRNDXR']));
});

test('spells out "Junction"', () => {
  expect(timingPointName('HTRWTJN')).toBe('Heathrow Tunnel Junction');
  expect(timingPointName('ASHFCEJ')).toBe('Ashford East Junction (CTRL)');
  expect(
    allTiplocs()
      .map(timingPointName)
      .filter((name) => /\bJc?n\b| {2}| $/i.test(name)),
  ).toEqual([]);
});

test.each(['NOWHERE', 'BSAUWCP', 'constructor', ''])('knows nothing of "%s"', (code) => {
  expect([timingPointPlace(code), timingPointName(code), tiplocsOf(code)]).toEqual([null, null, []]);
});
