import { checkFeeds } from '@train-times/server/feed-check/check-feeds';
import { checkScheduleDirectory, checkTimetableDirectory } from '@train-times/server/feed-check/file-checks';
import { readSettings } from '@train-times/server/settings';
import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase } from '../../dev/databases.ts';
import { startFeeds } from '../../dev/feeds/feeds.ts';
import { snapshotPart } from '../../dev/feeds/push-port/messages.ts';
import { loadDemoRailway } from '../../dev/railway/railway.ts';
import { startLoopbackFeed } from '../support/loopback-feed.ts';
import { REFERENCE, schedule, timetable, TO_YORK } from '../support/push-port/constructed.ts';
import { buildExtract } from '../support/schedule-importer.ts';
import { startServer, stoppedClock } from '../support/server.ts';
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
      RAIL_DEPARTURES: expect.stringMatching(/^ok: [1-9]\d* departures from GTW$/),
      RAIL_SERVICE: expect.stringMatching(/^ok: \d+ calling points/),
      RAIL_SOAP: expect.stringMatching(/^ok: [1-9]\d* departures from GTW, \d+ calling points/),
      RAIL_INCIDENTS: expect.stringMatching(/^ok: [1-9]\d* incidents/),
      RAIL_STATUS: expect.stringMatching(/^ok: [1-9]\d* operators/),
      TFL: expect.stringMatching(/^ok: 11 lines, [1-9]\d* station notices, [1-9]\d* arrivals/),
      PUSH_PORT: 'off: not configured',
      PUSH_PORT_GROUP: 'off: not configured',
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

  /** Returns the requests that the server sends to a feed while `useServer` runs, and those that the check sends. */
  async function recordRequests(name, useServer) {
    const proxy = await startLoopbackFeed(async ({ url, headers }) => {
      const response = await fetch(feeds.env[`${name}_URL`] + url.pathname + url.search, { headers });
      return { status: response.status, body: await response.text() };
    });
    onTestFinished(proxy.close);
    const takeRequests = () => proxy.requests.splice(0).map(({ url, headers }) => ({ url: url.href, headers }));
    const env = { [`${name}_URL`]: proxy.url };
    const server = await startServer({ clock, env: { ...feeds.env, ...env } });
    await useServer(server).finally(server.close);
    const serverRequests = takeRequests();
    await runChecks(env);
    return { serverRequests, checkRequests: takeRequests() };
  }

  test("sends TfL the server's four requests", async () => {
    const { serverRequests, checkRequests } = await recordRequests('TFL', async (server) => {
      await server.get('/incidents');
      const { departures } = (await server.get('/departures?station=940GZZLUKSX')).body;
      const { serviceId } = departures.find(({ underground }) => underground.lineId === 'northern');
      await server.get(`/service/${serviceId}`);
    });
    expect(checkRequests).toHaveLength(4);
    expect(new Set(checkRequests)).toEqual(new Set(serverRequests));
  });

  test("sends the live boards the server's request for a first page", async () => {
    const { serverRequests, checkRequests } = await recordRequests('RAIL_DEPARTURES', (server) =>
      server.get('/departures?station=GTW'),
    );
    expect(checkRequests).toContainEqual(serverRequests[0]);
  });

  describe('RAIL_SNAPSHOT', () => {
    /** Large enough that the download is still in progress when the check stops reading. */
    const SNAPSHOT = snapshotPart([`<a>${randomBytes(1e6).toString('hex')}</a>`], Date.parse('2027-01-12T07:00Z'));

    async function checkSnapshot(fileResponse, key = 'right-key') {
      const host = await startLoopbackFeed(({ url, headers, body }) => {
        if (url.pathname === '/07') return fileResponse;
        if (headers['x-apikey'] !== 'right-key') return { status: 401 };
        return JSON.stringify({ link: `${host.url}/${JSON.parse(body).hour}?signature=secret` });
      });
      onTestFinished(host.close);
      return (await runChecks({ RAIL_SNAPSHOT_URL: host.url, RAIL_SNAPSHOT_KEY: key })).RAIL_SNAPSHOT;
    }

    test("reports when the previous hour's snapshot was taken", async () => {
      expect(await checkSnapshot(gzipSync(SNAPSHOT))).toBe('ok: a snapshot taken at 2027-01-12T07:00:00.000Z');
    });

    test('names RAIL_SNAPSHOT_KEY when it is rejected', async () => {
      expect(await checkSnapshot(SNAPSHOT, 'wrong-key')).toMatch(/^FAILED: .*check RAIL_SNAPSHOT_KEY/);
    });

    test.each([
      ['is refused', { status: 403 }, "the snapshot's host answered HTTP 403"],
      ['is not a snapshot', '<html>Blocked</html>', 'the snapshot could not be downloaded and parsed'],
    ])('names the host, and not the signed URL, when the download %s', async (_, fileResponse, expectedReason) => {
      const expected = new RegExp(`^FAILED: ${expectedReason}: check access to 127.0.0.1:\\d+$`);
      expect(await checkSnapshot(fileResponse)).toMatch(expected);
    });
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
