import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { distanceMetres } from '../geometry/place.ts';
import { metresOffPath, windingLine } from '../motion/line.fixtures.ts';
import { blankWhereabouts, locate, prepareMotion } from '../motion/motion.ts';
import { MINUTE_MS } from '../time/instant.ts';
import { railClock } from '../time/rail-time.ts';
import { estimateRun } from './estimate.ts';
import { at, geographyOf, PASS, publicRun, workingRun } from './runs.fixtures.ts';
import { bareTrajectoryOf, trajectoryOf } from './trajectory.ts';

const START = at('10:00');
const clockAt = (minute) => railClock(START + minute * MINUTE_MS);

/** Times that repeat or run backwards, legs of no length and missing reports all occur in the real feeds. */
const event = fc.record({ gap: fc.nat(4), late: fc.integer({ min: -3, max: 9 }), sign: fc.constantFrom(...'==>>>?-') });
const point = fc.record({ tenths: fc.nat(13), isPass: fc.boolean(), arrival: event, departure: event });

const anyEstimate = fc
  .tuple(windingLine, fc.array(point, { minLength: 2, maxLength: 6 }), fc.constantFrom(publicRun, workingRun))
  .map(([line, points, runOf]) => {
    let [km, minute] = [0, 0];
    const text = ({ gap, late, sign }) => clockAt((minute += gap)) + sign + clockAt(minute + late);
    const rows = points.map(({ tenths, isPass, arrival, departure }) =>
      isPass
        ? [(km += tenths / 10), null, text(departure), PASS]
        : [(km += tenths / 10), text(arrival), text(departure)],
    );
    return { line, rows, estimate: estimateRun(runOf(...rows), geographyOf(line)) };
  });

const whereabouts = (motion, now) => locate(motion, now, blankWhereabouts());
const instantsOf = ({ times }) => Array.from({ length: 30 }, (_, i) => times[0] + (i - 2) * 37_000);

it('keeps every train on the track and inside its own bounds', () => {
  fc.assert(
    fc.property(anyEstimate, ({ line, estimate: { motion } }) => {
      for (const found of instantsOf(motion).map((now) => whereabouts(motion, now))) {
        expect(metresOffPath(line, found)).toBeLessThan(0.1);
        expect(found.fromMetres).toBeLessThanOrEqual(found.metres + 1e-6);
        expect(found.toMetres).toBeGreaterThanOrEqual(found.metres - 1e-6);
      }
    }),
  );
});

it('never moves a train backwards until it is stale', () => {
  fc.assert(
    fc.property(anyEstimate, ({ estimate: { motion, staleAt } }) => {
      const metres = motion.metres.filter((_, i) => motion.times[i] < staleAt);
      expect(metres).toEqual(metres.toSorted((a, b) => a - b));
    }),
  );
});

it('sends a trajectory that puts the train where the server has it, also as it turns stale', () => {
  const encoding = fc.constantFrom(trajectoryOf, bareTrajectoryOf);
  fc.assert(
    fc.property(anyEstimate, encoding, fc.integer({ min: -2, max: 17 }), ({ estimate: { motion } }, encode, minute) => {
      const from = motion.times[0] + minute * MINUTE_MS;
      const onPhone = prepareMotion(JSON.parse(JSON.stringify(encode(motion, from, from + 3 * MINUTE_MS))));
      for (let now = from; now <= from + 3 * MINUTE_MS; now += 7500) {
        expect(distanceMetres(whereabouts(onPhone, now), whereabouts(motion, now))).toBeLessThan(5);
      }
    }),
  );
});
