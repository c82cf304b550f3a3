import { describe, expect, it } from 'vitest';
import { blankWhereabouts, locate } from '../motion/motion.ts';
import { estimateRun, isShownAt } from './estimate.ts';
import {
  at,
  CANCELLED,
  geographyOf,
  kilometresUp,
  PASS,
  publicRun,
  STRAIGHT_LINE,
  workingRun,
} from './runs.fixtures.ts';

function whereIs(run, clock, flaws = {}) {
  const estimate = estimateRun(run, geographyOf(STRAIGHT_LINE, flaws));
  if (!estimate || !isShownAt(estimate, at(clock))) return null;
  const found = locate(estimate.motion, at(clock), blankWhereabouts());
  return { ...found, km: Number(kilometresUp(found).toFixed(3)), isStale: at(clock) >= estimate.staleAt };
}
const kmAt = (run, ...clocks) => clocks.map((clock) => whereIs(run, clock)?.km ?? null);

describe('with public times only', () => {
  it('runs at one speed from the last actual time to the next expected one, and no further', () => {
    const run = publicRun([0, null, '10:00='], [10, '10:10'], [20, '10:14']);
    expect(kmAt(run, '09:59', '10:00:07', '10:05', '10:09', '10:10', '10:14')).toEqual([0, 0.117, 5, 9, 10, 10]);
  });

  it('goes by actual and expected times, not booked ones', () => {
    expect(kmAt(publicRun([0, null, '09:50=10:00'], [10, '09:58>10:10']), '10:05')).toEqual([5]);
  });

  it('stands at a station until it is reported to have left', () => {
    expect(kmAt(publicRun([0, null, '10:00='], [10, '10:10=', '10:11'], [20, '10:20']), '10:13')).toEqual([10]);
  });

  it('runs through a call with "No report" and through a cancelled one', () => {
    const run = publicRun([0, null, '10:00='], [1, null, '10:04-'], [2, '10:06', null, CANCELLED], [10, '10:10']);
    expect(kmAt(run, '10:05')).toEqual([5]);
  });

  it('carries its lateness forward where there is no forecast', () => {
    const run = publicRun([0, null, '09:50=10:00'], [10, '10:00']);
    run.points[1].arrival.expected = null;
    expect(kmAt(run, '10:05')).toEqual([5]);
  });

  it('is at the next call at once if that is forecast no later than the report', () => {
    expect(kmAt(publicRun([0, null, '10:00=10:02'], [1, '10:02']), '10:02:01')).toEqual([1]);
  });
});

describe('with working times', () => {
  const stopper = (...rest) => workingRun([0, null, '10:00='], ...rest, [20, '10:18']);

  it('gathers speed from a stop and brakes for the next', () => {
    const run = stopper([10, '10:08', '10:09']);
    const speedAt = (minute) => kmAt(run, `${minute}:30`, `${minute}:50`).reduce((from, to) => (to - from) * 50);
    expect(speedAt('10:00')).toBeLessThan(6);
    expect(speedAt('10:04')).toBeGreaterThan(20);
    expect(speedAt('10:08')).toBeLessThan(3);
  });

  it('carries on past a point that does not report, but hangs back in case it is late', () => {
    const withJunction = stopper([10, null, '10:09', PASS]);
    const [silent] = kmAt(withJunction, '10:10:30');
    const [heard] = kmAt(stopper([10, null, '10:09=', PASS]), '10:10:30');
    expect(silent).toBeGreaterThan(10.5);
    expect(silent).toBeLessThan(heard - 0.2);
  });

  it('does not stop at a junction whose report comes in at once', () => {
    const [first, second, third] = kmAt(stopper([10, null, '10:09=', PASS]), '10:09:05', '10:09:15', '10:09:25');
    expect(second).toBeGreaterThan(first + 0.05);
    expect(third).toBeGreaterThan(second + 0.05);
  });

  it('waits for its time when it arrives early', () => {
    expect(kmAt(stopper([10, '10:09=10:07', '10:10']), '10:08', '10:10:20')).toEqual([10, 10]);
  });

  it('keeps to a forecast that knows better than the timetable', () => {
    const run = workingRun([0, null, '10:00='], [10, '10:08=', '10:09>10:20'], [20, '10:18>10:29']);
    expect(kmAt(run, '10:19')).toEqual([10]);
    expect(kmAt(run, '10:22')[0]).toBeGreaterThan(10.5);
  });

  it('grows less sure as the report ages', () => {
    const run = workingRun([0, null, '09:50='], [10, null, '10:00=', PASS], [40, '10:20']);
    const [fresh, old] = ['10:02', '10:12'].map((clock) => whereIs(run, clock));
    expect(old.toMetres - old.fromMetres).toBeGreaterThan(1.3 * (fresh.toMetres - fresh.fromMetres));
  });

  it('finds its way without a junction that is unmapped or off the track', () => {
    const run = stopper([10, null, '10:09=', PASS]);
    expect(whereIs(run, '10:10', { missing: ['10'] }).km).toBeGreaterThan(10);
    expect(whereIs(run, '10:10', { offTrack: ['10'] }).km).toBeGreaterThan(10);
  });
});

describe.each([
  ['public', publicRun],
  ['working', workingRun],
])('with %s times', (_, runOf) => {
  it('is stale, and back at its last report, once that is over 15 minutes old', () => {
    const run = runOf([0, null, '09:50='], [10, null, '10:00='], [50, '10:30']);
    expect(whereIs(run, '10:15')).toMatchObject({ isStale: false });
    expect(whereIs(run, '10:15').km).toBeGreaterThan(25);
    expect(whereIs(run, '10:15:01')).toMatchObject({ km: 10, isStale: true });
    expect(whereIs(run, '11:00')).toMatchObject({ km: 10, isStale: true });
  });

  it('stands at its origin only around the time that it is due to start, and is never stale there', () => {
    const run = runOf([0, null, '09:30>10:00'], [10, '09:40>10:10']);
    expect(kmAt(run, '09:30', '09:50', '10:03', '10:04')).toEqual([null, 0, 0, null]);
    expect(whereIs(run, '10:03').isStale).toBe(false);
    expect(kmAt(runOf([0, null, '10:00?'], [10, '10:10?']), '10:15', '10:16')).toEqual([0, null]);
  });

  it('goes no more than halfway to a call that is "Delayed", and may be anywhere on the way', () => {
    const found = whereIs(runOf([0, null, '10:00='], [10, '10:10?']), '10:14');
    expect(found).toMatchObject({ km: 5, fromMetres: 0, toMetres: expect.closeTo(10_000, 0) });
  });

  it('follows the timetable for a while from a start that had "No report"', () => {
    const run = runOf([0, null, '10:00-'], [10, '10:10']);
    expect(whereIs(run, '10:05').km).toBeCloseTo(5, 0);
    expect(whereIs(run, '10:16')).toBeNull();
  });

  it('leaves the map soon after it ends, at its destination or short of it', () => {
    expect(kmAt(runOf([0, null, '10:00='], [10, '10:10=']), '10:12', '10:16')).toEqual([10, null]);
    const short = runOf([0, null, '10:00='], [10, '10:10=', '10:11'], [20, '10:20', null, CANCELLED]);
    expect(kmAt(short, '10:14', '10:16')).toEqual([10, null]);
  });

  it('starts from the first call that is not cancelled', () => {
    const run = runOf([0, null, '09:40', CANCELLED], [10, null, '10:00'], [20, '10:10']);
    expect(kmAt(run, '09:40', '09:55')).toEqual([null, 10]);
  });

  it('comes back the way it went after a reversal', () => {
    const run = runOf([0, null, '09:45='], [10, '09:55=', '10:00='], [0, '10:10']);
    expect(whereIs(run, '10:05')).toMatchObject({ km: expect.closeTo(5, 0), bearingDeg: 180 });
  });

  it('never places a bus, a ferry or a train that is cancelled throughout', () => {
    const run = runOf([0, null, '10:00='], [10, '10:10']);
    expect(whereIs({ ...run, vehicle: 'bus' }, '10:05')).toBeNull();
    expect(whereIs({ ...run, vehicle: 'ferry' }, '10:05')).toBeNull();
    expect(whereIs(runOf([0, null, '10:00', CANCELLED], [10, '10:10', null, CANCELLED]), '10:00')).toBeNull();
  });

  it('is left off a leg that needs more than 125 mph, or 140 on High Speed 1', () => {
    const isPlaced = (km, end) => whereIs(runOf([0, null, '10:00='], [km, '10:09', null, end]), '10:05') !== null;
    expect([isPlaced(33.5), isPlaced(33.6)]).toEqual([true, false]);
    expect([isPlaced(37.5, { crs: 'EBD' }), isPlaced(37.6, { crs: 'EBD' })]).toEqual([true, false]);
  });

  it('is left off only while it is on track that is not known', () => {
    const reportedTo = (last) =>
      runOf(...[0, 1, 2, 3, 4].map((i) => [10 * i, null, `10:${i}0${i <= last ? '=' : ''}`]));
    const isPlaced = (last, clock) => whereIs(reportedTo(last), clock, { offTrack: ['20'] }) !== null;
    expect([isPlaced(0, '10:05'), isPlaced(3, '10:35')]).toEqual([true, true]);
    expect([isPlaced(0, '10:12'), isPlaced(1, '10:15'), isPlaced(2, '10:25')]).toEqual([false, false, false]);
  });
});
