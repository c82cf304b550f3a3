import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyHold, between, held, radians } from './ar.fixtures.ts';
import { axesOf, blend, headingOf, turnBetween } from './attitude.ts';
import { declinationDeg } from './declination.ts';
import { androidAttitude, browserAttitude, iosAttitude, safariAttitude, screenAttitude } from './sensor-readings.ts';

const HALF = Math.SQRT1_2;

const errorDeg = (attitude, headingDeg) => turnBetween(headingDeg, headingOf(axesOf(attitude)));

function expectUpright(attitude, headingDeg) {
  expect(errorDeg(attitude, headingDeg)).toBeCloseTo(0, 5);
  expect(axesOf(attitude).top.up).toBeCloseTo(1, 5);
}

describe('attitude', () => {
  test('heading and pitch come back however the phone is rolled', () => {
    fc.assert(
      fc.property(anyHold, (hold) => {
        expect(errorDeg(held(hold), hold.headingDeg)).toBeCloseTo(0, 5);
        expect(axesOf(held(hold)).forward.up).toBeCloseTo(Math.sin(radians(hold.pitchDeg)), 5);
      }),
    );
  });

  test('a phone lying flat heads the way of its top edge', () => {
    expect(errorDeg(held({ headingDeg: 70, pitchDeg: -90 }), 70)).toBeCloseTo(0, 5);
  });

  test('blending crosses north the short way, whichever sign the sensor gives', () => {
    const { x, y, z, w } = held({ headingDeg: 3 });
    expectUpright(blend(held({ headingDeg: 359 }), { x, y, z, w }, 0.5), 1);
    expectUpright(blend(held({ headingDeg: 359 }), { x: -x, y: -y, z: -z, w: -w }, 0.5), 1);
  });
});

describe('an upright phone', () => {
  test('on iOS faces west when tipped up from rest, and north once turned right', () => {
    expectUpright(iosAttitude({ qx: HALF, qy: 0, qz: 0, qw: HALF }), 270);
    expectUpright(iosAttitude({ qx: 0.5, qy: -0.5, qz: -0.5, qw: 0.5 }), 0);
  });

  test('on Android faces magnetic north when tipped up from rest, and east once turned right', () => {
    const asReanimatedGives = (x, y, z, w) => ({ qx: x, qy: z, qz: -y, qw: w });
    expectUpright(androidAttitude(asReanimatedGives(HALF, 0, 0, HALF), -2), 358);
    expectUpright(androidAttitude(asReanimatedGives(0.5, -0.5, -0.5, 0.5), 1), 91);
  });

  test('in a browser has one heading however alpha and gamma share the turn', () => {
    fc.assert(
      fc.property(between(-90, 90), (gamma) =>
        expectUpright(browserAttitude({ alpha: 270 - gamma, beta: 90, gamma }, 1), 91),
      ),
    );
  });

  test('in Safari follows the compass, wherever its angles started', () => {
    fc.assert(
      fc.property(between(0, 360), (alpha) =>
        expectUpright(safariAttitude({ alpha, beta: 90, gamma: 0 }, 200, 1), 201),
      ),
    );
  });

  test('on its side has an upright picture', () => {
    expectUpright(screenAttitude(held({ headingDeg: 40, rollDeg: -90 }), 90), 40);
  });
});

test('a compass points east of north in Norfolk and west of it in the Highlands', () => {
  const now = Date.parse('2027-01-01');
  expect(declinationDeg({ lat: 52.63, lon: 1.31 }, now)).toBeCloseTo(1.6, 0);
  expect(declinationDeg({ lat: 57.28, lon: -5.71 }, now)).toBeCloseTo(-1.6, 0);
});
