import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, journey } from '../../../test/support/rail-answers';
import { BAKERLOO, tubeTrain } from '../../../test/support/underground-answers';
import { boardItems, tubeRows } from './board-items';

const inMinutes = (minutes, ...rest) => tubeTrain(`10:${10 + minutes}`, 'Brixton', ...rest);
const itemsOf = (trains, walkMinutes = null) => boardItems(tubeRows(trains, Date.parse(at('10:10'))), [], walkMinutes);
const outline = (items) =>
  items.map(({ key, row, rows }) => row?.minutes ?? rows?.map(({ minutes }) => minutes) ?? key);

test('groups keep their order whichever train is next, with incoming trains after the rest of their line', () => {
  const trains = [
    inMinutes(1, { isArrivalOnly: true }),
    inMinutes(2),
    inMinutes(3, { direction: 'Northbound' }),
    inMinutes(4, BAKERLOO),
  ];
  expect(outline(itemsOf(trains)).join()).toBe(
    'bakerloo Southbound,4,victoria Northbound,3,victoria Southbound,2,victoria incoming,1',
  );
});

test('later trains fold away, but not the first that can be reached or the first to arrive', () => {
  const trains = (fifth) => [
    inMinutes(0, BAKERLOO),
    ...[1, 3, 5, 9, 11, 13, 15].map((minutes) => inMinutes(minutes, {}, minutes === 11 && fifth)),
  ];
  expect(outline(itemsOf(trains())).at(-1)).toEqual([5, 9, 11, 13, 15]);
  expect(outline(itemsOf(trains(journey({ isFirstToArrive: true })))).at(-1)).toEqual([13, 15]);
  expect(itemsOf(trains(), 6).at(-2)).toMatchObject({ row: { minutes: 9 }, leaveInMinutes: 1 });
});

test('every train is on the board once, folded or not', () => {
  const facts = fc.constantFrom({}, BAKERLOO, { direction: null }, { isArrivalOnly: true });
  fc.assert(
    fc.property(fc.array(facts, { maxLength: 40, size: 'max' }), fc.option(fc.nat(40)), (all, walkMinutes) => {
      const shown = outline(
        itemsOf(
          all.map((one, minutes) => inMinutes(minutes, one)),
          walkMinutes,
        ),
      );
      expect(
        shown
          .flat()
          .filter(Number.isInteger)
          .sort((a, b) => a - b),
      ).toEqual([...all.keys()]);
    }),
  );
});
