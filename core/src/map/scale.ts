import { METRES_PER_MILE } from '../geometry/place.ts';

export interface ScaleStep {
  readonly metres: number;
  readonly words: string;
}

const steps = (unit: string, unitMetres: number, counts: number[]): ScaleStep[] =>
  counts.map((count) => ({ metres: count * unitMetres, words: `${count} ${unit}` }));

const SHORT = [20, 50, 100, 200, 500];
const LONG = [1, 2, 5, 10, 20, 50, 100, 200];
const STEPS = {
  metric: [...steps('m', 1, SHORT), ...steps('km', 1000, LONG)],
  imperial: [...steps('yd', METRES_PER_MILE / 1760, SHORT), ...steps('mi', METRES_PER_MILE, [0.5, ...LONG])],
};

/** The longest round distance that a scale bar can show in the room that it has. */
export function scaleStep(roomMetres: number, units: keyof typeof STEPS): ScaleStep {
  'worklet';
  return STEPS[units].reduce((longest, step) => (step.metres <= roomMetres ? step : longest));
}
