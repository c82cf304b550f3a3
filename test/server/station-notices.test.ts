import { expect, test } from 'vitest';
import { arrival, startUnderground, stop } from '../support/underground-server.ts';

const createNotice = (description, overrides) => ({ stationAtcoCode: stop('OXC'), description, ...overrides });
const getTexts = ({ messages }) => messages.map(([block]) => block.spans[0].text);

function startWithNotices(response) {
  return startUnderground([arrival('victoria', 'OXC', 'BXN')], undefined, response);
}

test('a board has the active notices of its own station, once each', async () => {
  const notices = [
    createNotice('No lift', { toDate: '0001-01-01T00:00:00Z' }),
    createNotice('No lift'),
    createNotice('Other station', { stationAtcoCode: stop('GPK') }),
    createNotice('Ended', { toDate: '2027-01-12T11:00:00Z' }),
    createNotice('Not started', { fromDate: '2027-01-12T13:00:00Z' }),
    null,
  ];
  const { board } = await startWithNotices(JSON.stringify(notices));
  expect(getTexts(await board(stop('OXC')))).toEqual(['No lift']);
});

test('notices are sorted closures first, then newest first', async () => {
  const notices = [
    createNotice('Older', { fromDate: '2027-01-10T00:00:00Z' }),
    createNotice('Newer', { fromDate: '2027-01-11T00:00:00Z' }),
    createNotice('Closed', { fromDate: '2027-01-01T00:00:00Z', type: 'Closure' }),
  ];
  const { board } = await startWithNotices(JSON.stringify(notices));
  expect(getTexts(await board(stop('OXC')))).toEqual(['Closed', 'Newer', 'Older']);
});

test.each([
  ['fails', { status: 500 }],
  ['hangs', new Promise(() => {})],
])('a board stays fresh when the download of notices %s', async (_, response) => {
  const { board } = await startWithNotices(response);
  expect(await board(stop('OXC'))).toMatchObject({ stale: false, departures: [{}], messages: [] });
});

test('a failed download is not retried for the next board', async () => {
  const { board, feed } = await startWithNotices({ status: 500 });
  await board(stop('OXC'));
  await board(stop('GPK'));
  expect(feed.requests.filter(({ url }) => url.pathname.endsWith('/Disruption'))).toHaveLength(1);
});
