import { expect, test } from 'vitest';
import { describePlanningCodes } from './descriptions.ts';

test('puts every code in plain words', () => {
  const codes = { category: 'XZ', power: 'E', timingLoad: '0595', speed: '080', seating: 'S', sleepers: 'B' };
  expect(describePlanningCodes({ ...codes, reservations: 'A', catering: 'CH', characteristics: 'GQ' })).toEqual({
    category: 'Sleeper',
    powerType: 'Electric locomotive',
    timingLoad: '595 tonnes',
    maxSpeedMph: 80,
    seatingClasses: ['Standard', 'First sleeper', 'Standard sleeper'],
    reservations: 'Required',
    catering: 'Buffet, Hot food',
    operatingChars: ['Has a guard', 'Runs when required'],
  });
});

test.each([
  ['EMU', '350', 'Class 350'],
  ['D', '350', '350 tonnes'],
  ['DMU', '802', 'Class 802'],
  ['DMU', 'V', 'Class 220 or 221'],
  ['EMU', 'E', null],
  ['EMU', '506', null],
  ['DMU', '69', null],
  ['EMU', undefined, null],
])('power %s with timing load %s is timed as %s', (power, timingLoad, words) => {
  expect(describePlanningCodes({ power, timingLoad }).timingLoad).toBe(words);
});

test('promises first class only when the plan says so', () => {
  expect(describePlanningCodes({ seating: 'B' }).seatingClasses).toEqual(['First', 'Standard']);
  expect(describePlanningCodes({}).seatingClasses).toEqual([]);
});

test('does not call a bus a diesel locomotive', () => {
  expect(describePlanningCodes({ category: 'BR', power: 'D' })).toMatchObject({
    category: 'Replacement bus',
    powerType: null,
  });
});
