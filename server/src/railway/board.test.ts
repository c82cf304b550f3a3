import { describe, expect, test } from 'vitest';
import { callsAt, list, place, row, stop } from '../feeds/live-boards/wire.fixtures.ts';
import { boardOf } from './board.ts';

const NOON = '2027-01-07T12:00:00Z';
const CANCELLED = { et: 'Cancelled', isCancelled: true };
const REASONS = { cancelReason: 'No driver', delayReason: 'Congestion' };
const departures = (rows, to = null) =>
  boardOf({ calls: callsAt(NOON, rows), messages: [] }, to && [to], Date.parse(NOON)).departures;
const toBrighton = (more = {}, atBrighton = {}) =>
  row('12:05', [stop('GTW', '12:20'), stop('BTN', '12:50', atBrighton)], more);

describe('a row', () => {
  test.each([
    ['On time', { expected: 'On time', lateMinutes: 0, minutesAway: 5, reason: null }],
    ['12:12', { expected: '12:12', lateMinutes: 7, minutesAway: 12, reason: 'Congestion' }],
    ['Delayed', { expected: 'Delayed', expectedAt: null, lateMinutes: null, minutesAway: null, reason: 'Congestion' }],
    ['No report', { expected: 'No report', expectedAt: null, lateMinutes: null, isCancelled: false }],
    ['Cancelled', { expected: 'Cancelled', isCancelled: true, minutesAway: null, reason: 'No driver' }],
  ])('that is "%s" shows the status and reason that apply', (etd, shown) => {
    expect(departures([toBrighton({ etd, ...REASONS })])).toMatchObject([{ scheduled: '12:05', ...shown }]);
  });

  test('for a train that ends short shows where, and where it was to go', () => {
    expect(departures([toBrighton({ currentDestinations: [place('GTW')], ...REASONS }, CANCELLED)])).toMatchObject([
      { destinationId: 'GTW', bookedDestinationName: 'BTN station', isCancelled: false, reason: 'No driver' },
    ]);
  });

  test('for a train that ended before it got here keeps the destination that people are looking for', () => {
    expect(
      departures([toBrighton({ etd: 'Cancelled', currentDestinations: [place('CLJ')] }, CANCELLED)]),
    ).toMatchObject([{ destinationId: 'BTN', bookedDestinationName: null, isCancelled: true }]);
  });

  test('has null for a platform and a length that are unknown', () => {
    const rows = [toBrighton({ length: 0 }), toBrighton({ serviceID: 'b', length: 12, platform: '10A' })];
    expect(departures(rows)).toMatchObject([
      { platform: null, carriages: null },
      { platform: '10A', carriages: 12 },
    ]);
  });
});

describe('the destination filter', () => {
  test('keeps trains that call on the way, and marks the first to arrive', () => {
    const rows = [
      row('12:01', [stop('GTW', '12:10', { et: 'Delayed' })], { etd: 'Delayed' }),
      row('12:02', [stop('GTW', '12:40'), stop('HRH', '13:00')]),
      row('12:03', [stop('GTW', '12:15', CANCELLED)], { etd: 'Cancelled' }),
      row('12:04', [stop('VIC', '12:20')]),
      row('12:10', [stop('GTW', '12:25', { et: '12:28' }), stop('BTN', '12:50')], { etd: '12:12' }),
    ];
    expect(departures(rows, 'GTW').map(({ journey }) => journey)).toMatchObject([
      { isArrivalUncertain: true, minutes: 9, isFirstToArrive: false },
      { minutes: 38, isFirstToArrive: false },
      { arrivesAt: null, isCallCancelled: true, isFirstToArrive: false },
      { arrivesAt: '2027-01-07T12:28:00.000Z', minutes: 16, isFirstToArrive: true },
    ]);
    expect(departures(rows, 'EDB')).toEqual([]);
  });

  test('keeps a train that no longer calls there, and says so', () => {
    expect(departures([toBrighton({ currentDestinations: [place('GTW')] }, CANCELLED)], 'BTN')).toMatchObject([
      { isCancelled: false, journey: { isCallCancelled: true, arrivesAt: null, isFirstToArrive: false } },
    ]);
  });

  test('ignores where the train has been, and takes the first call of a loop', () => {
    const loop = row('12:05', [stop('PUT', '12:15'), stop('RMD', '12:30'), stop('PUT', '12:55')], {
      previousCallingPoints: [list([stop('VIC', '11:50')])],
    });
    expect(departures([loop], 'PUT')).toMatchObject([{ journey: { minutes: 10 } }]);
    expect(departures([loop], 'VIC')).toEqual([]);
    expect(departures([loop], 'ECR')).toEqual([]);
  });

  const dividing = (more = {}) =>
    toBrighton({
      destination: [place('EBN'), place('LIT', { via: 'via Hove', ...more })],
      subsequentCallingPoints: [
        list([stop('HHE', '12:30', { detachFront: true }), stop('LWS', '12:50'), stop('EBN', '13:10')]),
        list([stop('HHE', '12:30'), stop('HOV', '12:55'), stop('LIT', '13:20')], more),
      ],
    });

  test.each([
    ['HHE', null],
    ['LWS', { destinationName: 'EBN station', dividesAtName: 'HHE station', end: 'rear' }],
    ['HOV', { destinationName: 'LIT station', dividesAtName: 'HHE station', end: 'front' }],
  ])('says which portion of a dividing train goes to %s', (to, portion) => {
    expect(departures([dividing()], to)).toMatchObject([
      { destinationName: 'EBN station & LIT station', journey: { portion } },
    ]);
  });

  test('says that a portion no longer runs', () => {
    expect(departures([dividing({ assocIsCancelled: true })], 'HOV')).toMatchObject([
      { destinationName: 'EBN station', journey: { isCallCancelled: true } },
    ]);
  });
});
