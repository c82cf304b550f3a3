import { HOUR_MS, MINUTE_MS } from '@train-times/core/time/instant';
import { createWireStatus } from '@train-times/server/feeds/tfl/status.fixtures';
import { describe, expect, test } from 'vitest';
import { startIncidentServer } from '../../support/incident-server.ts';
import { createIncidentsXml, createIndicatorXml } from '../../support/knowledgebase-xml.ts';

const BODIES = {
  RAIL_INCIDENTS: createIncidentsXml({}, {}),
  RAIL_STATUS: createIndicatorXml({}, { TocCode: 'TL', TocName: 'Thameslink' }),
  TFL: JSON.stringify(['central', 'victoria'].map((id) => ({ id, lineStatuses: [createWireStatus(10)] }))),
};
const FIELDS_BY_FEED = { RAIL_INCIDENTS: 'incidents', RAIL_STATUS: 'operators', TFL: 'lines' };
const NO_RESPONSE = new Promise(() => {});

describe.each(Object.entries(FIELDS_BY_FEED))('%s', (feedName, field) => {
  const otherFields = Object.values(FIELDS_BY_FEED).filter((other) => other !== field);

  test.each([
    ['a truncated body', BODIES[feedName].slice(0, -20)],
    ['an HTML page', '<html><body>Back soon</body></html>'],
    ['HTTP 429', { status: 429 }],
  ])('after %s, the last list is served as stale', async (_, response) => {
    const { getBody, feeds, clock } = await startIncidentServer({ ...BODIES });
    const before = await getBody();
    feeds.bodies[feedName] = response;
    clock.advance(10 * MINUTE_MS);
    expect(await getBody()).toMatchObject({
      [field]: before[field],
      stale: true,
      generatedAt: before.generatedAt,
      feeds: { ...before.feeds, [field]: { state: 'stale', lastHeardAt: before.generatedAt } },
    });
  });

  test('a failure with nothing cached leaves the other feeds', async () => {
    const { getBody } = await startIncidentServer({ ...BODIES, [feedName]: { status: 500 } });
    const body = await getBody();
    expect(body).toMatchObject({ [field]: [], stale: true, feeds: { [field]: { state: 'failed' } } });
    for (const other of otherFields) expect(body[other]).toHaveLength(2);
  });

  test('with no key, it is reported as off and never called', async () => {
    const bodies = { ...BODIES };
    delete bodies[feedName];
    const { getBody, feeds } = await startIncidentServer(bodies);
    expect(await getBody()).toMatchObject({ stale: false, feeds: { [field]: { state: 'off' } } });
    expect(feeds.requestsTo(feedName)).toEqual([]);
  });
});

test('a feed that recovers is fresh again', async () => {
  const { getBody, feeds } = await startIncidentServer({ ...BODIES, RAIL_INCIDENTS: { status: 500 } });
  await getBody();
  feeds.bodies.RAIL_INCIDENTS = BODIES.RAIL_INCIDENTS;
  await expect.poll(() => getBody(), { timeout: 10_000 }).toMatchObject({ stale: false, incidents: [{}, {}] });
});

test('a recent list is served as fresh while a slow download is pending', async () => {
  const { getBody, feeds, clock } = await startIncidentServer({ ...BODIES });
  const before = await getBody();
  feeds.bodies.RAIL_INCIDENTS = NO_RESPONSE;
  clock.advance(4 * MINUTE_MS);
  expect(await getBody()).toEqual(before);
});

test('an old list is served as stale when the download times out', async () => {
  const { getBody, feeds, clock } = await startIncidentServer({ ...BODIES });
  await getBody();
  feeds.bodies.RAIL_INCIDENTS = NO_RESPONSE;
  clock.advance(10 * MINUTE_MS);
  expect(await getBody()).toMatchObject({ stale: true, incidents: [{}, {}] });
});

test('with every feed failing for over two hours, the response is 503', async () => {
  const { server, feeds, clock } = await startIncidentServer({ ...BODIES });
  await server.get('/incidents');
  feeds.close();
  clock.advance(3 * HOUR_MS);
  expect(await server.get('/incidents')).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
});
