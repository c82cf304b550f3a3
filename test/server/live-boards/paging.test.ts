import { departuresAnswer } from '@train-times/core/api/departures';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { clockAt, startRailway, train } from './darwin.fixtures.ts';

const BOARD = '/departures?station=LBG';

/** Two hundred trains in two hours, and as many after. Every fiftieth calls at Gatwick. */
const rushHour = (more = {}) =>
  Array.from({ length: 400 }, (_, number) => {
    const minute = Math.floor(number * 0.6);
    const next = number % 50 === 49 ? 'GTW' : 'ECR';
    return train({ LBG: minute, [next]: minute + 30, BTN: minute + 60 }, { platform: String(number), ...more });
  });

/** Each train has a platform of its own, which serves to name it. */
const platforms = ({ departures }) => departures.map(({ platform }) => platform);
const duePlatforms = (trains, now) =>
  trains
    .filter(({ calls: [[, minute]], late }) => minute + late >= now && minute <= now + 120)
    .sort((a, b) => a.calls[0][1] - b.calls[0][1])
    .map(({ fields }) => fields.platform);

test.each([
  [25, 10],
  [10, 32],
])('answers cut at %i rows make a whole board in at most %i calls, which the filter shares', async (cap, mostCalls) => {
  const trains = rushHour();
  const { read, takeCalls } = await startRailway(trains, { cap });

  const board = departuresAnswer.parse(await read(BOARD));
  expect(platforms(board)).toEqual(duePlatforms(trains, 0));
  expect(new Set(board.departures.map(({ serviceId }) => serviceId)).size).toBe(board.departures.length);
  expect(board.stale).toBe(false);
  expect(platforms(await read(`${BOARD}&to=gtw`))).toEqual(['49', '99', '149', '199']);
  expect(takeCalls().length).toBeLessThanOrEqual(mostCalls);
});

test('later pages are refreshed less often, and the board stays whole as time goes by', async () => {
  const trains = rushHour();
  const { read, goTo, takeCalls } = await startRailway(trains);
  await read(BOARD);
  const wholeBoard = takeCalls().length;

  for (let minute = 0.5; minute <= 20; minute += 0.5) {
    goTo(minute);
    expect(platforms(await read(BOARD))).toEqual(duePlatforms(trains, minute));
  }
  expect(takeCalls().length / 40).toBeLessThan(wholeBoard / 3);
});

test('no train is lost behind more late ones, or more in one minute, than an answer holds', async () => {
  const trains = [];
  const { read, goTo } = await startRailway(trains, { cap: 10 });
  const booking = fc.tuple(
    fc.oneof(fc.integer({ min: -30, max: 130 }), fc.constantFrom(0, 45, 120)),
    fc.oneof(fc.constant(0), fc.nat(60)),
  );
  let now = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(booking, { minLength: 60, maxLength: 120 }), async (bookings) => {
      goTo((now += 300));
      const laidOut = bookings.map(([minute, late], number) =>
        train(
          { LBG: now + minute, ECR: now + minute + 15, BTN: now + minute + 60 },
          { late, platform: String(number) },
        ),
      );
      trains.splice(0, Infinity, ...laidOut);
      expect(platforms(await read(`${BOARD}&to=ECR`)).sort()).toEqual(duePlatforms(trains, now).sort());
    }),
    { numRuns: 12 },
  );
});

test('a quiet station costs one call', async () => {
  const { read, takeCalls } = await startRailway([train({ LBG: 5, BTN: 60 }), train({ LBG: 125, BTN: 180 })]);
  expect(await read(BOARD)).toMatchObject({ stale: false, departures: [{ scheduled: '10:05' }] });
  expect(takeCalls()).toEqual(['GetDepBoardWithDetails']);
});

test.each([10, 25])('paging ends when the feed gives the same %i rows whatever it is asked', async (cap) => {
  const { feed, healthy, read, takeCalls } = await startRailway(rushHour(), { cap });
  let first;
  feed.answer = (request) => (first ??= healthy(request));
  const board = await read(BOARD);
  expect(board.departures).toHaveLength(cap);
  expect(board.stale).toBe(false);
  expect(takeCalls().length).toBeLessThanOrEqual(5);
});

test('a board whose later pages fail says where it ends, and never that there are no trains', async () => {
  const trains = rushHour();
  const { feed, healthy, read, server } = await startRailway(trains);
  feed.answer = (request) => (request.url.searchParams.get('timeOffset') === '0' ? healthy(request) : { status: 500 });

  expect(await read(BOARD)).toMatchObject({ stale: true, listedUntil: `2027-01-07T${clockAt(14)}:00.000Z` });
  expect((await server.get(`${BOARD}&to=GTW`)).status).toBe(503);

  feed.answer = healthy;
  expect(platforms(await read(BOARD))).toEqual(duePlatforms(trains, 0));
});

test('identical buses are labelled, and each keeps an id of its own', async () => {
  const bus = (late) => train({ LBG: 5, BTN: 90 }, { serviceType: 'bus', late });
  const { read, goTo } = await startRailway([bus(0), bus(10)]);
  const { departures } = await read(BOARD);
  expect(departures).toMatchObject([
    { vehicle: 'bus', serviceId: 'LBG-20270107T1005Z-SN-BTN-BTN' },
    { vehicle: 'bus', serviceId: 'LBG-20270107T1005Z-SN-BTN-BTN-2' },
  ]);

  goTo(8);
  expect((await read(BOARD)).departures).toMatchObject([{ serviceId: departures[1].serviceId }]);
  expect(await read(`/service/${departures[1].serviceId}`)).toMatchObject({ vehicle: 'bus', lateMinutes: 10 });
});

test('a changed platform carries the one shown before, and a first announcement does not', async () => {
  const watched = train({ LBG: 30, BTN: 90 });
  const { read, goTo } = await startRailway([watched]);
  const formers = [];
  for (const [minute, platform] of [undefined, '4', '4', undefined, '5', '5'].entries()) {
    watched.fields.platform = platform;
    goTo(minute);
    formers.push((await read(BOARD)).departures[0].formerPlatform);
  }
  expect(formers).toEqual([null, null, null, null, '4', '4']);
});
