import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bearingDeg, distanceMetres } from '../geometry/place.ts';
import { dragged, pinched, UNALIGNED } from './alignment.ts';
import { between, eyeHeld, PICTURE, radians, spotAt, VIEW } from './ar.fixtures.ts';
import { edgeOf, sideOf } from './direction.ts';
import { spotOf } from './ground.ts';
import { focalPoints } from './lens.ts';
import { offsetOf, project } from './projection.ts';

const onHorizon = (eye, bearing) => offsetOf(eye, { ...spotAt(bearing, 1000), up: eye.position.up });
const pointOf = (eye, bearing) => project(eye, onHorizon(eye, bearing));

test('the flat ground keeps bearings and distances out to 50 km', () => {
  fc.assert(
    fc.property(between(50, 58), between(-0.4, 0.4), between(-0.4, 0.4), (lat, north, east) => {
      const [origin, place] = [
        { lat, lon: -2 },
        { lat: lat + north, lon: -2 + east },
      ];
      const expected = spotAt(bearingDeg(origin, place), distanceMetres(origin, place));
      const spot = spotOf(origin, place);
      expect(Math.hypot(spot.east - expected.east, spot.north - expected.north)).toBeLessThan(1);
    }),
  );
});

test.each([
  ['the whole of a 3:4 picture', PICTURE, { width: 300, height: 400 }, 52.8],
  ['that picture cropped to a tall phone', PICTURE, VIEW, 38],
  ['a landscape picture cropped to a tall phone', { width: 640, height: 480 }, VIEW, 28.9],
  ['a landscape picture in a wide window', { width: 640, height: 480 }, { width: 1400, height: 700 }, 67],
])('field of view across %s', (_, picture, view, degrees) => {
  expect(2 * Math.atan(view.width / 2 / focalPoints(picture, view))).toBeCloseTo(radians(degrees), 2);
});

describe('projection', () => {
  test('x follows the bearing less the heading, on every heading', () => {
    fc.assert(
      fc.property(between(0, 360), between(-19, 19), (headingDeg, turn) => {
        const eye = eyeHeld({ headingDeg });
        const { x, y } = pointOf(eye, headingDeg + turn);
        expect(x).toBeCloseTo(195 + eye.focalPoints * Math.tan(radians(turn)));
        expect(y).toBeCloseTo(375);
      }),
    );
  });

  test('the horizon drops as the phone tips up, and its right end rises as the phone rolls clockwise', () => {
    const tipped = eyeHeld({ pitchDeg: 10 });
    expect(pointOf(tipped, 0).y).toBeCloseTo(375 + tipped.focalPoints * Math.tan(radians(10)));
    const { x, y } = pointOf(eyeHeld({ rollDeg: 30 }), 10);
    expect(Math.atan2(375 - y, x - 195)).toBeCloseTo(radians(30));
  });
});

describe('lining up', () => {
  test('the drawing follows a sideways drag', () => {
    const alignment = dragged(UNALIGNED, { x: 60, y: 0 }, eyeHeld({}).focalPoints);
    expect(pointOf(eyeHeld({}, alignment), 0).x).toBeCloseTo(255);
  });

  test('a pinch spreads it from the middle', () => {
    const spread = (alignment) => pointOf(eyeHeld({}, alignment), 5).x - 195;
    expect(spread(pinched(UNALIGNED, 1.2)) / spread(UNALIGNED)).toBeCloseTo(1.2);
  });

  test('no gesture goes beyond what a real camera could be', () => {
    expect([0, 99].map((scale) => pinched(UNALIGNED, scale).zoom)).toEqual([0.5, 2]);
    expect([-9999, 9999].map((y) => dragged(UNALIGNED, { x: 0, y }, 500).heightMetres)).toEqual([1, 40]);
  });
});

describe('direction', () => {
  const edge = (hold, bearing, previous) => edgeOf(eyeHeld(hold), onHorizon(eyeHeld(hold), bearing), previous);

  test.each([
    [{ headingDeg: 350 }, 80, 'right'],
    [{ headingDeg: 10 }, 280, 'left'],
    [{ headingDeg: 359 }, 1, null],
    [{}, 170, 'right'],
    [{ pitchDeg: -50 }, 0, 'top'],
    [{ pitchDeg: -85 }, 10, 'top'],
    [{ pitchDeg: 50 }, 0, 'bottom'],
  ])('held %o, bearing %i is beyond: %s', (hold, bearing, expected) => {
    expect(edge(hold, bearing)).toBe(expected);
  });

  test('no answer flickers under a shaking hand', () => {
    for (let bearing = -180; bearing < 180; bearing += 0.25) {
      const [edges, sides] = [[], []];
      for (const shake of [-0.4, 0.4, -0.4, 0.4]) {
        edges.push(edge({}, bearing + shake, edges.at(-1)));
        sides.push(sideOf(bearing + shake, sides.at(-1)));
      }
      expect([edges[3], sides[3]]).toEqual([edges[2], sides[2]]);
    }
  });
});
