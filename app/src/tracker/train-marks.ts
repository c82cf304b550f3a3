import type { TrainMarker } from '@train-times/core/api/positions';
import type { Instant } from '@train-times/core/time/instant';
import { positionStatus } from '../ui/position-status';

/** Each status has a glyph as well as a colour: an SVG path to stroke, about its own middle, in a disc of radius 10. */
export const MARKS = {
  onTime: { tone: 'good', glyph: 'M-4.2 .3L-1.4 3.1L4.2 -3' },
  late: { tone: 'warning', glyph: 'M-.6 -4.8V.6L3.4 3' },
  veryLate: { tone: 'bad', glyph: 'M0 -4.8V.8M0 4.6v.1' },
  cancelled: { tone: 'bad', glyph: 'M-3.4 -3.4L3.4 3.4M3.4 -3.4L-3.4 3.4' },
  stale: { tone: 'muted', glyph: 'M-2.7 -2.8C-2.2 -6 2.8 -5.8 2.8 -2.6C2.8 -.6 0 -.6 0 1.3M0 4.8v.1' },
} as const;

export type Mark = keyof typeof MARKS;

export const GLYPH_WIDTH = 2.2;

const MARK_BY_TONE = { good: 'onTime', warning: 'late', bad: 'veryLate', muted: 'stale' } as const;

export function markOf(train: TrainMarker, now: Instant): Mark {
  return train.status === 'cancelled' ? 'cancelled' : MARK_BY_TONE[positionStatus(train, now).tone];
}
