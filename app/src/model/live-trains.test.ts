import { blankWhereabouts, locate } from '@train-times/core/motion/motion';
import { steadyTrajectory } from '@train-times/core/motion/motion.fixtures';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import * as z from 'zod';
import { Api } from './api';
import { LiveTrains, setMoving } from './live-trains';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const TRAIN = { runKey: 'a' };

function trainsFrom(...replies) {
  const fetch = async () => replies.shift() ?? Promise.reject(new TypeError('Offline'));
  return new LiveTrains(new Api({ apiUrl: '', fetch, clock: Date }), () => '/positions?station=ECR', z.any());
}

async function visit(trains, { afterMs }) {
  await vi.advanceTimersByTimeAsync(afterMs);
  const stop = trains.watch();
  const atFirst = trains.state;
  await vi.advanceTimersByTimeAsync(10);
  stop();
  return [atFirst, trains.state, trains.trains];
}

test('trains go when the server cannot be reached', async () => {
  const trains = trainsFrom(Response.json({ positions: [TRAIN] }));
  expect(await visit(trains, { afterMs: 0 })).toEqual(['loading', 'live', [TRAIN]]);
  expect(await visit(trains, { afterMs: 10_000 })).toEqual(['live', 'unavailable', []]);
});

test('a stale answer gives no trains', async () => {
  const trains = trainsFrom(Response.json({ stale: true, positions: [TRAIN] }));
  expect(await visit(trains, { afterMs: 0 })).toEqual(['loading', 'unavailable', []]);
});

test('trains from a visit minutes ago are not shown while new ones load', async () => {
  const trains = trainsFrom(Response.json({ positions: [TRAIN] }), Response.json({ positions: [] }));
  await visit(trains, { afterMs: 0 });
  expect(await visit(trains, { afterMs: 120_000 })).toEqual(['loading', 'live', []]);
});

test('a new report moves a train on from where it is shown', () => {
  const line = [
    { lat: 51, lon: 0 },
    { lat: 51.1, lon: 0 },
  ];
  const report = (startsAt) => [{ runKey: 'a', trajectory: steadyTrajectory(line, { startsAt }) }];
  const latAt = ([{ motion }], now) => locate(motion, now, blankWhereabouts()).lat;
  const shown = setMoving(report(0), [], 0);
  const eased = setMoving(report(30_000), shown, 90_000);

  expect(latAt(eased, 90_000)).toBeCloseTo(51.05, 5);
  expect(latAt(eased, 120_000)).toBeCloseTo(51.05, 5);
  expect(latAt(shown, 120_000)).toBeCloseTo(51.0667, 3);
});
