import { expect, test } from 'vitest';
import { arrival, startUnderground, stop, TFL_KEY } from '../support/underground-server.ts';

const OXC = stop('OXC');
const run = (times, changes) =>
  Object.entries(times).map(([at, minutes]) => arrival('victoria', at, 'BXN', minutes, changes));
const timesOf = ({ callingPoints }) => callingPoints.map(({ expected, actual }) => expected ?? actual);

test('callers share one call, which carries the key and lasts for under half a minute', async () => {
  const { board, feed, clock } = await startUnderground(run({ OXC: 3 }));
  await Promise.all([board(OXC), board(OXC.toLowerCase()), board(OXC, 'BTN')]);
  clock.advance(20_000);
  expect((await board(OXC)).departures).toMatchObject([{ minutesAway: 2, serviceId: `${OXC}-victoria-201-BXN` }]);
  expect(feed.requests.map(({ url }) => url.pathname + url.search)).toEqual([
    `/StopPoint/${OXC}/Arrivals?app_key=${TFL_KEY}`,
    `/StopPoint/Mode/tube/Disruption?app_key=${TFL_KEY}`,
  ]);
  clock.advance(10_000);
  await board(OXC);
  expect(feed.requests).toHaveLength(3);
});

test.each([
  ['an error that repeats the key', ({ url }) => ({ status: 500, body: JSON.stringify({ relativeUri: url.href }) })],
  ['throttling', () => ({ status: 429 })],
  ['half an answer', () => '[{"id":"1"'],
  ['an object', () => '{}'],
  ['silence', () => new Promise(() => {})],
])('after %s a known board is stale, and another is a 503', async (_, fault) => {
  const { board, feed, clock, server } = await startUnderground(run({ OXC: 3 }));
  const before = await board(OXC);
  feed.answer = fault;
  clock.advance(300_000);
  const [after, ...others] = await Promise.all([
    board(OXC),
    server.get(`/departures?station=${stop('GPK')}`),
    server.get(`/service/${OXC}-victoria-202-BXN`),
  ]);
  expect(after).toMatchObject({ stale: true, generatedAt: before.generatedAt, departures: [{ scheduled: '12:03' }] });
  expect(others.map(({ status }) => status)).toEqual([503, 503]);
  expect(JSON.stringify([others, server.logLines, await server.get('/health')])).not.toContain(TFL_KEY);
  feed.answer = () => '[]';
  expect(await board(OXC)).toMatchObject({ stale: false, departures: [] });
});

test('predictions that TfL has stopped renewing are stale', async () => {
  const { board } = await startUnderground(run({ OXC: 3 }), '2027-01-12T12:10:00Z');
  expect(await board(OXC)).toMatchObject({ stale: true, generatedAt: '2027-01-12T12:00:00.000Z' });
});

test('a filter gives arrival times, by way of a linked rail station too, and works without them', async () => {
  const rows = [...run({ OXC: 2, VIC: 6 }), ...run({ OXC: 28 }, { vehicleId: '202' })];
  const { board, feed } = await startUnderground(rows);
  expect((await board(OXC, 'VIC')).departures.map(({ journey }) => journey)).toMatchObject([
    { arrivesAt: '2027-01-12T12:06:00.000Z', minutes: 4, isFirstToArrive: true },
    { arrivesAt: null, isFirstToArrive: false, isCallUncertain: false },
  ]);
  feed.answer = () => ({ status: 500 });
  expect(await board(OXC, stop('BXN'))).toMatchObject({ stale: false, departures: { length: 2 } });
});

test('a train is followed past its station, and not onto its next journey', async () => {
  const { service, feed, clock } = await startUnderground(run({ WRR: 1, OXC: 2, GPK: 4, VIC: 6 }));
  const later = (rows) => {
    feed.answer = () => JSON.stringify(rows);
    clock.advance(30_000);
    return service(`${OXC}-victoria-201-BXN`);
  };
  const detail = await service(`${OXC}-victoria-201-BXN`);
  expect(timesOf(detail)).toEqual(['12:01', '12:02', '12:04', '12:06', null, null, null, null]);
  expect(detail.boardIndex).toBe(1);
  expect(detail.routeShape.at(-1)).toEqual([expect.closeTo(51.4626, 2), expect.closeTo(-0.1149, 2)]);

  expect((await later([arrival('victoria', 'OXC', 'VIC')])).destinations).toMatchObject([{ name: 'Victoria' }]);
  expect(timesOf(await later(run({ VIC: 6 }))).slice(0, 3)).toEqual(['No report', 'No report', '12:06']);
  expect((await later([arrival('victoria', 'SKW', 'WWL')])).error.code).toBe('unknown_service');
  expect((await later(run({ BLR: 5 }))).error.code).toBe('unknown_service');
});

test('"000" is never followed from stop to stop, but its link survives a small change of time', async () => {
  const rows = [...run({ OXC: 2, VIC: 6 }, { vehicleId: '000' }), ...run({ OXC: 5, VIC: 9 })];
  const { board, service, clock } = await startUnderground(rows);
  const [unnumbered, numbered] = (await board(OXC, stop('VIC'))).departures;
  expect([unnumbered.journey.arrivesAt, numbered.journey.isFirstToArrive]).toEqual([null, false]);
  rows[0].expectedArrival = '2027-01-12T12:03:00Z';
  clock.advance(30_000);
  expect(timesOf(await service(unnumbered.serviceId)).filter(Boolean)).toEqual(['12:03']);
  rows[0].expectedArrival = '2027-01-12T12:08:00Z';
  clock.advance(30_000);
  expect((await service(unnumbered.serviceId)).error.code).toBe('unknown_service');
});

test('two trains with one number have their own ids, and borrow no times from each other', async () => {
  const { board, service } = await startUnderground([...run({ OXC: 2, GPK: 4 }), ...run({ OXC: 12, GPK: 14 })]);
  const details = await Promise.all((await board(OXC)).departures.map(({ serviceId }) => service(serviceId)));
  expect(details.map((detail) => timesOf(detail).filter(Boolean))).toEqual([['12:02'], ['12:12']]);
});

test("a train on a board opens when its line's predictions cannot be had", async () => {
  const { service, feed } = await startUnderground(run({ OXC: 2, GPK: 4 }));
  const healthy = feed.answer;
  feed.answer = (request) => (request.url.pathname.startsWith('/Line') ? { status: 500 } : healthy(request));
  expect(timesOf(await service(`${OXC}-victoria-201-BXN`)).slice(0, 2)).toEqual(['12:02', null]);
});

test('a train with no destination is listed only as far as the next fork', async () => {
  const rows = ['BSC', 'HSD', 'ACT', 'ECM', 'SEA'].map((at, index) => arrival('piccadilly', at, null, 2 + index * 3));
  const { service } = await startUnderground(rows);
  const { callingPoints } = await service(`${stop('HSD')}-piccadilly-201-ZZZ`);
  expect(callingPoints.at(-1)).toMatchObject({ name: 'Acton Town', expected: '12:08', isCallUncertain: true });
});

test('what names no stop, line or board is refused without a call to TfL', async () => {
  const { server, feed } = await startUnderground([]);
  const paths = [
    `/service/${stop('QQQ')}-victoria-201-BXN`,
    `/service/${OXC}-fleet-201-BXN`,
    `/departures?station=${OXC}&board=later`,
  ];
  const answers = await Promise.all(paths.map((path) => server.get(path)));
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 400]);
  expect(feed.requests).toEqual([]);
});
