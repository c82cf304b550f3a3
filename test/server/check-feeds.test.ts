import { checkFeeds } from '@train-times/server/feed-check/check-feeds';
import { checkScheduleDirectory, checkTimetableDirectory } from '@train-times/server/feed-check/file-checks';
import { readSettings } from '@train-times/server/settings';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { createThrowawayDatabase } from '../../dev/databases.ts';
import { startFeeds } from '../../dev/feeds/feeds.ts';
import { loadDemoRailway } from '../../dev/railway/railway.ts';
import { REFERENCE, schedule, timetable, TO_YORK } from '../support/push-port/constructed.ts';
import { buildExtract } from '../support/schedule-importer.ts';
import { stoppedClock } from '../support/server.ts';
import { createTempDirectory } from '../support/temp-directory.ts';

const clock = stoppedClock('2027-01-12T08:00Z');

describe('HTTP feeds', () => {
  let feeds;
  let database;

  beforeAll(async () => {
    feeds = await startFeeds(loadDemoRailway(), clock);
    database = await createThrowawayDatabase();
    return () => Promise.all([feeds.close(), database.drop()]);
  });
  afterEach(() => feeds.faults.clear());

  async function runChecks(env = {}, serverClock = clock) {
    const results = await checkFeeds(readSettings({ ...feeds.env, DATABASE_URL: database.url, ...env }), serverClock);
    return Object.fromEntries(results.map(({ name, state, detail }) => [name, `${state}: ${detail}`]));
  }

  test('reports what each working feed returned', async () => {
    expect(await runChecks()).toMatchObject({
      DATABASE_URL: expect.stringMatching(/^ok: PostgreSQL \d+/),
      RAIL_DEPARTURES: 'ok: 5 departures from GTW',
      RAIL_SERVICE: expect.stringMatching(/^ok: \d+ calling points/),
      RAIL_SOAP: 'ok: 5 departures from GTW',
      RAIL_INCIDENTS: expect.stringMatching(/^ok: [1-9]\d* incidents/),
      RAIL_STATUS: expect.stringMatching(/^ok: [1-9]\d* operators/),
      TFL: 'ok: 11 lines',
      PUSH_PORT: 'off: not configured',
    });
  });

  test.each(['RAIL_DEPARTURES', 'RAIL_SERVICE', 'RAIL_SOAP', 'RAIL_INCIDENTS', 'RAIL_STATUS', 'TFL'])(
    'names %s_KEY when it is rejected, without printing it',
    async (name) => {
      const results = await runChecks({ [`${name}_KEY`]: 'wrong-secret' });
      expect(results[name]).toMatch(new RegExp(`^FAILED: .*check ${name}_KEY`));
      expect(JSON.stringify(results)).not.toContain('wrong-secret');
    },
  );

  test('names the URL setting when the response cannot be parsed', async () => {
    feeds.faults.set('RAIL_STATUS', 'nonsense');
    expect((await runChecks()).RAIL_STATUS).toMatch(/^FAILED: .*check RAIL_STATUS_URL/);
  });

  test('detects a wrong system clock', async () => {
    const results = await runChecks({}, stoppedClock('2027-01-12T09:00Z'));
    expect(results.RAIL_DEPARTURES).toMatch(/^FAILED: .*system clock by 60 minutes/);
  });
});

describe('the timetable directory', () => {
  const TIMETABLE = timetable('20270112020500', [schedule('1', TO_YORK)]);
  const FILES = { '20270112020500_ref_v4.xml': REFERENCE, '20270112020500_v8.xml': TIMETABLE };

  test("passes with today's two files", async () => {
    const directory = await createTempDirectory(FILES);
    expect(await checkTimetableDirectory(directory, clock)).toContain('20270112020500_v8.xml');
  });

  test('fails without a reference file', async () => {
    const directory = await createTempDirectory({ '20270112020500_v8.xml': TIMETABLE });
    await expect(checkTimetableDirectory(directory, clock)).rejects.toThrow('expected both');
  });

  test('fails with a truncated file', async () => {
    const directory = await createTempDirectory({ ...FILES, '20270112020500_v8.xml': TIMETABLE.slice(0, -30) });
    await expect(checkTimetableDirectory(directory, clock)).rejects.toThrow('_v8.xml cannot be parsed');
  });

  test('fails when deliveries have stopped', async () => {
    const directory = await createTempDirectory(FILES);
    const twoDaysLater = stoppedClock('2027-01-14T08:00Z');
    await expect(checkTimetableDirectory(directory, twoDaysLater)).rejects.toThrow('over 28 hours ago');
  });
});

describe('the SCHEDULE directory', () => {
  test('reports the newest extract', async () => {
    const directory = await createTempDirectory({ a: buildExtract('full', 7, []), b: buildExtract('update', 8, []) });
    expect(await checkScheduleDirectory(directory, clock)).toBe('b (update, sequence 8)');
  });

  test('fails with only a CIF file', async () => {
    const directory = await createTempDirectory({ 'toc-full.CIF': 'HDTPS.UDFROC1.PD270112\n' });
    await expect(checkScheduleDirectory(directory, clock)).rejects.toThrow('JSON form');
  });
});
