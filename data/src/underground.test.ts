import { lengthMetres, verticesOf } from '@train-times/core/geometry/path';
import { distanceMetres } from '@train-times/core/geometry/place';
import { StationDirectory } from '@train-times/core/stations/station-directory';
import { reversalsIn } from '@train-times/core/track/legs.fixtures';
import { expect, test } from 'vitest';
import { stationTable } from './stations.ts';
import { undergroundLines } from './underground-lines.ts';
import { undergroundRoutes } from './underground-routes.ts';
import { loadUndergroundTrack } from './underground-track.ts';

const directory = new StationDirectory(stationTable);
const links = loadUndergroundTrack();

function isDirect(lineId, from, to) {
  return undergroundRoutes.some((route) => {
    const names = route.stopIds.map((id) => directory.find(id).name);
    return route.lineId === lineId && names.includes(from) && names.indexOf(from) < names.lastIndexOf(to);
  });
}

test('the routes of the eleven lines serve exactly their stations', () => {
  expect(undergroundLines).toHaveLength(11);
  for (const { id } of undergroundLines) {
    const served = undergroundRoutes.filter(({ lineId }) => lineId === id).flatMap(({ stopIds }) => stopIds);
    const listed = directory.all.filter(({ lines }) => lines.includes(id));
    expect(new Set(served)).toEqual(new Set(listed.map((station) => station.id)));
  }
});

test.each([
  ['northern', 'Morden', 'Bank', true],
  ['northern', 'Nine Elms', 'Bank', false],
  ['northern', 'Bank', 'Mornington Crescent', false],
  ['district', 'Kensington (Olympia)', 'Victoria', false],
  ['circle', 'Victoria', 'Hammersmith (H&C)', true],
  ['central', 'Wanstead', 'Epping', false],
])('a %s train from %s reaches %s: %s', (lineId, from, to, expected) => {
  expect(isDirect(lineId, from, to)).toBe(expected);
});

test('every route has unbroken track that passes its stations', () => {
  for (const { lineId, stopIds } of undergroundRoutes) {
    const legs = stopIds.slice(1).map((to, i) => {
      const ends = [stopIds[i], to];
      const link = links.find((it) => it.lineId === lineId && ends.includes(it.fromId) && ends.includes(it.toId));
      return link.toId === to ? verticesOf(link.path) : verticesOf(link.path).reverse();
    });
    legs.forEach((leg, i) => {
      expect(distanceMetres(leg.at(-1), directory.find(stopIds[i + 1]))).toBeLessThan(200);
      if (i > 0) expect(leg[0]).toEqual(legs[i - 1].at(-1));
    });
  }
});

test('no link doubles back or wanders, but for the Heathrow loop, which the source draws through Hatton Cross', () => {
  const faulty = links.filter(({ fromId, toId, path }) => {
    const straightMetres = distanceMetres(directory.find(fromId), directory.find(toId));
    return reversalsIn(path).length > 0 || lengthMetres(path) > 4 * straightMetres;
  });
  expect(faulty.map(({ lineId, fromId, toId }) => `${lineId} ${fromId} ${toId}`)).toEqual([
    'piccadilly 940GZZLUHR4 940GZZLUHRC',
  ]);
});
