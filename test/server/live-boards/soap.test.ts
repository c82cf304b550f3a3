import { expect, onTestFinished, test } from 'vitest';
import { startFeeds } from '../../../dev/feeds/feeds.ts';
import { loadDemoRailway } from '../../../dev/railway/railway.ts';
import { startLoopbackFeed } from '../../support/loopback-feed.ts';
import { startServer, stoppedClock } from '../../support/server.ts';

const MIDNIGHT = '2027-01-07T23:40:00Z';

async function closedLater(starting) {
  const started = await starting;
  onTestFinished(() => started.close());
  return started;
}

test('SOAP and the Marketplace give the same boards and services', async () => {
  const clock = stoppedClock(MIDNIGHT);
  const feeds = await closedLater(startFeeds(loadDemoRailway(), clock));
  const serverWith = (prefix) => {
    const env = Object.fromEntries(Object.entries(feeds.env).filter(([name]) => prefix.test(name)));
    return closedLater(startServer({ clock, env }));
  };
  const [json, soap] = [await serverWith(/^RAIL_(DEPARTURES|SERVICE)/), await serverWith(/^RAIL_SOAP/)];

  const board = '/departures?station=ECR';
  const { departures } = (await json.get(board)).body;
  expect(departures.length).toBeGreaterThan(25);
  for (const path of [board, ...departures.slice(0, 25).map(({ serviceId }) => `/service/${serviceId}`)]) {
    expect(await soap.get(path)).toMatchObject({ status: 200, body: (await json.get(path)).body });
  }
});

test.each([
  ['ldb12.asmx', '2021-11-01'],
  ['ldb11.asmx', '2017-10-01'],
])('a request to %s has its namespace, its action and the token as text', async (endpoint, version) => {
  const feed = await closedLater(startLoopbackFeed(() => ({ status: 401 })));
  const env = { RAIL_SOAP_KEY: 'a<b&c', RAIL_SOAP_URL: `${feed.url}/${endpoint}` };
  const server = await closedLater(startServer({ clock: stoppedClock(MIDNIGHT), env }));
  await server.get('/departures?station=ecr');

  const [{ url, headers, body }] = feed.requests;
  expect(url.pathname).toBe(`/${endpoint}`);
  expect(headers.soapaction).toBe('"http://thalesgroup.com/RTTI/2015-05-14/ldb/GetDepBoardWithDetails"');
  expect(body).toContain('<TokenValue>a&lt;b&amp;c</TokenValue>');
  expect(body).toContain(
    `Request xmlns="http://thalesgroup.com/RTTI/${version}/ldb/"><numRows>25</numRows><crs>ECR</crs>`,
  );
});
