import { departuresAnswer } from '@train-times/core/api/departures';
import { serviceDetail } from '@train-times/core/api/service';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startLoopbackFeed } from '../support/loopback-feed.ts';
import { startServer, stoppedClock } from '../support/server.ts';
import {
  boardListing,
  callsOf,
  capturesOf,
  captureText,
  expectedRow,
  messagesOf,
  readCapture,
  servicesOf,
} from './live-boards.fixtures.ts';

const BOARDS = capturesOf(/^(GetDepBoardWithDetails|GetDepartureBoard)-/);
const DETAILS = capturesOf(/^GetServiceDetails-/);
const london = new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/London', timeStyle: 'short' });

/** The real server on a feed of the capture's form. */
async function serve(name, at, answer) {
  const feed = await startLoopbackFeed(answer);
  const feeds = name.startsWith('json') ? ['RAIL_DEPARTURES', 'RAIL_SERVICE'] : ['RAIL_SOAP'];
  const env = Object.assign({}, ...feeds.map((each) => ({ [`${each}_KEY`]: 'key', [`${each}_URL`]: feed.url })));
  const server = await startServer({ clock: stoppedClock(at), env });
  onTestFinished(async () => {
    feed.close();
    await server.close();
  });
  return server;
}

/** The feed gives the capture whatever board it is asked for, and has no service details. */
async function serveBoard(part) {
  const name = BOARDS.find((each) => each.includes(part));
  const capture = readCapture(name);
  const server = await serve(name, capture.generatedAt, (request) =>
    asksForDetails(request) ? { status: 404 } : captureText(name),
  );
  const board = async (to = '') =>
    departuresAnswer.parse((await server.get(`/departures?station=${capture.crs}&to=${to}`)).body);
  return { capture, server, board };
}

const asksForDetails = ({ url, body }) => `${url}${body}`.includes('GetServiceDetails');
const detailOf = async (server, { serviceId }) => serviceDetail.parse((await server.get(`/service/${serviceId}`)).body);

test('the captures are all here', () => {
  expect(BOARDS.length).toBeGreaterThanOrEqual(15);
  expect(DETAILS.length).toBeGreaterThanOrEqual(4);
});

test.each(BOARDS)('%s gives its rows and messages', async (name) => {
  const { capture, board } = await serveBoard(name);
  const { departures, messages, stale } = await board();

  expect(stale).toBe(false);
  expect(departures).toMatchObject(servicesOf(capture).map(expectedRow));
  expect(new Set(departures.map(({ serviceId }) => serviceId)).size).toBe(departures.length);
  for (const { scheduled, scheduledAt } of departures) {
    expect(london.format(Date.parse(scheduledAt))).toBe(scheduled);
    expect(Math.abs(Date.parse(scheduledAt) - Date.parse(capture.generatedAt))).toBeLessThan(3 * 3_600_000);
  }
  const letters = (blocks) => blocks.flatMap(({ spans }) => spans.map(({ text }) => text.replaceAll(' ', ''))).join('');
  expect(messages.map(letters)).toEqual(messagesOf(capture));
});

test.each(BOARDS.filter((name) => /WithDetails(?!.*empty)/.test(name)))(
  '%s filters by every call, and opens every service',
  async (name) => {
    const { capture, server, board } = await serveBoard(name);
    const services = servicesOf(capture);
    const codesOf = (service) => callsOf(service.subsequentCallingPoints).map(({ crs }) => crs);

    for (const to of new Set(services.flatMap(codesOf))) {
      const calling = services.filter((service) => codesOf(service).includes(to));
      expect((await board(to)).departures, to).toMatchObject(calling.map(expectedRow));
    }
    for (const [row, departure] of (await board()).departures.entries()) {
      const { callingPoints, portions } = await detailOf(server, departure);
      const shown = [...callingPoints, ...portions.flatMap((portion) => portion.callingPoints)];
      const calls = [{ crs: capture.crs, st: services[row].std }, ...callsOf(services[row].subsequentCallingPoints)];
      expect(shown).toMatchObject(calls.map(({ crs, st }) => ({ locationId: crs, scheduled: st })));
    }
  },
);

describe('journeys', () => {
  test('arrive on the next day, and name the portion of a dividing train', async () => {
    const { board } = await serveBoard('ECR-cancelled-dividing-over-midnight');
    expect((await board('PBO')).departures).toMatchObject([
      { lateMinutes: 8, journey: { arrivesAt: '2019-12-13T00:07:00.000Z', minutes: 104 } },
    ]);
    expect((await board('BOG')).departures).toMatchObject([
      { journey: { minutes: 86, portion: { destinationName: 'Bognor Regis', dividesAtName: 'Barnham', end: null } } },
    ]);
    expect((await board('GTW')).departures).toMatchObject([
      { reason: expect.stringContaining('cancelled'), journey: { isCallCancelled: true, isFirstToArrive: false } },
      { journey: { isFirstToArrive: true, portion: null } },
    ]);
  });

  test('are in summer time, and a later train can be the first to arrive', async () => {
    const { board } = await serveBoard('ECR-dividing');
    const first = (await board('VIC')).departures.filter(({ journey }) => journey.isFirstToArrive);
    expect(first).toMatchObject([{ scheduled: '22:08', journey: { arrivesAt: '2016-08-06T21:24:00.000Z' } }]);
  });
});

const LAST_REPORTS = {
  TWY: ['TLH', '2026-11-27T15:36:00.000Z'],
  ECR: [null, null],
  GLM: ['RAI', '2024-01-04T00:06:00.000Z'],
  ISL: ['SYL', '2018-01-11T18:36:00.000Z'],
};

test.each(DETAILS)('%s gives its calling points and last report', async (name) => {
  const capture = readCapture(name);
  const { crs, std, etd, atd } = capture;
  const server = await serve(name, capture.generatedAt, (request) =>
    asksForDetails(request) ? captureText(name) : boardListing(name),
  );
  const detail = await detailOf(server, (await server.get(`/departures?station=${crs}`)).body.departures[0]);

  const earlier = callsOf(capture.previousCallingPoints);
  const calls = [...earlier, { crs, st: std, et: etd, at: atd }, ...callsOf(capture.subsequentCallingPoints)];
  expect(detail.callingPoints).toMatchObject(
    calls.map(({ crs, st, et = null, at = null }) => ({
      locationId: crs,
      scheduled: st,
      expected: et,
      actual: at === 'On time' ? st : at,
    })),
  );
  expect(detail).toMatchObject({ stale: false, isLive: true, boardIndex: earlier.length, operator: capture.operator });
  expect(detail.formation?.carriages ?? 0).toBe(Number(capture.length ?? 0));
  expect([detail.lastReportedLocationId, detail.lastReportedAt]).toEqual(LAST_REPORTS[crs]);
});

test.each(capturesOf(/^(error|fault)-/))('%s is a 503, even if it comes with a 200', async (name) => {
  const statuses = [Number(/error-(\d+)/.exec(name)?.[1] ?? 500), 200];
  const server = await serve(name, '2026-11-17T18:24:00Z', () => ({
    status: statuses.shift(),
    body: captureText(name),
  }));
  while (statuses.length > 0) {
    expect(await server.get('/departures?station=RDG')).toMatchObject({
      status: 503,
      body: { error: { code: 'unavailable' } },
    });
  }
});
