import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { between, eyeHeld, spotAt } from './ar.fixtures.ts';
import { sight } from './sightings.ts';

const AREA = { x: 4, y: 70, width: 382, height: 520 };

const target = ({ bearing, metres = 1000, kind = 'train', width = 220, height = 70 }, id) => ({
  id: String(id),
  kind,
  spot: spotAt(bearing, metres),
  size: { width, height },
});

const anyTargets = fc
  .array(
    fc.record({
      bearing: between(-25, 25),
      metres: between(20, 5000),
      kind: fc.constantFrom('train', 'station'),
      width: between(80, 260),
      height: between(24, 90),
    }),
    { minLength: 2, maxLength: 14 },
  )
  .map((targets) => targets.map(target));
const anyHold = fc.record({ headingDeg: between(-20, 20), pitchDeg: between(-25, 25), rollDeg: between(-30, 30) });

function film(targets, holds) {
  let previous = {};
  return holds.map((hold) => Object.values((previous = sight(eyeHeld(hold), targets, AREA, previous))));
}

const overlap = (a, b) => a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

test('trains in one direction pile upwards in order, and those left over keep their pins', () => {
  const [sightings] = film([0, 1, 2, 3, 4].map((bearing) => ({ bearing })).map(target), [{}]);
  const [first, second, third, fourth] = sightings;
  expect(first.label.y + first.label.height).toBeLessThan(first.point.y);
  expect(second.label.y).toBeLessThan(first.label.y);
  expect(third.label.y).toBeLessThan(second.label.y);
  expect(fourth).toMatchObject({ label: null, edge: null, point: { x: expect.any(Number) } });
});

test('labels never overlap or leave their area as the phone sweeps', () => {
  fc.assert(
    fc.property(anyTargets, anyHold, (targets, { headingDeg, pitchDeg, rollDeg }) => {
      const sweep = Array.from({ length: 30 }, (_, i) => ({
        headingDeg: headingDeg + i,
        pitchDeg: pitchDeg - i / 2,
        rollDeg: rollDeg + i,
      }));
      return film(targets, sweep).every((sightings) => {
        const labels = sightings.flatMap(({ label }) => label ?? []);
        const isInside = ({ x, y, width, height }) => x >= 4 && x + width < 386.01 && y >= 70 && y + height <= 590;
        return labels.every(
          (label, i) => isInside(label) && !labels.slice(0, i).some((other) => overlap(label, other)),
        );
      });
    }),
  );
});

test('labels settle under a shaking hand', () => {
  fc.assert(
    fc.property(anyTargets, anyHold, (targets, { headingDeg, pitchDeg, rollDeg }) => {
      const shakes = Array.from({ length: 20 }, (_, i) => (i % 2) * 0.3);
      const frames = film(
        targets,
        shakes.map((by) => ({ headingDeg: headingDeg + by, pitchDeg: pitchDeg + by, rollDeg })),
      );
      const stems = (sightings) => sightings.map(({ label, point }) => label && (label.y - point.y).toFixed(3));
      expect(stems(frames.at(-1))).toEqual(stems(frames.at(-2)));
    }),
    { numRuns: 1000 },
  );
});
