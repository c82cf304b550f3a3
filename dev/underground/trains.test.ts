import { stationTable } from '@train-times/data/stations';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { arrivalRows } from '../feeds/tfl/arrivals.ts';
import { tubeTrainsAt } from './trains.ts';

const stops = stationTable.stations.filter(({ type }) => type === 'underground');
const atAnyTime = (check) => fc.assert(fc.property(fc.integer({ min: 1.7e12, max: 2e12 }), check), { numRuns: 3 });

test('every stop has a train coming on each of its lines', () => {
  atAnyTime((now) => {
    const unserved = stops.flatMap(({ id, name, lines }) =>
      lines.filter((line) => arrivalRows(now, [line], id).length === 0).map((line) => `${line} at ${name}`),
    );
    expect(unserved).toEqual([]);
  });
});

test('no two identified trains on a line share a number', () => {
  atAnyTime((now) => {
    const trains = tubeTrainsAt(
      now,
      stops.flatMap(({ lines }) => lines),
    ).filter(({ number }) => number !== '000');
    expect(new Set(trains.map(({ pattern, number }) => pattern.line.id + number)).size).toBe(trains.length);
  });
});

test("TfL's oddities are always there to be seen", () => {
  atAnyTime((now) => {
    const rows = (line, code) => arrivalRows(now, [line], `940GZZLU${code}`);
    const stratford = rows('jubilee', 'STD');
    expect(stratford).toHaveLength(3 * new Set(stratford.map(({ id }) => id)).size);
    expect(rows('northern', 'BZP')).toContainEqual(
      expect.objectContaining({ vehicleId: '000', towards: 'Edgware via CX' }),
    );
    expect(rows('bakerloo', 'OXC').map(({ towards }) => towards)).toContain('Check Front of Train');
  });
});
