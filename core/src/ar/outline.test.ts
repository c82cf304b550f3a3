import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { pathThrough } from '../geometry/path.ts';
import { METRES_PER_DEGREE } from '../geometry/place.ts';
import { steadyTrajectory } from '../motion/motion.fixtures.ts';
import { prepareMotion } from '../motion/motion.ts';
import { TrackLines } from '../track/track-lines.ts';
import { anyHold, between, eyeHeld, VIEW } from './ar.fixtures.ts';
import { nearbyTrack } from './nearby-track.ts';
import { BLEED_POINTS, outlineOf, svgPathOf } from './outline.ts';
import { ribbon, trackShapes } from './track-shapes.ts';
import { stretchShape, trainShapes } from './train-shapes.ts';

const ORIGIN = { lat: 52, lon: -1 };
const northBy = (metres) => ({ ...ORIGIN, lat: ORIGIN.lat + metres / METRES_PER_DEGREE });
const northwards = (from, to) =>
  ribbon(
    [
      { east: 0, north: from },
      { east: 0, north: to },
    ],
    2,
  );

function extent(points, key) {
  const values = points.map((point) => point[key]);
  return [Math.min(...values), Math.max(...values)].map(Math.round);
}

test('track that passes under the user runs from the horizon off the foot of the view', () => {
  expect(extent(outlineOf(eyeHeld({}), northwards(-1000, 1000)), 'y')).toEqual([378, VIEW.height + BLEED_POINTS]);
});

test('track behind the user is not drawn', () => {
  expect(svgPathOf(eyeHeld({}), [northwards(-1000, -1)])).toBe('');
});

test('however the phone is held, track stays in the view and out of the sky', () => {
  const anyLine = fc.array(fc.record({ east: between(-80, 80), north: between(-80, 80) }), { minLength: 2 });
  fc.assert(
    fc.property(anyHold, anyLine, (hold, line) => {
      const eye = eyeHeld(hold);
      for (const { x, y } of outlineOf(eye, ribbon(line, 3))) {
        const [right, top] = [x - VIEW.width / 2, VIEW.height / 2 - y];
        expect(Math.abs(right)).toBeLessThan(VIEW.width / 2 + BLEED_POINTS + 0.01);
        expect(Math.abs(top)).toBeLessThan(VIEW.height / 2 + BLEED_POINTS + 0.01);
        expect(right * eye.right.up + top * eye.top.up + eye.focalPoints * eye.forward.up).toBeLessThan(0);
      }
    }),
  );
});

test('culling drops only the shapes that have no outline', () => {
  const anySpot = fc.record({ east: between(-80, 80), north: between(-80, 80) });
  fc.assert(
    fc.property(anyHold, anySpot, anySpot, (hold, from, to) => {
      const [eye, shape] = [eyeHeld(hold), ribbon([from, to], 3)];
      expect(svgPathOf(eye, [shape]) === '').toBe(outlineOf(eye, shape).length === 0);
    }),
  );
});

test('only nearby lines are laid, and only the nearest stretch has sleepers', () => {
  const track = new TrackLines(
    [
      [-900, 900],
      [5000, 6000],
    ].map((ends) => pathThrough(ends.map(northBy))),
  );
  const { rails, sleepers } = trackShapes(nearbyTrack(track, ORIGIN), 2);
  expect(rails).toHaveLength(2);
  expect(extent(rails.flat(), 'north')).toEqual([-900, 900]);
  expect(sleepers.length).toBeCloseTo(90, -1);
});

const northbound = prepareMotion(
  steadyTrajectory([ORIGIN, northBy(1000)], { startsAt: 0, seconds: 100, uncertaintyMetres: 200 }),
);

test('a train lies on its stretch of doubt', () => {
  expect(extent(stretchShape(ORIGIN, northbound, 50_000), 'north')).toEqual([300, 700]);
});

test('a train shows only the panels that face the viewer', () => {
  const fromTheEast = trainShapes('body', ORIGIN, northbound, 50_000, { east: 500, north: 0, up: 2 });
  expect(extent(fromTheEast.flat(), 'north')).toEqual([460, 540]);
  const sides = fromTheEast.filter((panel) => panel.length === 4);
  expect(sides).toHaveLength(8);
  expect(sides.flat().every(({ east }) => east > 0)).toBe(true);
});
