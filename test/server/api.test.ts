import { errorAnswer } from '@train-times/core/api/common';
import { stationsAnswer } from '@train-times/core/api/stations';
import { applyChanges } from '@train-times/core/railway/apply-changes';
import { describe, expect, test } from 'vitest';
import { startRailway, train } from './live-boards/darwin.fixtures.ts';

const SERVICE = '/service/ECR-20270107T1030Z-SN-BTN-BTN';
const start = (env = {}) => startRailway([train({ VIC: 14, ECR: 30, BTN: 75 })], { env });

test('every refusal has the one shape, and costs no call to a feed', async () => {
  const { server, takeCalls } = await start();
  for (const [path, status, code] of [
    ['/departures', 400, 'malformed'],
    ['/departures?station=K', 400, 'malformed'],
    ['/departures?station=../KGX', 400, 'malformed'],
    ['/departures?station=KGX&station=EUS', 400, 'malformed'],
    ['/departures?station=KGX&to=York', 400, 'malformed'],
    ['/stations?version=latest', 400, 'malformed'],
    ['/service/%zz', 400, 'malformed'],
    ['/departures?station=ZZZ', 404, 'unknown_station'],
    ['/departures?station=KGX&to=ZZZ', 404, 'unknown_station'],
    ['/timetable', 404, 'not_found'],
    [`/departures?station=${'K'.repeat(20_000)}`, 413, 'too_large'],
  ]) {
    const answer = await server.get(path);
    expect([answer.status, errorAnswer.parse(answer.body).error.code], path.slice(0, 50)).toEqual([status, code]);
  }
  expect(takeCalls()).toEqual([]);
});

test('a blank destination is no filter', async () => {
  const { read } = await start();
  expect((await read('/departures?station=ECR&to=')).departures).toMatchObject([{ journey: null }]);
});

test('the station table is sent only to a caller who lacks its version', async () => {
  const { read } = await start();
  const { version, stations } = stationsAnswer.parse(await read('/stations?version=1'));
  expect(stations).toHaveLength(2606 + 272);
  expect(await read(`/stations?version=${version}`)).toEqual({ version });
});

test('the OpenAPI document describes the routes, and every reference in it resolves', async () => {
  const { read } = await start();
  const document = await read('/openapi.json');
  const routes = ['/departures', '/service/{id}', '/positions', '/stations', '/health'];
  expect(Object.keys(document.paths)).toEqual(expect.arrayContaining(routes));
  const referred = [...JSON.stringify(document).matchAll(/"\$ref":"(.*?)"/g)].map(([, path]) =>
    path.split('/').slice(1),
  );
  expect(referred.flat()).toContain('Departure');
  for (const path of referred) expect(document).toHaveProperty(path);
});

test("a web page on any origin can read an answer, a refusal and the server's time", async () => {
  const { server } = await start();
  for (const path of [SERVICE, '/departures']) {
    const { headers } = await server.get(path, { origin: 'https://app.example' });
    expect(headers.get('access-control-allow-origin')).toBe('*');
    expect(headers.get('access-control-expose-headers')).toMatch(/Date,Age,ETag/);
    expect(headers.get('date')).toBe('Thu, 07 Jan 2027 10:00:00 GMT');
  }
});

test('a preflight request is allowed the headers that it names', async () => {
  const { server } = await start();
  const { status, headers } = await fetch(`${server.url}/entitlement`, {
    method: 'OPTIONS',
    headers: {
      origin: 'https://app.example',
      'access-control-request-method': 'GET',
      'access-control-request-headers': 'x-install-id',
    },
  });
  expect(status).toBe(204);
  expect(headers.get('access-control-allow-origin')).toBe('*');
  expect(headers.get('access-control-allow-headers')).toBe('x-install-id');
});

test('a HEAD request gets the headers of the GET and no body', async () => {
  const { server } = await start();
  const response = await fetch(server.url + SERVICE, { method: 'HEAD' });
  expect([response.status, await response.text()]).toEqual([200, '']);
  expect(response.headers.get('etag')).toBe((await server.get(SERVICE)).headers.get('etag'));
});

describe('feed answers', () => {
  test('are the same in each encoding', async () => {
    const { server } = await start();
    const plain = await server.get(SERVICE, { 'accept-encoding': 'identity' });
    expect(plain.headers.get('content-encoding')).toBeNull();
    expect(plain.headers.get('vary')).toBe('Accept-Encoding');
    for (const [accepted, used] of [
      ['gzip', 'gzip'],
      ['gzip, deflate, br', 'br'],
      ['br;q=0, gzip', 'gzip'],
    ]) {
      const { headers, body } = await server.get(SERVICE, { 'accept-encoding': accepted });
      expect([headers.get('content-encoding'), body]).toEqual([used, plain.body]);
    }
  });

  test('are not sent again until there is news, though their time moves on', async () => {
    const { server, goTo } = await start();
    const held = { 'if-none-match': (await server.get(SERVICE)).headers.get('etag') };
    goTo(1);
    const unchanged = await server.get(SERVICE, held);
    expect([unchanged.status, unchanged.headers.get('generated-at')]).toEqual([304, '2027-01-07T10:01:00.000Z']);
    goTo(15);
    expect(await server.get(SERVICE, held)).toMatchObject({ status: 200, body: { lastReportedLocationId: 'VIC' } });
  });

  test('of a service that is being watched hold only its news', async () => {
    const { read, goTo } = await start();
    const held = await read(SERVICE);
    goTo(15);
    const news = await read(`${SERVICE}?since=${held.edition}`);
    expect(news.pointChanges).toEqual([{ expected: null, actual: '10:14' }, {}, {}]);
    expect(applyChanges(held, news)).toEqual(await read(SERVICE));
  });

  test('are sent again when they go stale', async () => {
    const { feed, server, goTo } = await start();
    const held = { 'if-none-match': (await server.get(SERVICE)).headers.get('etag') };
    goTo(1);
    feed.answer = () => ({ status: 500 });
    expect(await server.get(SERVICE, held)).toMatchObject({ status: 200, body: { stale: true } });
  });

  test('may be kept briefly by a CDN, and refusals not at all', async () => {
    const { server } = await start();
    expect((await server.get(SERVICE)).headers.get('cache-control')).toBe('public, max-age=0, s-maxage=5');
    expect((await server.get('/service/none')).headers.get('cache-control')).toBe('no-store');
  });
});

describe('the rate limit', () => {
  async function statusesFrom(server, addresses) {
    const statuses = [];
    for (const address of addresses) statuses.push((await server.get(SERVICE, { 'x-forwarded-for': address })).status);
    return statuses;
  }

  test('ignores a claimed address, says when to come back, and spares /health', async () => {
    const { server } = await start({ RATE_LIMIT_PER_MINUTE: '2' });
    expect(await statusesFrom(server, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([200, 200, 429]);
    const { body, headers } = await server.get('/timetable');
    expect(body.error.code).toBe('too_fast');
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await server.get('/health')).status).toBe(200);
  });

  test('counts each caller behind a trusted proxy', async () => {
    const { server } = await start({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8' });
    expect(await statusesFrom(server, ['192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1'])).toEqual([200, 200, 429]);
  });

  test.each([
    ['2001:db8:0:1::1', '2001:DB8:0:1:ffff::2', 429],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
    ['192.0.2.1', '::ffff:192.0.2.1', 429],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
    ['fe80::1%eth0.1', 'fe80::2', 429],
    ['not:an:address', 'not:an:address', 429],
  ])('after %s has reached the limit, %s gets %i', async (firstAddress, secondAddress, expectedStatus) => {
    const { server } = await start({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' });
    expect(await statusesFrom(server, [firstAddress, secondAddress])).toEqual([200, expectedStatus]);
  });

  test('can be read by a web page', async () => {
    const { server } = await start({ RATE_LIMIT_PER_MINUTE: '1' });
    await server.get(SERVICE);
    const { status, headers } = await server.get(SERVICE);
    expect([status, headers.get('access-control-allow-origin')]).toEqual([429, '*']);
  });
});
