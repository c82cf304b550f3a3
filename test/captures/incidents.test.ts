import { incidentDetail, incidentsAnswer } from '@train-times/core/api/incidents';
import { MINUTE_MS } from '@train-times/core/time/instant';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { startIncidentServer } from '../support/incident-server.ts';
import { capturePath } from './folder.ts';

const readCapture = (file) => readFileSync(capturePath('incidents', file), 'utf8');
const getSortedIds = (incidents) => incidents.map(({ id }) => id).sort();

describe('the list of 624 incidents', () => {
  const CAPTURED_AT = '2025-11-29T12:30:00Z';
  const xml = readCapture('incidents-2025-11-29-624-items.xml');
  const startReplay = () => startIncidentServer({ RAIL_INCIDENTS: xml }, CAPTURED_AT);

  // Extracted with regular expressions, so that the expected values do not depend on the server's parser.
  const items = xml.match(/<PtIncident>.*?<\/PtIncident>/gs).map((item) => ({
    id: /<IncidentNumber>(\w+)/.exec(item)[1],
    hasStarted: Date.parse(/StartTime[^>]*>([^<]+)/.exec(item)[1]) <= Date.parse(CAPTURED_AT),
    isWithdrawn: /<ClearedIncident>true|<Summary>(<!\[CDATA\[)?CANCELLED:/.test(item),
  }));
  const activeItems = items.filter(({ isWithdrawn }) => !isWithdrawn);

  test('all but the 11 cleared and 3 called off are listed', async () => {
    const { getBody } = await startReplay();
    const { incidents } = incidentsAnswer.parse(await getBody());
    expect(incidents).toHaveLength(624 - 11 - 3);
    expect(getSortedIds(incidents)).toEqual(getSortedIds(activeItems));
  });

  test('those that have started are current, led by the major disruption', async () => {
    const { getBody } = await startReplay();
    const { incidents } = await getBody('/incidents/current');
    expect(getSortedIds(incidents)).toEqual(getSortedIds(activeItems.filter(({ hasStarted }) => hasStarted)));
    expect(incidents[0].title).toContain('major disruption between Gerrards Cross and London Marylebone');
  });

  test('each has a detail with no markup and only http(s) links', async () => {
    const { getBody } = await startReplay();
    for (const { id, isWithdrawn } of items) {
      const detail = incidentDetail.parse(await getBody(`/incidents/${id}`));
      const spans = detail.description.flatMap((block) => block.spans);
      const texts = [detail.title, detail.summary, ...detail.routes, ...spans.map(({ text }) => text)];
      expect(detail.withdrawn !== null, id).toBe(isWithdrawn);
      expect(texts.join(' '), id).not.toMatch(/<\/?\w+[^>]*>|&#?\w+;/);
      for (const url of [detail.pageUrl, ...spans.flatMap((span) => span.url ?? [])]) expect(url).toMatch(/^https?:/);
    }
  });

  test('an incident affects the stations on its section of line, but not those on alternative routes', async () => {
    const { getBody } = await startReplay();
    const [{ stationIds }] = (await getBody('/incidents/current')).incidents;
    expect(stationIds).toEqual(expect.arrayContaining(['GER', 'DNM', 'WCX', 'MYB']));
    expect(stationIds.filter((id) => ['EUS', 'MKC', 'PAD', 'RDG'].includes(id))).toEqual([]);
  });

  test('only the five network-wide notices match no station', async () => {
    const { getBody } = await startReplay();
    const unmatched = (await getBody()).incidents.filter(({ stationIds }) => stationIds.length === 0);
    expect(unmatched).toHaveLength(5);
    for (const { title } of unmatched) expect(title).toMatch(/^Poor weather|^Industrial action|25 (and .*)?December$/);
  });

  test('a download truncated between two incidents keeps the last list', async () => {
    const { getBody, feeds, clock } = await startReplay();
    await getBody();
    feeds.bodies.RAIL_INCIDENTS = xml.slice(0, xml.indexOf('<PtIncident>', xml.length / 2));
    clock.advance(10 * MINUTE_MS);
    const { incidents, stale } = await getBody();
    expect([incidents.length, stale]).toEqual([activeItems.length, true]);
  });
});

test('the service indicator has 31 operators, and a "Custom" status is replaced by its description', async () => {
  const RAIL_STATUS = readCapture('nsi-all-operators.xml');
  const { getBody } = await startIncidentServer({ RAIL_STATUS }, '2023-02-08T12:00:00Z');
  const { operators } = incidentsAnswer.parse(await getBody());
  const disrupted = operators.filter(({ impact }) => impact !== 'none');
  expect(operators).toHaveLength(31);
  expect(getSortedIds(disrupted)).toEqual(['CC', 'GR', 'LD', 'SE', 'SW', 'TP', 'XC']);
  expect(disrupted[0]).toMatchObject({ name: 'c2c', status: 'Disruption at Barking' });
});

// The server does not subscribe to the message queue, but these items have the same schema as those of the list.
test.each([
  [
    'push-2019-08-with-map-link.xml',
    '2019-08-04T11:05:00Z',
    { start: '2019-08-02T22:34:00.000Z', mapUrl: expect.stringMatching(/Fitzwilliam%20030819\.pdf$/) },
  ],
  ['push-2023-02-open.xml', '2023-02-06T10:30:00Z', { planned: true, end: null, mapUrl: null }],
  ['push-2023-09-one-line.xml', '2023-09-07T09:20:00Z', { planned: true, end: '2023-12-07T23:59:00.000Z' }],
])('%s parses as an item of a list', async (file, capturedAt, expected) => {
  const RAIL_INCIDENTS = `<Incidents>${readCapture(file).replace(/<\?xml.*?\?>/, '')}</Incidents>`;
  const { getBody } = await startIncidentServer({ RAIL_INCIDENTS }, capturedAt);
  expect((await getBody()).incidents).toMatchObject([expected]);
});
