import { distanceMetres } from '@train-times/core/geometry/place';
import { MINUTE_MS } from '@train-times/core/time/instant';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startLoopbackFeed } from '../test/support/loopback-feed.ts';
import { stoppedClock } from '../test/support/server.ts';
import { openDemo } from './demo.fixtures.ts';
import { STATIONS } from './railway/survey.ts';

test.each([
  ['the live boards', false],
  ['the stream', true],
])(
  'East Croydon shows the cases that docs/demo.md lists, from %s',
  async (_, stream) => {
    const demo = await openDemo({ clock: stoppedClock('2027-01-12T03:14:30Z'), stream });
    if (stream) await demo.whenStreaming();
    const { departures, messages } = await demo.board('ECR');
    const row = (minute, to) =>
      departures.find(({ scheduled, destinationId }) => scheduled === `03:${minute}` && destinationId === to);
    const detail = (minute, to) => demo.get(`/service/${row(minute, to).serviceId}`);

    expect(messages).toHaveLength(1);
    expect(departures.filter(({ expected }) => expected === 'On time').length / departures.length).toBeGreaterThan(0.8);
    expect(row(15, 'LBG').destinations).toMatchObject([{ via: 'via Tulse Hill' }]);
    expect(row(16, 'BTN')).toMatchObject({ operator: 'Gatwick Express', carriages: null });
    expect(row(19, 'BTN')).toMatchObject({
      expected: expect.stringMatching(/^03:2[1-4]$/),
      reason: expect.stringContaining('congestion'),
    });
    expect(row(21, 'PMH').destinationName).toBe('Portsmouth Harbour & Bognor Regis');
    expect(row(26, 'REI').isCancelled).toBe(true);
    expect(row(33, 'TAT').vehicle).toBe('bus');
    expect(row(40, 'LWS').bookedDestinationName).toBe('Eastbourne');
    expect((await detail(15, 'LBG')).callingPoints[0].locationId).toBe('LBG');
    expect((await detail(17, 'VIC')).callingPoints).toContainEqual(
      expect.objectContaining({ name: 'Woldingham', actual: 'No report' }),
    );
    expect((await detail(17, 'VIC')).formation.coaches[0].loadingPercent).toBeGreaterThan(0);
    expect((await detail(42, 'VIC')).portions).toMatchObject([{ kind: 'joins' }]);

    const { positions } = await demo.get('/positions?station=ECR');
    expect(positions.find(({ serviceId }) => serviceId === row(20, 'BDM').serviceId).stale).toBe(true);
    expect((await detail(21, 'PMH')).callingPoints.some(({ isPass }) => isPass)).toBe(stream);
  },
  180_000,
);

test('through an hour at East Croydon, trains are always close by, some are "Delayed" and platforms change', async () => {
  const clock = stoppedClock('2027-01-12T13:00:00Z');
  const demo = await openDemo({ clock, stream: false });
  const rows = [];
  for (let minute = 0; minute < 60; minute += 4) {
    rows.push(...(await demo.board('ECR')).departures);
    const { positions } = await demo.get('/positions?station=ECR');
    expect(
      positions.filter((train) => distanceMetres(train, STATIONS.get('ECR')) < 5000).length,
    ).toBeGreaterThanOrEqual(3);
    clock.advance(4 * MINUTE_MS);
  }
  const timesOf = (isWanted) => [...new Set(rows.filter(isWanted).map(({ scheduled }) => scheduled))];
  expect(timesOf(({ expected }) => expected === 'Delayed')).toEqual(['13:34', '13:58']);
  expect(timesOf(({ formerPlatform }) => formerPlatform)).toEqual(['13:23', '13:38', '13:54']);
});

test('freight and empty stock are on the stream, and never leave the server', async () => {
  const clock = stoppedClock('2027-01-12T08:11:00Z');
  const demo = await openDemo({ clock });
  await demo.whenStreaming();
  const classesOf = (headcodes) => [...new Set(headcodes.map((headcode) => headcode[0]))].sort().join('');
  const sent = [...(await demo.pushPort.snapshot())].join('').match(/(?<=trainId=")\w+/g);
  const { positions } = await demo.get('/positions?area=gb');
  expect(classesOf(sent)).toBe('012569');
  expect(classesOf(positions.map(({ headcode }) => headcode))).toBe('129');
  expect(positions.length).toBeGreaterThan(900);
  expect(positions.filter(({ stale }) => stale).length).toBeLessThan(positions.length / 50);
}, 180_000);

test('feed settings in the environment are ignored', async () => {
  const answer = vi.fn(() => ({ status: 500 }));
  const realFeed = await startLoopbackFeed(answer);
  onTestFinished(realFeed.close);
  onTestFinished(() => void vi.unstubAllEnvs());
  vi.stubEnv('RAIL_DEPARTURES_KEY', 'real').stubEnv('RAIL_DEPARTURES_URL', realFeed.url);

  const demo = await openDemo({ clock: stoppedClock('2027-01-12T08:00:00Z'), stream: false });
  expect((await demo.board('KYL')).departures).not.toEqual([]);
  expect(answer).not.toHaveBeenCalled();
});
