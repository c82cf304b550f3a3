import { HOUR_MS, MINUTE_MS } from '@train-times/core/time/instant';
import { expect, test, vi } from 'vitest';
import { stoppedClock } from '../test/support/server.ts';
import { openDemo, testDatabaseUrl } from './demo.fixtures.ts';
import { startDemo } from './demo.ts';

vi.setConfig({ testTimeout: 180_000 });

const BOARDS = 'ECR LBG CLJ WAT HRH BOG LWS MAN GLC KYL ECR&to=ARU ECR&to=EBN BOG&to=VIC'.split(' ');

/**
 * What every source knows of a row. The live boards say "On time" where the stream has no forecast yet. The stream knows
 * more of portions, of past platforms, and of the last minute of a delay that is being made up.
 */
const sharedRow = (row) => ({
  ...row,
  expectedAt: null,
  lateMinutes: row.lateMinutes ?? 0,
  formerPlatform: null,
  reason: row.expected === 'On time' && !row.bookedDestinationName ? null : row.reason,
  journey: row.journey && { ...row.journey, portion: { ...row.journey.portion, end: null } },
});

const shared = ({ departures, messages }) => ({
  messages,
  rows: departures.map(sharedRow).sort((a, b) => a.serviceId.localeCompare(b.serviceId)),
});

async function expectSameBoards(demo, other) {
  for (const query of BOARDS) {
    const board = await demo.board(query);
    expect(board.departures.length, query).toBeGreaterThan(0);
    expect(shared(board), query).toEqual(shared(await other.board(query)));
  }
}

async function expectStreamToAgree(stream, liveBoards) {
  await stream.whenStreaming();
  await expectSameBoards(stream, liveBoards);
  expect(stream.feeds.callsTo('RAIL_DEPARTURES')).toBe(0);
  expect((await stream.get('/health')).feeds.PUSH_PORT.ingest.unreadable).toBe(0);
}

test('JSON and SOAP give the same boards', async () => {
  const clock = stoppedClock('2027-01-12T08:25:20Z');
  const soap = await openDemo({ clock, stream: false, env: { RAIL_DEPARTURES_KEY: '', RAIL_SERVICE_KEY: '' } });
  await expectSameBoards(soap, await openDemo({ clock, stream: false }));
  expect(soap.feeds.callsTo('RAIL_SOAP')).toBeGreaterThan(BOARDS.length);
});

test('the stream agrees with the live boards over midnight, after lost messages, and on the next timetable', async () => {
  const clock = stoppedClock('2027-07-13T23:48:20+01:00');
  const [stream, liveBoards] = [await openDemo({ clock }), await openDemo({ clock, stream: false })];
  await expectStreamToAgree(stream, liveBoards);

  stream.pushPort.loseNextNews();
  clock.advance(37 * MINUTE_MS);
  await stream.whenStreaming();
  // The server gives missing messages a moment to turn up.
  clock.advance(5000);
  await expectStreamToAgree(stream, liveBoards);

  clock.advance(2 * HOUR_MS);
  await expectStreamToAgree(stream, liveBoards);
});

test('the stream agrees with the live boards after a restart on the same database', async () => {
  const clock = stoppedClock('2027-01-12T08:25:20Z');
  const databaseUrl = await testDatabaseUrl();
  const earlier = await startDemo({ clock, databaseUrl });
  await earlier.whenStreaming().finally(earlier.close);

  clock.advance(100 * MINUTE_MS);
  await expectStreamToAgree(await openDemo({ clock, databaseUrl }), await openDemo({ clock, stream: false }));
});

test.each([
  ['forward', '2027-03-28T00:40:20Z'],
  ['back', '2027-10-31T00:40:20Z'],
])('the stream agrees with the live boards as the clocks go %s', async (_, at) => {
  const clock = stoppedClock(at);
  await expectStreamToAgree(await openDemo({ clock }), await openDemo({ clock, stream: false }));
});
