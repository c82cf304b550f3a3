import { lengthMetres, poseAlong } from '@train-times/core/geometry/path';
import { distanceMetres, METRES_PER_MILE } from '@train-times/core/geometry/place';
import { StationDirectory } from '@train-times/core/stations/station-directory';
import { gapMetres, reversalsIn } from '@train-times/core/track/legs.fixtures';
import { TrackRouter } from '@train-times/core/track/router';
import { TrackLines } from '@train-times/core/track/track-lines';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { stationTable } from './stations.ts';
import { timingPointPlace } from './timing-points.ts';
import { loadTrackLines } from './track-lines.ts';
import { loadTrack } from './track.ts';

const directory = new StationDirectory(stationTable);
const railStations = directory.all.filter(({ type }) => type === 'rail');
const router = new TrackRouter(loadTrack());
const placesOf = (codes) => codes.split(' ').map((code) => directory.find(code) ?? timingPointPlace(code));
const route = (codes) => router.route(placesOf(codes));

test.each([
  ['KGX EDB', 393],
  ['EUS GLC', 401],
  ['PAD BTH BRI', 118],
  ['PAD PNZ', 305.3],
  ['WAT WEY', 142.8],
  ['LST NRW', 115],
  ['INV KYL', 82.2],
])('%s is within 1%% of %d miles', (calls, miles) => {
  const metres = route(calls).reduce((sum, leg) => sum + lengthMetres(leg), 0);
  expect(Math.abs(metres / METRES_PER_MILE / miles - 1)).toBeLessThan(0.01);
});

test('Newark Northgate to Lincoln takes the south-east curve', () => {
  expect(lengthMetres(route('NNG LCN')[0]) / METRES_PER_MILE).toBeCloseTo(16.7, 0);
});

test.each([
  ['Tamworth and Lichfield, low level', 'NUN TAM LTV RGL'],
  ['Tamworth, high level', 'BHM WNE TAM BUT'],
  ['Glasgow Central, low level', 'EXG AND GLC AGS'],
  ['Thameslink under St Pancras', 'SAC WHP STP ZFD BFR LBG ECR'],
  ['High Speed 1 to Folkestone', 'STP SFA EBD AFK FKW'],
  ['High Speed 1 to Canterbury', 'STP SFA EBD AFK CBW'],
  ['the Elizabeth line', 'HAF HXX HAY PAD BDS TCR ZFD LST ZLW CWX ABW'],
  ['the Heathrow flyover', 'HTRWAPT HTRWTJN STKYJN HTRWAJN PAD'],
  ['the Liverpool loop', 'BKQ LVJ MRF LIV LVC LVJ BKQ'],
  ['a reversal in Inverness', 'NRN INV BEL'],
  ['Dollands Moor', 'SDG SLWDJN DOLMORS CHUNCTR'],
])('runs through %s without a jump or a reversal between calls', (_, calls) => {
  const places = placesOf(calls);
  router.route(places).forEach((leg, i, legs) => {
    expect(reversalsIn(leg)).toEqual([]);
    expect(lengthMetres(leg)).toBeLessThan(1.3 * distanceMetres(places[i], places[i + 1]) + 1500);
    expect(distanceMetres(poseAlong(leg, Infinity), places[i + 1])).toBeLessThan(150);
    if (i > 0) expect(gapMetres(legs[i - 1], leg)).toBeLessThan(0.01);
  });
});

test.each([
  ['VIC GTW', 'CLJ'],
  ['KGX EDB', 'DAR'],
  ['EUS GLC', 'CRE'],
])('a non-stop train %s keeps to the main line through %s', (calls, via) => {
  expect(new TrackLines(route(calls)).near(directory.find(via), 200)).toHaveLength(1);
});

test.each([
  ['the curve at Earlestown', 'WBQ ERL NLW'],
  ["Retford's low level", 'WRK RET GBL'],
])('calls on %s, well away from the entrance', (_, calls) => {
  const [arriving, leaving] = route(calls);
  expect(gapMetres(arriving, leaving)).toBeLessThan(0.01);
  expect(poseAlong(arriving, Infinity).bearingDeg).toBeCloseTo(poseAlong(leaving, 0).bearingDeg, -2);
});

test('reverses at Coombe Junction, as trains to Looe must', () => {
  const reversals = reversalsIn(route('LSK LOO')[0]);
  expect(reversals).toHaveLength(1);
  expect(distanceMetres(reversals[0], directory.find('COE'))).toBeLessThan(400);
});

test('every station can be reached from London but those over the Solent', () => {
  const cutOff = railStations.filter((station) => !router.route([directory.find('KGX'), station])[0]);
  expect(cutOff.map(({ id }) => id).sort()).toEqual(['BDN', 'LKE', 'RYD', 'RYP', 'RYR', 'SAB', 'SAN', 'SHN', 'STQ']);
  expect(route('RYP SHN')[0]).not.toBeNull();
});

test('no section doubles back on itself', () => {
  expect(loadTrackLines().paths.flatMap(reversalsIn)).toEqual([]);
});

test('a route between any two stations stays on the rails, and is as long as the way back', () => {
  const station = fc.constantFrom(...railStations);
  fc.assert(
    fc.property(station, station, fc.double({ min: 0, max: 1, noNaN: true }), (from, to, share) => {
      const [leg] = router.route([from, to]);
      fc.pre(leg !== null);
      expect(loadTrackLines().near(poseAlong(leg, share * lengthMetres(leg)), 0.1)).not.toEqual([]);
      expect(Math.abs(lengthMetres(router.route([to, from])[0]) - lengthMetres(leg))).toBeLessThan(20);
    }),
  );
});
