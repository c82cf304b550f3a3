import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { TrackRouter } from '@train-times/core/track/router';
import { TrackLines } from '@train-times/core/track/track-lines';
import { timingPointPlace } from '@train-times/data/timing-points';
import { loadTrack } from '@train-times/data/track';
import { expect, test } from 'vitest';
import { capturePath } from './folder.ts';

const router = new TrackRouter(loadTrack());

/** The places from one stop of a passenger train to its next, wherever passing points lie between. */
function readLegs(file) {
  const schedules = gunzipSync(readFileSync(capturePath('schedule/cif', file)))
    .toString()
    .split(/^(?=BS)/m);
  return schedules
    .filter((schedule) => /^BS.{28}(OO|XX)/.test(schedule))
    .flatMap((schedule) => {
      const records = schedule.match(/^L[OIT].*/gm) ?? [];
      const places = records.map((record) => timingPointPlace(record.slice(2, 9).trim()));
      const stops = records.flatMap((record, i) => (record.slice(10, 14).trim() ? i : []));
      return stops.slice(1).map((stop, i) => places.slice(stops[i], stop + 1));
    })
    .filter((places) => places.length > 2 && places.every(Boolean));
}

test.each([
  ['2020-03-20-rdg-extract.mca.gz', 0.975],
  ['2019-01-29-update-all-operators.cif.gz', 0.95],
])('a route found from calls alone usually meets the passing points in %s', (file, leastShare) => {
  const legs = readLegs(file);
  const met = legs.filter((places) => {
    const route = new TrackLines(router.route([places[0], places.at(-1)]).filter(Boolean));
    return route.paths.length > 0 && places.every((place) => route.near(place, 500).length > 0);
  });
  console.log(`${met.length} of ${legs.length} legs`);
  expect(met.length / legs.length).toBeGreaterThan(leastShare);
});
