import { incident as incidentSchema } from '@train-times/core/api/incidents';
import { stationTable } from '@train-times/data/stations';
import { parseIncidents } from '@train-times/server/feeds/knowledgebase/incidents';
import { AffectedStations } from '@train-times/server/incidents/affected-stations';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createIncidentsXml } from '../../support/knowledgebase-xml.ts';

const CONTEXT = { now: Date.parse('2027-01-12T10:00:00Z'), affected: new AffectedStations(stationTable.stations) };

const parseItems = (...items) => parseIncidents(createIncidentsXml(...items), CONTEXT);
const parseIncident = async (item) => (await parseItems(item))[0].incident;

test('of several periods, the next one is used', async () => {
  const ValidityPeriod = ['24', '03', '17'].map((day) => ({
    StartTime: `2027-01-${day}T06:00:00Z`,
    EndTime: `2027-01-${day}T18:00:00Z`,
  }));
  expect(await parseIncident({ ValidityPeriod })).toMatchObject({
    start: '2027-01-17T06:00:00.000Z',
    end: '2027-01-17T18:00:00.000Z',
  });
});

test('planned work whose end has no time of day lasts through that British day', async () => {
  const ValidityPeriod = { StartTime: '2027-07-03T00:00:00+01:00', EndTime: '2027-07-04T00:00:00+01:00' };
  expect((await parseIncident({ Planned: true, ValidityPeriod })).end).toBe('2027-07-04T22:59:00.000Z');
});

test.each([
  [{ IncidentPriority: 2 }, 'minor'],
  [{ IncidentPriority: 0 }, 'severe'],
  [{ IncidentPriority: 2, Summary: 'Major disruption at Lewes' }, 'severe'],
  [{ Planned: true }, 'notice'],
])('%j has the impact %s', async (item, expected) => {
  expect((await parseIncident(item)).impact).toBe(expected);
});

test('the map link is identified by its label, in any position', async () => {
  const InfoLink = [
    { Uri: 'https://example.com/map.pdf', Label: 'Additional Maps' },
    { Uri: 'https://example.com/page', Label: 'Incident detail page' },
  ];
  expect(await parseIncident({ InfoLinks: { InfoLink } })).toMatchObject({
    pageUrl: 'https://example.com/page',
    mapUrl: 'https://example.com/map.pdf',
  });
});

test.each(['javascript:alert(1)', 'tel:03457484950', '/relative', ''])('the link "%s" is dropped', async (Uri) => {
  expect((await parseIncident({ InfoLinks: { InfoLink: { Uri } } })).pageUrl).toBeNull();
});

test('the summary is the first paragraph that is not a heading', async () => {
  const Description = '<h3>Update</h3><p><strong>Advice:</strong></p><p>Lines&nbsp;are <em>closed</em>.</p>';
  expect((await parseIncident({ Description })).summary).toBe('Lines are closed.');
});

test('a long summary is truncated at a word boundary', async () => {
  const { summary } = await parseIncident({ Description: 'Trains are delayed. '.repeat(30) });
  expect(summary).toMatch(/^.{200,240}(Trains|are|delayed)…$/);
});

test('routes are split at paragraphs and blank lines', async () => {
  const { routes } = await parseIncident({ Affects: { RoutesAffected: '<p>To Hove\n\nTo Ore</p><p>To Rye</p>' } });
  expect(routes).toEqual(['To Hove', 'To Ore', 'To Rye']);
});

test.each([{ IncidentNumber: '../1' }, { Summary: '' }, { ValidityPeriod: { StartTime: 'soon' } }])(
  'an item with %j is omitted, and the others are kept',
  async (invalidItem) => {
    expect(await parseItems(invalidItem, {})).toMatchObject([{ incident: { id: 'ID1' } }]);
  },
);

test('a repeated incident number is listed once', async () => {
  expect(await parseItems({ IncidentNumber: '007' }, { IncidentNumber: '007' })).toMatchObject([
    { incident: { id: '007' } },
  ]);
});

test('a list with only invalid items is rejected', async () => {
  await expect(parseItems({ Summary: '' })).rejects.toThrow();
});

test('a document truncated at any offset is rejected', async () => {
  const xml = createIncidentsXml({}, {});
  for (let length = 0; length < xml.length; length++) {
    await expect(parseIncidents(xml.slice(0, length), CONTEXT)).rejects.toThrow();
  }
});

test('arbitrary markup in the description and routes gives a valid incident', async () => {
  const fragment = fc.oneof(fc.constantFrom('<p>', '</p>', '<li>', '<a href="', '">', '&#', 'at Ely'), fc.string());
  await fc.assert(
    fc.asyncProperty(fc.array(fragment), async (fragments) => {
      const html = fragments.join('');
      const incident = await parseIncident({ Description: html, Affects: { RoutesAffected: html } });
      expect(incidentSchema.parse(incident)).toEqual(incident);
    }),
  );
});
