import { departuresAnswer } from '@train-times/core/api/departures';
import { serviceDetail } from '@train-times/core/api/service';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { startUnderground, stop } from '../support/underground-server.ts';
import { capturePath } from './folder.ts';

const read = (...path) => readFileSync(capturePath('tfl', ...path), 'utf8');
const londonClock = (iso) => new Date(iso).toLocaleTimeString('en-GB', { timeZone: 'Europe/London' }).slice(0, 5);

async function replay(file) {
  const rows = JSON.parse(read('arrivals', file));
  return { rows, ...(await startUnderground(rows, rows[0].timestamp)) };
}

test.each(readdirSync(capturePath('tfl', 'arrivals')))(
  '%s: each station lists each train once, and each opens',
  async (file) => {
    const { rows, board, service } = await replay(file);
    for (const [stopId, here] of Map.groupBy(rows, (row) => row.naptanId)) {
      const trains = Map.groupBy(here, (row) => (row.vehicleId === '000' ? row : row.lineId + row.vehicleId));
      const times = [...trains.values()].map((same) => Math.min(...same.map((row) => Date.parse(row.expectedArrival))));
      const { departures, stale } = departuresAnswer.parse(await board(stopId));
      expect(stale).toBe(false);
      expect(departures.map(({ expectedAt }) => Date.parse(expectedAt))).toEqual(times.sort());
      expect(new Set(departures.map(({ serviceId }) => serviceId)).size).toBe(departures.length);

      for (const { serviceId, destinationId, expectedAt, platform } of departures) {
        expect(destinationId).not.toBe(stopId);
        const { callingPoints, boardIndex, routeShape } = serviceDetail.parse(await service(serviceId));
        expect(callingPoints[boardIndex]).toMatchObject({
          locationId: stopId,
          expected: londonClock(expectedAt),
          platform,
        });
        if (!destinationId) continue;
        expect(
          callingPoints.map(({ locationId }) => locationId),
          serviceId,
        ).toContain(destinationId);
        expect(routeShape, serviceId).not.toBeNull();
      }
    }
  },
);

test.each(['line-victoria.json', 'mode-tube-169-stations.json'])(
  '%s: the filter keeps a train for every later stop at which TfL predicts it',
  async (file) => {
    const { rows, board } = await replay(file);
    const trains = Map.groupBy(
      rows.filter((row) => row.destinationNaptanId),
      (row) => `${row.lineId}-${row.vehicleId}`,
    );
    let pairs = 0;
    for (const [train, calls] of trains) {
      const [from, ...later] = calls.sort((a, b) => a.timeToStation - b.timeToStation);
      for (const to of later.filter(({ naptanId }) => naptanId !== from.naptanId)) {
        const { departures } = await board(from.naptanId, to.naptanId);
        const soonest = later.find(({ naptanId }) => naptanId === to.naptanId);
        expect(
          departures.find(({ serviceId }) => serviceId.includes(train))?.journey,
          `${train} to ${to.stationName}`,
        ).toMatchObject({
          arrivesAt: new Date(soonest.expectedArrival).toISOString(),
          isCallUncertain: false,
        });
        pairs++;
      }
    }
    expect(pairs).toBeGreaterThan(100);
  },
);

test("Stratford's 36 rows are 12 incoming trains, under a filter too", async () => {
  const { board } = await replay('station-stratford-terminus-triplicates.json');
  for (const to of ['', stop('WSM'), 'WAT']) {
    const { departures } = await board(stop('STD'), to);
    expect(departures.map(({ minutesAway }) => minutesAway)).toEqual([2, 3, 6, 7, 9, 9, 10, 15, 17, 23, 24, 28]);
    for (const train of departures) {
      expect(train).toMatchObject({
        destinationName: 'Incoming train',
        platform: null,
        underground: { isArrivalOnly: true },
      });
    }
  }
  expect((await board(stop('STD'), stop('EPG'))).departures).toEqual([]);
});

test("Belsize Park's six trains stay six, and none goes to Bank", async () => {
  const { board, service } = await replay('station-belsize-park-vehicle-000.json');
  const { departures } = await board(stop('BZP'));
  const details = await Promise.all(departures.map(({ serviceId }) => service(serviceId)));
  expect(new Set(details.map(({ underground }) => underground.location)).size).toBe(6);
  expect((await board(stop('BZP'), stop('LSQ'))).departures).toHaveLength(2);
  expect((await board(stop('BZP'), stop('BNK'))).departures).toEqual([]);
});

test('"Check Front of Train" has no destination, and may go south from Oxford Circus but not north', async () => {
  const { board } = await replay('station-oxford-circus-check-front-of-train.json');
  const south = (await board(stop('OXC'), stop('WLO'))).departures;
  expect(south.map(({ journey }) => journey.isCallUncertain)).toEqual([false, false, false, false, true]);
  expect(south.at(-1)).toMatchObject({ destinationId: '', destinationName: 'Check Front of Train', destinations: [] });
  const north = (await board(stop('OXC'), stop('BST'))).departures;
  expect(north.map(({ destinationName }) => destinationName)).toEqual(["Queen's Park", "Queen's Park"]);
});

test.each([
  ['404-unknown-line.json', 'the feed answered HTTP 404'],
  ['429-rate-limit.RECONSTRUCTED.json', 'TfL is limiting the rate of calls'],
  ['429-wrong-key.RECONSTRUCTED.txt', 'TfL does not accept TFL_KEY'],
])('%s is a failure and not an empty board', async (file, problem) => {
  const { feed, server } = await startUnderground([]);
  feed.answer = () => ({ status: parseInt(file), body: read('errors', file) });
  expect((await server.get(`/departures?station=${stop('OXC')}`)).status).toBe(503);
  expect((await server.get('/health')).body.feeds.TFL).toMatchObject({ state: 'failing', problem });
});
