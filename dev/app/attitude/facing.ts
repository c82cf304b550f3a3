import { rotationAbout, turnRight, type Attitude } from '@train-times/core/ar/attitude';

/** A phone held level, with its camera on a heading and tipped above the horizon by `pitchDeg`. */
export function facing({ headingDeg, pitchDeg }: { headingDeg: number; pitchDeg: number }): Attitude {
  return turnRight(rotationAbout('x', 90 + pitchDeg), headingDeg);
}
