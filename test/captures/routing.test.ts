import { lengthMetres, poseAlong } from '@train-times/core/geometry/path';
import { distanceMetres, METRES_PER_MILE } from '@train-times/core/geometry/place';
import { StationDirectory } from '@train-times/core/stations/station-directory';
import { gapMetres, reversalsIn } from '@train-times/core/track/legs.fixtures';
import { TrackRouter } from '@train-times/core/track/router';
import { stationTable } from '@train-times/data/stations';
import { timingPointPlace } from '@train-times/data/timing-points';
import { loadTrack } from '@train-times/data/track';
import { describe, expect, test } from 'vitest';
import { readTimetabledTrains } from './routing-timetable.ts';

/** High Speed 1 allows 140 mph, but its trains pass at 125 too. */
const METRES_PER_MINUTE = (125 * METRES_PER_MILE) / 60;
const AT_SEA = { lat: 0, lon: 0 };

const trains = await readTimetabledTrains();
const directory = new StationDirectory(stationTable);
const router = new TrackRouter(loadTrack());
const minuteOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

function canBeRun({ from, to, leg }) {
  if (!leg) return false;
  const snapMetres = Math.max(
    distanceMetres(from.place, poseAlong(leg, 0)),
    distanceMetres(to.place, poseAlong(leg, Infinity)),
  );
  const bookedMinutes = (minuteOf(to.arrival) - minuteOf(from.departure) + 1440) % 1440;
  return snapMetres <= 500 && lengthMetres(leg) <= (bookedMinutes + 1) * METRES_PER_MINUTE;
}

describe.each([
  ['timing point, as the stream gives them', ({ tiploc }) => timingPointPlace(tiploc)],
  ['station, as the live boards give them', ({ crs }) => directory.find(crs ?? '')],
])('the national timetable, with calls placed by %s', (_, placeOf) => {
  const pairs = trains.flatMap((train) => {
    const calls = train.map((call) => ({ ...call, place: placeOf(call) ?? AT_SEA }));
    const legs = router.route(calls.map(({ place }) => place));
    return legs.map((leg, i) => ({ from: calls[i], to: calls[i + 1], leg, next: legs[i + 1] }));
  });
  const namesOf = (some) => [...new Set(some.map(({ from, to }) => [from.tiploc, to.tiploc].sort().join(' ')))];

  test('at least 99.5% of consecutive calls get a route that can be run in the booked time', () => {
    const routed = pairs.filter(canBeRun).length;
    console.log(`${routed} of ${pairs.length} pairs of calls in ${trains.length} trains`);
    expect(pairs.length).toBeGreaterThan(340_000);
    expect(routed / pairs.length).toBeGreaterThanOrEqual(0.995);
  });

  test('each leg starts where the one before it ends', () => {
    expect(namesOf(pairs.filter(({ leg, next }) => leg && next && gapMetres(leg, next) > 0.01))).toEqual([]);
  });

  test('a train reverses between calls only where the track leaves no choice', () => {
    const unavoidable = ['LISKARD STKEYNE', 'LISKARD LOOE', 'NEWANG NWRKCAS', 'DUNDETB ROSEST'];
    const distinct = [...new Map(pairs.map((pair) => [pair.leg, pair])).values()];
    const reversing = namesOf(distinct.filter(({ leg }) => leg && reversalsIn(leg).length > 0));
    expect(reversing.filter((name) => !unavoidable.includes(name))).toEqual([]);
  });
});
