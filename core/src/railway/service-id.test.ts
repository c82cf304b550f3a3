import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatServiceId, parseServiceId, serviceRefOf } from './service-id.ts';

test('names a call by its station, booked time, operator, next call and last call', () => {
  const points = [
    { crs: 'KGX', kind: 'call', departure: { booked: Date.parse('2027-07-01T10:00+01:00') } },
    { crs: 'PBO', kind: 'pass' },
    { crs: 'YRK', kind: 'call' },
    { crs: 'EDB', kind: 'call', isCancelled: true },
  ];
  expect(formatServiceId(serviceRefOf({ operatorCode: 'GR', points }, 0))).toBe('KGX-20270701T0900Z-GR-YRK-EDB');
  expect(serviceRefOf({ operatorCode: 'GR', points }, 1)).toBeNull();
});

test('an id reads back as it was written, in any letter case', () => {
  const crs = fc.stringMatching(/^[A-Z]{3}$/);
  const bookedAt = fc.integer({ min: 20e6, max: 40e6 }).map((minutes) => minutes * 60_000);
  const anyRef = fc.record({ crs, bookedAt, operatorCode: fc.constant('GR'), nextCrs: crs, lastCrs: crs });
  fc.assert(
    fc.property(anyRef, (ref) => void expect(parseServiceId(formatServiceId(ref).toLowerCase())).toMatchObject(ref)),
  );
});

test.each(['', 'KGX', 'KGX-20270231T0900Z-GR-YRK-EDB', 'KGX-20270701T2500Z-GR-YRK-EDB'])('%j is not an id', (id) => {
  expect(parseServiceId(id)).toBeNull();
});
