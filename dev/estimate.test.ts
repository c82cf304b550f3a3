import { distanceMetres } from '@train-times/core/geometry/place';
import { timingPointPlace } from '@train-times/data/timing-points';
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, it } from 'vitest';

const at = (clock) => `2027-06-07T${clock}:00+01:00`;
const question = (id, now, to = 'SKPT') =>
  JSON.stringify({
    id,
    now,
    points: [
      { tiploc: 'SETTLE', bookedDeparture: at('10:00'), actualDeparture: at('10:00') },
      { tiploc: to, bookedArrival: at('10:20'), expectedArrival: at('10:20') },
    ],
  });

it('answers each line, and a bad one costs only itself', () => {
  const lines = [
    `\uFEFF${question(1, at('10:00'))}`,
    '{"id":',
    '',
    question(2, 'noon'),
    question(3, at('10:05'), 'NOWHERE'),
    question(4, at('10:10')),
  ];
  const script = join(import.meta.dirname, 'estimate.ts');
  const { stdout, status } = spawnSync(process.execPath, [script], { input: lines.join('\r\n'), encoding: 'utf8' });
  const [leaving, unreadable, untimed, unplaced, running] = stdout.trim().split('\n').map(JSON.parse);

  expect(distanceMetres(leaving, timingPointPlace('SETTLE'))).toBeLessThan(50);
  expect(unreadable).toEqual({ id: null, error: expect.stringMatching(/^line 2: .*JSON/) });
  expect(untimed).toEqual({ id: 2, error: expect.stringMatching(/^line 4: now: /) });
  expect(unplaced).toEqual({ id: 3, error: expect.stringMatching(/^line 5: no known track/) });
  expect(distanceMetres(running, timingPointPlace('SETTLE'))).toBeGreaterThan(8000);
  expect(running.uncertaintyMetres).toBeGreaterThan(500);
  expect(status).toBe(1);
});
