import { expect, test } from 'vitest';
import { startRailway, train } from './darwin.fixtures.ts';

const BOARD = '/departures?station=ECR';
const SERVICE = '/service/ECR-20270107T1030Z-SN-GTW-BTN';
const oneTrain = () => [train({ VIC: 14, ECR: 30, GTW: 45, BTN: 75 })];
const unavailable = { status: 503, body: { error: { code: 'unavailable' } } };

test.each([
  ['a refused key', () => ({ status: 401, body: '{"fault":"departures-secret is upstream text"}' })],
  ['throttling', () => ({ status: 429 })],
  ['a redirect', ({ url }) => ({ status: 302, headers: { location: url.href } })],
  ['a web page', () => '<html>upstream text</html>'],
  ['JSON that is no board', () => '{"Message":"upstream text"}'],
  ['nothing', () => ''],
  ['half an answer', (request, healthy) => healthy(request).slice(0, 200)],
  ['a huge answer', (request, healthy) => healthy(request) + ' '.repeat(17 * 1024 * 1024)],
])('%s gives 503, or the last answer marked stale, and does not stick', async (_what, misbehave) => {
  const { feed, healthy, server, read, goTo } = await startRailway(oneTrain());
  const faulty = (request) => misbehave(request, healthy);

  feed.answer = faulty;
  const refusal = await server.get(BOARD);
  expect(refusal).toMatchObject(unavailable);
  expect(await server.get(SERVICE)).toMatchObject(unavailable);

  feed.answer = healthy;
  expect(await read(BOARD)).toMatchObject({ stale: false });
  expect(await read(SERVICE)).toMatchObject({ stale: false });

  goTo(1);
  feed.answer = faulty;
  const old = { stale: true, generatedAt: '2027-01-07T10:00:00.000Z' };
  expect(await read(BOARD)).toMatchObject({ ...old, departures: [{ scheduled: '10:30' }] });
  expect(await read(SERVICE)).toMatchObject({ ...old, isLive: true, boardIndex: 1 });
  const health = await read('/health');
  expect(health.feeds.RAIL_DEPARTURES).toMatchObject({ state: 'failing', ageSeconds: 60 });

  feed.answer = healthy;
  expect(await read(BOARD)).toMatchObject({ stale: false });
  expect(await read(SERVICE)).toMatchObject({ stale: false });
  expect((await read('/health')).feeds.RAIL_DEPARTURES).toEqual({ state: 'ok', ageSeconds: 0, problem: null });
  expect(JSON.stringify([refusal.body, health, server.logLines])).not.toMatch(/secret|upstream text/);
});

test('callers cannot hammer a feed that stays down', async () => {
  const { feed, healthy, server, goTo, takeCalls } = await startRailway(oneTrain());
  feed.answer = () => ({ status: 500 });
  for (let caller = 0; caller < 30; caller++) expect(await server.get(BOARD)).toMatchObject(unavailable);
  expect(takeCalls()).toHaveLength(10);

  feed.answer = healthy;
  goTo(0.1);
  expect((await server.get(BOARD)).status).toBe(200);
});

test('a feed that hangs is given up on', async () => {
  const { feed, server, read, goTo } = await startRailway(oneTrain());
  await read(BOARD);
  goTo(1);
  feed.answer = () => new Promise(() => undefined);
  const paths = [BOARD, SERVICE, '/positions?station=ECR', '/departures?station=GTW'];
  const stale = { status: 200, body: { stale: true } };
  expect(await Promise.all(paths.map((path) => server.get(path)))).toMatchObject([stale, stale, stale, unavailable]);
});

test('a feed that is stuck in the past is stale, however promptly it answers', async () => {
  const { feed, healthy, read, goTo } = await startRailway(oneTrain());
  let first;
  feed.answer = (request) => (first ??= healthy(request));
  await read(BOARD);
  goTo(10);
  expect(await read(BOARD)).toMatchObject({ stale: true, generatedAt: '2027-01-07T10:00:00.000Z' });
});

test('an answer too old to be of use is not served', async () => {
  const { feed, server, goTo } = await startRailway(oneTrain());
  await server.get(BOARD);
  goTo(180);
  feed.answer = () => ({ status: 500 });
  expect(await server.get(BOARD)).toMatchObject(unavailable);
});

test('when only service details fail, the onward calls are served, marked stale until they are back', async () => {
  const { feed, healthy, read } = await startRailway(oneTrain());
  feed.answer = (request) => (request.url.pathname.startsWith('/service') ? { status: 500 } : healthy(request));
  expect(await read(SERVICE)).toMatchObject({ stale: true, isLive: true, boardIndex: 0 });
  expect(await read('/positions?station=ECR')).toMatchObject({ stale: true, positions: [] });

  feed.answer = healthy;
  expect(await read(SERVICE)).toMatchObject({ stale: false, boardIndex: 1 });
});

test('any number of callers share one upstream request', async () => {
  const { read, takeCalls } = await startRailway(oneTrain());
  const paths = [BOARD, `${BOARD}&to=GTW`, '/departures?station=ecr&to=BTN'];
  const boards = await Promise.all(Array.from({ length: 150 }, (_, caller) => read(paths[caller % 3])));
  expect(boards.filter(({ departures }) => departures.length === 1)).toHaveLength(150);
  expect(takeCalls()).toHaveLength(1);
});

test('a short budget serves older answers marked stale, keeps calls for new stations, and refills', async () => {
  const { read, server, goTo, takeCalls } = await startRailway(oneTrain(), { env: { RAIL_CALLS_PER_MONTH: '24' } });
  const staleness = [];
  for (let refresh = 0; refresh < 14; refresh++) {
    goTo(refresh / 2);
    staleness.push((await read(BOARD)).stale);
  }
  expect(staleness).toEqual([...Array(10).fill(false), ...Array(4).fill(true)]);
  expect(await read('/departures?station=GTW')).toMatchObject({ stale: false });
  expect(await read('/departures?station=VIC')).toMatchObject({ stale: false });
  expect(await server.get('/departures?station=CLJ')).toMatchObject(unavailable);
  expect(takeCalls()).toHaveLength(12);

  goTo(3 * 24 * 60);
  expect(await read(BOARD)).toMatchObject({ stale: false });
});

test('each product gets its own key, at its own address', async () => {
  const { feed, read } = await startRailway(oneTrain());
  await read('/departures?station=%20ecr');
  await read(SERVICE);
  expect(feed.requests.map(({ url, headers }) => [url.pathname, headers['x-apikey'], headers['user-agent']])).toEqual([
    ['/departures/LDBWS/api/20220120/GetDepBoardWithDetails/ECR', 'departures-secret', 'TrainTimes/1.0'],
    ['/service/LDBWS/api/20220120/GetServiceDetails/0%2F1%2B%3D', 'service-secret', 'TrainTimes/1.0'],
  ]);
});

test('a feed with no key is never contacted', async () => {
  const { feed, server } = await startRailway(oneTrain(), { env: { RAIL_DEPARTURES_KEY: '', RAIL_SERVICE_KEY: '' } });
  for (const path of [BOARD, SERVICE, '/positions?station=ECR'])
    expect(await server.get(path)).toMatchObject(unavailable);
  expect(feed.requests).toEqual([]);
});
