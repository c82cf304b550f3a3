import { incidentDetail, incidentsAnswer } from '@train-times/core/api/incidents';
import { MINUTE_MS } from '@train-times/core/time/instant';
import { expect, test } from 'vitest';
import { startIncidentServer } from '../../support/incident-server.ts';
import { createIncidentsXml, createIndicatorXml } from '../../support/knowledgebase-xml.ts';

const RAIL_INCIDENTS = createIncidentsXml(
  { IncidentNumber: 'UPCOMING', Planned: true, ValidityPeriod: { StartTime: '2027-01-12T10:01:00Z' } },
  { IncidentNumber: 'CURRENT', ChangeHistory: { ChangedBy: 'An Editor', LastChangedDate: '2027-01-12T09:30:00Z' } },
  { IncidentNumber: 'CLEARED', ClearedIncident: true },
  { IncidentNumber: 'CANCELLED', Planned: true, Summary: 'CANCELLED: No trains at Lewes' },
  { IncidentNumber: 'ENDED', ValidityPeriod: { StartTime: '2027-01-12T06:00:00Z', EndTime: '2027-01-12T07:00:00Z' } },
);

const getIds = ({ incidents }) => incidents.map(({ id }) => id);

test.each([
  ['/incidents', ['CURRENT', 'UPCOMING']],
  ['/incidents/current', ['CURRENT']],
  ['/incidents/upcoming', ['UPCOMING']],
])('%s lists %j, and nothing cleared, called off or ended', async (path, expected) => {
  const { getBody } = await startIncidentServer({ RAIL_INCIDENTS });
  expect(getIds(await getBody(path))).toEqual(expected);
});

test('upcoming work becomes current at its start time, without a new download', async () => {
  const { getBody, clock, feeds } = await startIncidentServer({ RAIL_INCIDENTS });
  await getBody('/incidents/current');
  clock.advance(MINUTE_MS);
  expect(getIds(await getBody('/incidents/current'))).toEqual(['CURRENT', 'UPCOMING']);
  expect(feeds.requestsTo('RAIL_INCIDENTS')).toHaveLength(1);
});

test('an incident that disappears from the feed is removed', async () => {
  const { getBody, server, clock, feeds } = await startIncidentServer({ RAIL_INCIDENTS });
  await getBody();
  feeds.bodies.RAIL_INCIDENTS = createIncidentsXml({ IncidentNumber: 'NEW' });
  clock.advance(10 * MINUTE_MS);
  expect(getIds(await getBody())).toEqual(['NEW']);
  expect(await server.get('/incidents/CURRENT')).toMatchObject({
    status: 404,
    body: { error: { code: 'unknown_incident' } },
  });
});

test("the detail has structured text and the update time, but not the editor's name", async () => {
  const { getBody } = await startIncidentServer({ RAIL_INCIDENTS });
  const body = await getBody('/incidents/CURRENT');
  expect(incidentDetail.parse(body)).toMatchObject({
    description: [{ kind: 'paragraph', spans: [{ text: 'A signal has failed.' }] }],
    updatedAt: '2027-01-12T09:30:00.000Z',
    stationIds: ['LWS'],
  });
  expect(JSON.stringify(body)).not.toContain('An Editor');
});

test.each([
  ['CLEARED', 'cleared'],
  ['CANCELLED', 'calledOff'],
])('the detail of %s says that it is %s', async (id, expected) => {
  const { getBody } = await startIncidentServer({ RAIL_INCIDENTS });
  expect((await getBody(`/incidents/${id}`)).withdrawn).toBe(expected);
});

test('an operator links only to incidents that are listed', async () => {
  const ServiceGroup = ['CURRENT', 'CLEARED', 'UNKNOWN'].map((CurrentDisruption) => ({ CurrentDisruption }));
  const RAIL_STATUS = createIndicatorXml({ Status: 'Custom', ServiceGroup });
  const { getBody } = await startIncidentServer({ RAIL_INCIDENTS, RAIL_STATUS });
  expect(incidentsAnswer.parse(await getBody()).operators).toMatchObject([{ incidentIds: ['CURRENT'] }]);
});

test('concurrent callers of every endpoint share one download, which carries the key', async () => {
  const { getBody, feeds } = await startIncidentServer({ RAIL_INCIDENTS });
  await Promise.all(['', '/current', '/upcoming', '/CURRENT', '/UNKNOWN'].map((path) => getBody(`/incidents${path}`)));
  expect(feeds.requestsTo('RAIL_INCIDENTS')).toMatchObject([{ headers: { 'x-apikey': 'key-for-RAIL_INCIDENTS' } }]);
});
