import { expect, test } from 'vitest';
import { at, CANCELLED, DELAYED, departure } from '../../../test/support/rail-answers.ts';
import { tubeTrain } from '../../../test/support/underground-answers.ts';
import { createWidgetRow } from './row.ts';

const LISTED_AT = Date.parse(at('10:05'));
const THREE_MINUTES_LATE = { expected: '10:13', expectedAt: at('10:13'), lateMinutes: 3 };

const createRailRow = (overrides) => createWidgetRow(departure('10:10', 'Brighton', overrides), LISTED_AT);
const createTubeRow = (facts) => createWidgetRow(tubeTrain('10:10', 'Edgware', facts), LISTED_AT);

test('formats a punctual train', () => {
  expect(createRailRow()).toEqual({
    serviceId: 'ECR-1010',
    time: '10:10',
    destination: 'Brighton',
    status: 'On time',
    tone: 'good',
    platform: '4',
    isPlatformChanged: false,
    isCancelled: false,
    lineId: null,
    accessibilityLabel: '10:10 to Brighton, On time, platform 4',
    expiresAt: at('10:11'),
  });
});

test('a late train keeps its booked time and shows the expected one', () => {
  expect(createRailRow(THREE_MINUTES_LATE)).toMatchObject({ time: '10:10', status: 'Exp 10:13', tone: 'warning' });
});

test('a cancelled train has no platform', () => {
  expect(createRailRow({ ...CANCELLED, formerPlatform: '2' })).toMatchObject({
    isCancelled: true,
    tone: 'bad',
    platform: null,
    isPlatformChanged: false,
    accessibilityLabel: '10:10 to Brighton, Cancelled',
  });
});

test('flags a changed platform', () => {
  expect(createRailRow({ formerPlatform: '2' })).toMatchObject({
    isPlatformChanged: true,
    accessibilityLabel: expect.stringContaining('platform changed from 2 to 4'),
  });
});

test('names a replacement bus', () => {
  expect(createRailRow({ vehicle: 'bus' }).destination).toBe('Bus to Brighton');
});

test.each([
  ['a late train', 'after its expected minute', THREE_MINUTES_LATE, '10:14'],
  ['a cancelled train', 'after its booked minute', CANCELLED, '10:11'],
  ['a train with an unknown delay', 'an hour later', DELAYED, '11:11'],
  ['an overdue train', 'after the minute in which it was listed', { expectedAt: at('10:02') }, '10:06'],
])('%s expires %s', (_train, _rule, overrides, expectedTime) => {
  expect(createRailRow(overrides).expiresAt).toBe(at(expectedTime));
});

test('an Underground train shows its line and branch', () => {
  expect(createTubeRow({ lineId: 'northern', lineName: 'Northern', towards: 'Edgware via CX' })).toMatchObject({
    destination: 'Edgware via CX',
    status: 'Northern',
    tone: 'muted',
    lineId: 'northern',
  });
});

test('a long line name is abbreviated, except for screen readers', () => {
  expect(createTubeRow({ lineId: 'hammersmith-city', lineName: 'Hammersmith & City' })).toMatchObject({
    status: 'H&C',
    accessibilityLabel: expect.stringContaining('Hammersmith & City line'),
  });
});
