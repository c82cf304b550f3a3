import { StationDirectory } from '@train-times/core/stations/station-directory';
import { stationTable } from '@train-times/data/stations';
import { expect, test } from 'vitest';
import { callsAt, list, row, stop } from '../feeds/live-boards/wire.fixtures.ts';
import { serviceDetailOf } from './service-detail.ts';

const NOON = '2027-01-07T12:00:00Z';
const stations = new StationDirectory(stationTable);

function detailOf(earlier, etd, later = [stop('BTN', '12:50')]) {
  const [call] = callsAt(NOON, [row('12:05', later, { etd, previousCallingPoints: [list(earlier)] })]);
  return serviceDetailOf(call, stations, Date.parse(NOON));
}

test('each calling point has a report or a forecast, never both', () => {
  const earlier = [
    stop('VIC', '11:40', { at: 'On time' }),
    stop('BAK', '11:44', { at: 'No report' }),
    stop('CLJ', '11:48', { et: '11:50' }),
    stop('BAL', '11:53', { at: '11:57' }),
    stop('SRS', '11:59', { at: 'Cancelled' }),
  ];
  const detail = detailOf(earlier, '12:08', [stop('GTW', '12:20', { et: 'Delayed' }), stop('BTN', '12:50')]);

  expect(detail.callingPoints.map(({ locationId, expected, actual }) => [locationId, expected, actual])).toEqual([
    ['VIC', null, '11:40'],
    ['BAK', null, 'No report'],
    ['CLJ', null, 'No report'],
    ['BAL', null, '11:57'],
    ['SRS', 'Cancelled', null],
    ['ECR', '12:08', null],
    ['GTW', 'Delayed', null],
    ['BTN', 'On time', null],
  ]);
  expect(detail).toMatchObject({
    boardIndex: 5,
    lastReportedLocationId: 'BAL',
    lastReportedAt: '2027-01-07T11:57:00.000Z',
    lastReportedEvent: 'departed',
    lateMinutes: 3,
    isCancelled: false,
  });
  expect(detail.callingPoints[0].lat).toBeCloseTo(51.495, 2);
});

test('a train that has not started has no report', () => {
  expect(detailOf([], 'On time')).toMatchObject({ lastReportedLocationId: null, lastReportedAt: null, lateMinutes: 0 });
});

test('a "Delayed" train is at least as late as it is overdue', () => {
  const earlier = [stop('VIC', '11:40', { at: '11:42' }), stop('CLJ', '11:48', { et: 'Delayed' })];
  expect(detailOf(earlier, 'Delayed')).toMatchObject({ isDelayUnknown: true, lateMinutes: 12 });
});

test('a call with no public arrival is marked as pick-up only', () => {
  const [call] = callsAt(NOON, [row('12:05', [stop('GTW', '12:20'), stop('BTN', '12:50')])]);
  const gatwick = call.run.points[1];
  const arrival = { ...gatwick.arrival, booked: null, working: gatwick.arrival.booked };
  const points = call.run.points.with(1, { ...gatwick, arrival, departure: gatwick.arrival });
  const { callingPoints } = serviceDetailOf({ ...call, run: { ...call.run, points } }, stations, Date.parse(NOON));
  expect(callingPoints.map(({ isPickUpOnly }) => isPickUpOnly)).toEqual([undefined, true, undefined]);
});
