import { incidentsAnswer } from '@train-times/core/api/incidents';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { startIncidentServer } from '../support/incident-server.ts';
import { startUnderground, stop } from '../support/underground-server.ts';
import { capturePath } from './folder.ts';

const CAPTURE_TIMES = {
  'line-piccadilly-detail-true.json': '2025-11-13T07:50:00Z',
  'mode-tube-ordinary-day.json': '2024-07-15T15:40:00Z',
  'mode-tube-strike-day.json': '2026-04-22T11:20:00Z',
  'modes-tube-dlr-overground-elizabeth-strike-day.json': '2026-04-22T11:20:00Z',
};

const readCapture = (file) => readFileSync(capturePath('tfl', 'status', file), 'utf8');

async function replayStatus(file) {
  const { getBody } = await startIncidentServer({ TFL: readCapture(file) }, CAPTURE_TIMES[file]);
  return incidentsAnswer.parse(await getBody('/incidents/current'));
}

test.each(Object.keys(CAPTURE_TIMES))('%s: every status of every Underground line is listed', async (file) => {
  const expected = JSON.parse(readCapture(file))
    .filter(({ modeName }) => modeName === 'tube')
    .flatMap(({ id, lineStatuses }) => lineStatuses.map((status) => `${id} ${status.statusSeverityDescription}`));
  const { lines } = await replayStatus(file);
  const actual = lines.flatMap(({ id, statuses }) => statuses.map(({ severity }) => `${id} ${severity}`));
  expect(actual.sort()).toEqual(expected.sort());
});

test('on an ordinary day, the part suspension ranks above the minor delays', async () => {
  const { incidents } = await replayStatus('mode-tube-ordinary-day.json');
  expect(incidents).toMatchObject([
    { title: 'Piccadilly line: part suspended', impact: 'severe', start: '2024-07-15T06:59:31.000Z' },
    { title: 'Central line: minor delays', impact: 'minor', start: '2024-07-15T07:42:48.000Z' },
  ]);
});

test('on a strike day, each line is one incident, even if it has two statuses', async () => {
  const { incidents, lines } = await replayStatus('mode-tube-strike-day.json');
  expect(lines.filter(({ statuses }) => statuses.length === 2)).toHaveLength(4);
  expect(incidents).toHaveLength(11);
});

test('a detailed status affects only the suspended stops', async () => {
  const { incidents } = await replayStatus('line-piccadilly-detail-true.json');
  expect(incidents[0].stationIds.sort()).toEqual(['ASG', 'CKS', 'OAK', 'SGT'].map(stop));
});

test("station-disruptions.json: each notice is on its own station's board", async () => {
  const json = readCapture('station-disruptions.json');
  const { board } = await startUnderground([], '2025-11-13T22:30:00Z', json);
  for (const [stopId, notices] of Map.groupBy(JSON.parse(json), ({ stationAtcoCode }) => stationAtcoCode)) {
    const texts = (await board(stopId)).messages.map(([block]) => block.spans[0].text);
    expect(texts.sort()).toEqual(notices.map(({ description }) => description.trim()).sort());
  }
});
