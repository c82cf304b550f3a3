import { expect, test } from 'vitest';
import { mergeNews } from './merge.ts';
import { parseDetails } from './parse.ts';
import { callsAt, list, place, row, stop } from './wire.fixtures.ts';

const NOON = '2027-01-07T12:00:00Z';
const [known] = callsAt(NOON, [
  row('12:05', [stop('GTW', '12:20'), stop('HHE', '12:35'), stop('BTN', '12:50')], {
    platform: '3',
    destination: [place('BTN', { via: 'via Gatwick' })],
    previousCallingPoints: [list([stop('VIC', '11:50', { at: 'On time' })])],
  }),
]);

function newsAtGatwick(earlier, later = [stop('HHE', '12:35'), stop('BTN', '12:50', { et: '12:55' })], std = '12:22') {
  const details = {
    generatedAt: NOON,
    ...place('GTW'),
    ...row(std, later),
    previousCallingPoints: earlier.map((stops) => list(stops)),
  };
  return parseDetails(details, Date.parse(NOON)).call;
}
const ownWay = [stop('VIC', '11:50', { at: 'On time' }), stop('ECR', '12:05', { at: '12:07' })];
const codes = ({ run }) => run.points.map(({ crs }) => crs);

test.each([
  ['its details', [ownWay]],
  ['a row with no earlier calls', []],
  ['the details of a train that it has joined', [[stop('RDG', '11:00')], ownWay]],
])('a train keeps its calls, station, platform and via text after %s', (_what, earlier) => {
  const merged = mergeNews(known, newsAtGatwick(earlier));
  expect(codes(merged)).toEqual(['VIC', 'ECR', 'GTW', 'HHE', 'BTN']);
  expect(merged).toMatchObject({ serviceId: known.serviceId, index: 1, destinations: [{ via: 'via Gatwick' }] });
  expect(merged.run.points[1].platform).toBe('3');
  expect(merged.run.points[4].arrival.expected).toBe(Date.parse('2027-01-07T12:55Z'));
});

test('a train that is cut short on the way gets its new destination', () => {
  const later = [stop('HHE', '12:35'), stop('BTN', '12:50', { et: 'Cancelled' })];
  expect(mergeNews(known, newsAtGatwick([ownWay], later)).destinations).toMatchObject([{ id: 'HHE', via: null }]);
});

test('news of another train is refused', () => {
  expect(mergeNews(known, newsAtGatwick([], [stop('BTN', '12:40')], '12:10'))).toBeNull();
});
