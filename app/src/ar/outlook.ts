import { headingOf } from '@train-times/core/ar/attitude';
import type { Frame } from '@train-times/core/ar/frame';
import type { Direction } from '@train-times/core/ar/sightings';

export interface Placing extends Direction {
  readonly hasLabel: boolean;
}

/** As much of a frame as words depend on. React hears of this, when it changes, and of nothing finer. */
export interface Outlook {
  /** Eighths of a turn from north. */
  readonly octant: number;
  readonly placings: Readonly<Partial<Record<string, Placing>>>;
}

export function outlookOf({ eye, sightings }: Frame): Outlook {
  'worklet';
  const placings: Record<string, Placing> = {};
  for (const [id, sighting] of Object.entries(sightings)) {
    if (sighting) placings[id] = { edge: sighting.edge, side: sighting.side, hasLabel: sighting.label !== null };
  }
  return { octant: Math.round(headingOf(eye) / 45) % 8, placings };
}
