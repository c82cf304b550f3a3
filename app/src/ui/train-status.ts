import { punctuality } from '@train-times/core/railway/lateness';
import type { Tone } from './theme';

const VERY_LATE_MINUTES = 5;

interface Running {
  lateMinutes: number;
  isCancelled?: boolean;
  isDelayUnknown?: boolean;
  isStale?: boolean;
}

/** The colour and the words for how a train is running, the same on every screen. */
export function trainStatus({ lateMinutes, isCancelled, isDelayUnknown, isStale }: Running): {
  tone: Tone;
  words: string;
} {
  if (isCancelled) return { tone: 'bad', words: 'Cancelled' };
  if (isStale) return { tone: 'muted', words: 'Stale' };
  const lateTone = lateMinutes > VERY_LATE_MINUTES ? 'bad' : 'warning';
  if (isDelayUnknown) return { tone: lateTone, words: 'Delayed' };
  switch (punctuality(lateMinutes)) {
    case 'early':
      return { tone: 'good', words: `${-lateMinutes} min early` };
    case 'onTime':
      return { tone: 'good', words: 'On time' };
    case 'late':
      return { tone: lateTone, words: `${lateMinutes} min late` };
  }
}
