// A constructed Darwin whose few trains each test lays out for itself.
import { MINUTE_MS, toIso } from '@train-times/core/time/instant';
import { railClock } from '@train-times/core/time/rail-time';
import { list, place, row, stop } from '@train-times/server/feeds/live-boards/wire.fixtures';
import { onTestFinished } from 'vitest';
import { startLoopbackFeed } from '../../support/loopback-feed.ts';
import { startServer, stoppedClock } from '../../support/server.ts';

const START = '2027-01-07T10:00:00Z';
const instantOf = (minute) => Date.parse(START) + minute * MINUTE_MS;
export const clockAt = (minute) => railClock(instantOf(minute));

/** `calls` gives each station's booked minute after 10:00, in running order. */
export const train = (calls, { late = 0, ...fields } = {}) => ({ calls: Object.entries(calls), late, fields });

function describeCall({ calls, late, fields }, index, now) {
  const status = (minute) => (late === 0 ? 'On time' : clockAt(minute + late));
  const hasPassed = (minute) => minute + late < now;
  const stops = calls.map(([crs, minute]) =>
    stop(crs, clockAt(minute), { [hasPassed(minute) ? 'at' : 'et']: status(minute) }),
  );
  const [, minute] = calls[index];
  const origin = [place(calls[0][0])];
  const listed = row(clockAt(minute), stops.slice(index + 1), { etd: status(minute), origin, ...fields });
  const report = hasPassed(minute) ? { etd: undefined, atd: status(minute) } : {};
  const previousCallingPoints = [list(stops.slice(0, index))];
  return { listed, details: { ...listed, ...report, destination: undefined, previousCallingPoints } };
}

function boardRows({ trains, cap, canLookBack }, crs, query, now) {
  const offset = Number(query.get('timeOffset'));
  const from = now + (canLookBack ? offset : Math.max(0, offset));
  const to = query.get('filterCrs');
  return trains
    .flatMap((each, number) =>
      each.calls.slice(0, -1).map(([at, minute], index) => ({ ...each, number, at, minute, index })),
    )
    .filter(
      ({ at, minute, late }) => at === crs && minute + late >= from && minute <= from + Number(query.get('timeWindow')),
    )
    .filter(({ calls, index }) => !to || calls.slice(index + 1).some(([at]) => at === to))
    .sort((a, b) => a.minute - b.minute)
    .slice(0, cap)
    .map((each) => ({ ...describeCall(each, each.index, now).listed, serviceID: `${each.number}/${each.index}+=` }));
}

function answer(darwin, url, instant) {
  const [operation, subject] = url.pathname.split('/').slice(-2).map(decodeURIComponent);
  const now = (instant - instantOf(0)) / MINUTE_MS;
  const generatedAt = toIso(instant);
  if (operation === 'GetServiceDetails') {
    const [number, index] = subject.split('/').map((part) => Number.parseInt(part));
    const asked = darwin.trains[number];
    const [crs, minute] = asked?.calls[index] ?? [];
    if (!asked || minute + asked.late + 2 < now) return darwin.expired;
    return JSON.stringify({ generatedAt, ...place(crs), ...describeCall(asked, index, now).details });
  }
  if (Number(url.searchParams.get('timeOffset')) > 119) return { status: 400 };
  const isPlain = operation === 'GetDepartureBoard';
  const rows = boardRows(isPlain ? { ...darwin, cap: 150 } : darwin, subject, url.searchParams, now);
  if (isPlain) for (const each of rows) delete each.subsequentCallingPoints;
  return JSON.stringify({
    generatedAt,
    ...place(subject),
    ...Object.groupBy(rows, (each) => `${each.serviceType}Services`),
  });
}

/** The real server at 10:00 on that Darwin, for the length of one test. */
export async function startRailway(trains, { cap = 25, canLookBack = true, expired = { status: 400 }, env = {} } = {}) {
  const clock = stoppedClock(START);
  const healthy = ({ url }) => answer({ trains, cap, canLookBack, expired }, url, clock.now());
  const feed = await startLoopbackFeed(healthy);
  const server = await startServer({
    clock,
    env: {
      RAIL_DEPARTURES_KEY: 'departures-secret',
      RAIL_DEPARTURES_URL: `${feed.url}/departures/`,
      RAIL_SERVICE_KEY: 'service-secret',
      RAIL_SERVICE_URL: `${feed.url}/service`,
      ...env,
    },
  });
  onTestFinished(async () => {
    feed.close();
    await server.close();
  });
  return {
    feed,
    healthy,
    server,
    read: async (path) => (await server.get(path)).body,
    goTo: (minute) => clock.set(toIso(instantOf(minute))),
    /** The operations called since this was last asked. */
    takeCalls: () => feed.requests.splice(0).map(({ url }) => url.pathname.split('/').at(-2)),
  };
}
