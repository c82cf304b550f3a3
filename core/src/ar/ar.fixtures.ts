import * as fc from 'fast-check';
import { eyeOf, UNALIGNED } from './alignment.ts';
import { compose, rotationAbout, turnRight } from './attitude.ts';

export const VIEW = { width: 390, height: 750 };
export const PICTURE = { width: 3, height: 4 };

/** Evenly spread, where `fc.double` crowds around zero. */
export const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);

export const anyHold = fc.record({
  headingDeg: between(0, 360),
  pitchDeg: between(-60, 80),
  rollDeg: between(-180, 180),
});

/** Roll is clockwise, as the user sees the phone. */
export function held({ headingDeg = 0, pitchDeg = 0, rollDeg = 0 }) {
  return turnRight(compose(rotationAbout('x', 90 + pitchDeg), rotationAbout('z', -rollDeg)), headingDeg);
}

export function eyeHeld(hold, alignment = UNALIGNED) {
  return eyeOf({ attitude: held(hold), spot: { east: 0, north: 0 }, picture: PICTURE, view: VIEW }, alignment);
}

export const radians = (degrees) => (degrees * Math.PI) / 180;

export function spotAt(bearingDeg, metres) {
  return { east: metres * Math.sin(radians(bearingDeg)), north: metres * Math.cos(radians(bearingDeg)) };
}
