import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { encodePath, lengthMetres, pathThrough, poseAlong, slicePath } from '../geometry/path.ts';
import { distanceMetres } from '../geometry/place.ts';
import { toIso } from '../time/instant.ts';
import { EASE_MS, easeMotion } from './ease.ts';
import { packFleet, placeFleet } from './fleet.ts';
import { metresOffPath, windingLine } from './line.fixtures.ts';
import { steadyTrajectory } from './motion.fixtures.ts';
import { blankWhereabouts, locate, prepareMotion, traceStretch } from './motion.ts';

const START = Date.parse('2027-01-07T10:00:00Z');
const CORNER = [
  { lat: 52, lon: -1 },
  { lat: 52.01, lon: -1 },
  { lat: 52.01, lon: -0.98375 },
];
const at = (motion, ms) => locate(motion, START + ms, blankWhereabouts());
const asDegrees = ({ lat, lon }) => ({ x: lon, y: lat });

/** A train doing 20 m/s from `fromMetres` on a line, of which it is sent only 2 km. */
function motionOn(line, fromMetres) {
  const path = encodePath(slicePath(line, fromMetres, fromMetres + 2000));
  return prepareMotion({ path, startsAt: toIso(START), seconds: [0, 100], metres: [0, 2000] });
}

describe('locate', () => {
  const motion = prepareMotion(steadyTrajectory(CORNER, { startsAt: START, seconds: 100 }));

  it('follows the path round a bend, facing the way it runs', () => {
    expect(at(motion, 25_000)).toMatchObject({ lat: expect.closeTo(52.005, 4), lon: -1, bearingDeg: 0 });
    expect(at(motion, 75_000)).toMatchObject({ lat: 52.01, lon: expect.closeTo(-0.9919, 4), bearingDeg: 90 });
  });

  it('holds the train at each end', () => {
    expect(at(motion, -60_000)).toMatchObject(CORNER[0]);
    expect(at(motion, 600_000)).toMatchObject(CORNER[2]);
  });

  it('jumps where a second is repeated', () => {
    const trajectory = steadyTrajectory(CORNER, { startsAt: START });
    const jumping = prepareMotion({
      path: trajectory.path,
      startsAt: toIso(START),
      seconds: [0, 50, 50],
      metres: [0, 1000, 0],
    });
    expect(at(jumping, 49_999).metres).toBeCloseTo(1000, 0);
    expect(at(jumping, 50_000).metres).toBe(0);
  });

  it('traces the uncertain stretch through the bend, and no further than the path', () => {
    const traced = (ms) => {
      const places = [];
      traceStretch(motion, at(motion, ms), (lat, lon) => places.push({ lat, lon }));
      return places;
    };
    expect(traced(50_000)[1]).toEqual(CORNER[1]);
    expect(lengthMetres(pathThrough(traced(50_000)))).toBeCloseTo(600, 0);
    expect(lengthMetres(pathThrough(traced(0)))).toBeCloseTo(300, 0);
  });
});

describe('easeMotion', () => {
  it('slides along the track from where the train was shown to its new place, ahead or behind', () => {
    fc.assert(
      fc.property(windingLine, fc.integer({ min: -1900, max: 1900 }), fc.nat(90_000), (line, correction, ms) => {
        const shown = motionOn(line, 2000);
        const next = motionOn(line, 2000 + correction);
        const eased = easeMotion(shown, next, START + ms);
        expect(distanceMetres(at(eased, ms), at(shown, ms))).toBeLessThan(4);
        for (let t = ms; t < ms + EASE_MS; t += 100) {
          expect(metresOffPath(line, at(eased, t))).toBeLessThan(3);
          expect(distanceMetres(at(eased, t), at(eased, t + 100))).toBeLessThan(Math.abs(correction) / 15 + 4);
        }
        for (const t of [ms + EASE_MS, ms + 9000]) expect(distanceMetres(at(eased, t), at(next, t))).toBeLessThan(4);
      }),
    );
  });

  it('jumps rather than cross country to track that the old path does not reach', () => {
    const elsewhere = CORNER.map(({ lat, lon }) => ({ lat: lat + 0.1, lon }));
    const [shown, next] = [CORNER, elsewhere].map((line) => prepareMotion(steadyTrajectory(line, { startsAt: START })));
    expect(easeMotion(shown, next, START + 1000)).toBe(next);
  });

  it('does not send a train that has reversed back through the terminus', () => {
    const inAndOut = (startsAt) =>
      prepareMotion(steadyTrajectory([CORNER[0], CORNER[1], CORNER[0]], { startsAt, seconds: 100 }));
    const eased = easeMotion(inAndOut(START), inAndOut(START + 5000), START + 80_000);
    for (let ms = 80_000; ms < 84_000; ms += 200) expect(at(eased, ms).bearingDeg).toBe(180);
  });
});

describe('placeFleet', () => {
  const keyframes = fc.array(fc.record({ gap: fc.nat(40), metres: fc.nat(8000) }), { minLength: 1, maxLength: 6 });
  const anyMotion = fc.tuple(windingLine, keyframes).map(([line, keys]) => {
    let elapsed = 0;
    const seconds = keys.map(({ gap }) => (elapsed += gap));
    return prepareMotion({
      path: encodePath(line),
      startsAt: toIso(START),
      seconds,
      metres: keys.map((key) => key.metres),
    });
  });

  it('puts every train where its own motion has it, whichever way the clock moves', () => {
    const instants = fc.array(fc.integer({ min: -20_000, max: 260_000 }), { minLength: 1 });
    fc.assert(
      fc.property(fc.array(anyMotion, { maxLength: 4 }), instants, (motions, offsets) => {
        const fleet = packFleet(motions, asDegrees);
        for (const ms of offsets) {
          placeFleet(fleet, START + ms);
          motions.forEach((motion, i) => {
            const expected = poseAlong(motion.path, at(motion, ms).metres);
            expect(distanceMetres({ lat: fleet.ys[i], lon: fleet.xs[i] }, expected)).toBeLessThan(0.1);
            expect(Math.cos(((fleet.bearingsDeg[i] - expected.bearingDeg) * Math.PI) / 180)).toBeCloseTo(1, 4);
          });
        }
      }),
    );
  });
});
