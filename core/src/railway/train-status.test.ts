import { expect, test } from 'vitest';
import { getTrainStatus } from './train-status.ts';

test.each([
  [{ lateMinutes: -1 }, 'good', '1 min early'],
  [{ lateMinutes: 1 }, 'good', 'On time'],
  [{ lateMinutes: 2 }, 'warning', '2 min late'],
  [{ lateMinutes: 5 }, 'warning', '5 min late'],
  [{ lateMinutes: 6 }, 'bad', '6 min late'],
  [{ lateMinutes: 0, isDelayUnknown: true }, 'warning', 'Delayed'],
  [{ lateMinutes: 9, isStale: true }, 'muted', 'Stale'],
  [{ lateMinutes: 0, isCancelled: true }, 'bad', 'Cancelled'],
])('%j is %s: %s', (running, tone, words) => {
  expect(getTrainStatus(running)).toEqual({ tone, words });
});
