import { applyChanges } from '@train-times/core/railway/apply-changes';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ServiceEditions } from './service-editions.ts';

const overTheWire = (answer) => JSON.parse(JSON.stringify(answer));
const time = fc.constantFrom(null, 'On time', '10:05', undefined);
const detail = fc.record({
  reason: time,
  portions: fc.array(fc.record({ atIndex: fc.nat(1) }), { maxLength: 1 }),
  callingPoints: fc.array(fc.record({ name: fc.constantFrom('York', 'Leeds'), expected: time }), { maxLength: 2 }),
});

test('a caller who applies each answer always holds what a new caller would be sent', () => {
  fc.assert(
    fc.property(detail, fc.array(detail), (first, later) => {
      const editions = new ServiceEditions();
      let held = overTheWire(editions.answer(first, undefined));
      for (const current of later) {
        held = applyChanges(held, overTheWire(editions.answer(current, held.edition)));
        expect(held).toEqual(overTheWire(new ServiceEditions().answer(current, 'forgotten')));
      }
    }),
  );
});
