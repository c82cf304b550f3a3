import type { Departure } from '../api/departures.ts';
import type { Tone } from '../api/widget.ts';
import { parseTimeOfDay } from '../time/rail-time.ts';
import { punctuality } from './lateness.ts';

const VERY_LATE_MINUTES = 5;

interface RunningState {
  lateMinutes: number;
  isCancelled?: boolean;
  isDelayUnknown?: boolean;
  isStale?: boolean;
}

export interface TrainStatus {
  tone: Tone;
  words: string;
}

/** The tone and text for a train's running state, shared by every screen and widget. */
export function getTrainStatus({ lateMinutes, isCancelled, isDelayUnknown, isStale }: RunningState): TrainStatus {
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

/** The status shown beside a departure's booked time. `spokenWords` is its screen reader form. */
export function getExpectedStatus({
  expected,
  lateMinutes,
  isCancelled,
}: Pick<Departure, 'expected' | 'lateMinutes' | 'isCancelled'>): TrainStatus & { spokenWords: string } {
  const isDelayUnknown = expected === 'Delayed';
  const { tone } = getTrainStatus({ lateMinutes: lateMinutes ?? 0, isCancelled, isDelayUnknown });
  const isTime = parseTimeOfDay(expected) !== null;
  return {
    tone: expected === 'No report' ? 'muted' : tone,
    words: isTime ? `Exp ${expected}` : expected,
    spokenWords: isTime ? `expected ${expected}` : expected,
  };
}

/** A departure's platform, for a screen reader. */
export function describePlatform({ platform, formerPlatform }: Pick<Departure, 'platform' | 'formerPlatform'>): string {
  if (platform === null) return 'no platform given';
  return formerPlatform === null ? `platform ${platform}` : `platform changed from ${formerPlatform} to ${platform}`;
}
