import { leaving } from '@train-times/core/railway/timings';
import { MINUTE_MS, toIso } from '@train-times/core/time/instant';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseBoard, parseDetails } from './parse.ts';
import { board, callsAt, list, place, row, stop } from './wire.fixtures.ts';

const NOON = '2027-01-07T12:00:10.1234567+00:00';
const toBrighton = (more = {}) => row('12:05', [stop('GTW', '12:20'), stop('BTN', '12:50')], more);
const runOf = (service) => callsAt(NOON, [service])[0].run;
const at = (time) => Date.parse(`2027-01-07T${time}Z`);
const bookedTimes = ({ run }) => run.points.map((point) => leaving(point).booked);

describe('times', () => {
  const london = new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/London', timeStyle: 'short' });
  const nights = ['2027-01-07T21:00Z', '2027-07-07T20:00Z', '2027-03-27T22:00Z', '2027-10-30T22:00Z'];
  const evening = fc
    .tuple(fc.constantFrom(...nights), fc.nat(300))
    .map(([night, minutes]) => Date.parse(night) + minutes * MINUTE_MS);
  const legs = fc.array(fc.integer({ min: 1, max: 45 }), { minLength: 1, maxLength: 25 });
  const walk = (from, minutes) => minutes.map((leg) => (from += leg * MINUTE_MS));

  test('every call of a service gets its own instant back, over midnight and both clock changes', () => {
    fc.assert(
      fc.property(evening, legs, legs, fc.nat(45), (here, back, on, late) => {
        const earlier = walk(
          here,
          back.map((leg) => -leg),
        ).reverse();
        const later = walk(here, on);
        const stops = (times) => [
          list(times.map((t) => stop('AAA', london.format(t), { et: london.format(t + late * MINUTE_MS) }))),
        ];
        const details = { ...board(toIso(here), []), ...row(london.format(here), []) };
        const { call } = parseDetails(
          { ...details, previousCallingPoints: stops(earlier), subsequentCallingPoints: stops(later) },
          here,
        );

        expect(bookedTimes(call)).toEqual([...earlier, here, ...later]);
        expect(call.run.points.at(-1).arrival.expected).toBe(later.at(-1) + late * MINUTE_MS);
      }),
    );
  });

  test('so does every row of a board', () => {
    fc.assert(
      fc.property(evening, legs, (now, gaps) => {
        const times = walk(now, gaps).filter((time) => time <= now + 120 * MINUTE_MS);
        const { rows } = parseBoard(
          board(
            toIso(now),
            times.map((time) => row(london.format(time), [])),
          ),
          0,
        );
        expect(rows.map(({ bookedAt }) => bookedAt)).toEqual(times);
      }),
    );
  });

  test.each([
    ['2027-01-08T00:05:00Z', '23:50', '00:10', '2027-01-07T23:50Z'],
    ['2027-01-08T00:05:00Z', '23:10', 'Delayed', '2027-01-07T23:10Z'],
    ['2027-10-31T01:05:00+00:00', '01:25', '01:10', '2027-10-31T01:25+01:00'],
    ['2027-10-31T01:30:00+01:00', '01:10', 'On time', '2027-10-31T01:10+00:00'],
  ])('at %s, the %s expected %s is booked for %s', (now, std, etd, booked) => {
    expect(parseBoard(board(now, [row(std, [], { etd })]), 0).rows[0].bookedAt).toBe(Date.parse(booked));
  });

  test.each([
    [{ et: 'On time' }, { expected: at('12:20') }],
    [{ et: '12:24*' }, { expected: at('12:24') }],
    [{ et: 'Delayed' }, { isDelayUnknown: true }],
    [{ at: 'On time' }, { actual: at('12:20') }],
    [{ at: '12:19' }, { actual: at('12:19') }],
    [{ at: 'No report' }, { isUnreported: true }],
    [{ at: 'Cancelled' }, {}],
    [{ et: 'Soon' }, { isUnreported: true }],
  ])('%o is read as %o', (status, meaning) => {
    const unknown = { working: null, expected: null, actual: null, isDelayUnknown: false, isUnreported: false };
    const { points } = runOf(row('12:05', [stop('GTW', '12:20', status)]));
    expect(points[1].arrival).toEqual({ booked: at('12:20'), ...unknown, ...meaning });
  });

  test('only on a board of the past is a time gone by taken for a report', () => {
    const answer = board(NOON, [row('11:50', [], { etd: '11:53' })]);
    const departure = (offset) => parseBoard(answer, offset).rows[0].call.run.points[0].departure;
    expect(departure(-15)).toMatchObject({ actual: at('11:53'), expected: null });
    expect(departure(0)).toMatchObject({ actual: null, expected: at('11:53') });
  });
});

describe('portions', () => {
  test('a dividing train keeps its lists apart, and knows its front if the feed says', () => {
    const through = list([stop('HHE', '12:30', { detachFront: true }), stop('EBN', '13:10')]);
    const other = list([stop('HHE', '12:30'), stop('LIT', '13:20')]);
    const { points, portions } = runOf(toBrighton({ subsequentCallingPoints: [through, other] }));
    expect(points.map(({ crs }) => crs)).toEqual(['ECR', 'HHE', 'EBN']);
    expect(portions).toMatchObject([
      { kind: 'divides', atIndex: 1, end: 'front', points: [{ crs: 'HHE' }, { crs: 'LIT' }] },
    ]);
  });

  test('a joining portion ends where it meets the train', () => {
    const from = (crs) => list([stop(crs, '11:30'), stop('PUR', '11:55')]);
    const { portions } = runOf(toBrighton({ previousCallingPoints: [from('CAT'), from('TAT')] }));
    expect(portions).toMatchObject([{ kind: 'joins', atIndex: 1, points: [{ crs: 'TAT' }, { crs: 'PUR' }] }]);
  });

  test("a bus that carries passengers on starts from the train's last call", () => {
    const bus = list([stop('BTN', '13:30')], { serviceType: 'bus', serviceChangeRequired: true });
    const { portions } = runOf(toBrighton({ subsequentCallingPoints: [list([stop('TBD', '12:25')]), bus] }));
    expect(portions).toMatchObject([
      { kind: 'links', vehicle: 'bus', atIndex: 1, points: [{ crs: 'TBD' }, { crs: 'BTN' }] },
    ]);
  });
});

describe('formation', () => {
  const coaches = [
    { number: 'A1', coachClass: 'First', toilet: { Value: 'Accessible' }, loading: 0, loadingSpecified: false },
    { number: 'A2', toilet: { Value: 'Standard', status: 'NotInService' }, loading: 40, loadingSpecified: true },
  ];

  test('has only what is known to be there', () => {
    expect(runOf(toBrighton({ length: 0 })).formation).toBeNull();
    expect(runOf(toBrighton({ length: 0, formation: { coaches } })).formation).toMatchObject({
      carriages: 2,
      coaches: [
        { label: 'A1', seating: 'first', toilet: 'accessible', loadingPercent: null },
        { label: 'A2', seating: null, toilet: null, loadingPercent: 40 },
      ],
    });
  });

  test('has the loading of the last call at which it was measured', () => {
    const loaded = (loading) => ({ formation: { coaches: [{ number: 'A1', loading }] } });
    const earlier = list([
      stop('VIC', '11:45', loaded(10)),
      stop('CLJ', '11:52', loaded(70)),
      stop('BAL', '11:57', loaded(null)),
    ]);
    const { formation } = runOf(toBrighton({ ...loaded(undefined), previousCallingPoints: [earlier] }));
    expect(formation.coaches).toMatchObject([{ label: 'A1', loadingPercent: 70 }]);
  });

  test('drops a list of coaches that disagrees with the length', () => {
    expect(runOf(toBrighton({ length: 8, formation: { coaches } })).formation).toMatchObject({
      carriages: 8,
      coaches: [],
    });
  });
});

describe('bad answers', () => {
  test('a malformed row costs only that row', () => {
    const rows = [
      null,
      7,
      { std: '12:01' },
      toBrighton({ std: '25:61' }),
      toBrighton({ destination: 3 }),
      toBrighton(),
    ];
    expect(parseBoard(board(NOON, rows), 0)).toMatchObject({ sentCount: 6, rows: [{ bookedAt: at('12:05') }] });
  });

  test('no value in any field of a row costs another row', () => {
    const fields = [...Object.keys(toBrighton()), 'formation', 'length', 'platform', 'previousCallingPoints', 'sta'];
    fc.assert(
      fc.property(fc.constantFrom(...fields), fc.jsonValue(), (field, junk) => {
        const { rows } = parseBoard(board(NOON, [toBrighton({ [field]: junk }), toBrighton({ serviceID: 'good' })]), 0);
        expect(rows.find(({ darwinId }) => darwinId === 'good').bookedAt).toBe(at('12:05'));
      }),
    );
  });

  test.each([null, [], { Message: 'Sorry' }, board('yesterday', []), board(NOON, 'none'), board(NOON, [{}, {}])])(
    '%j is not an empty board',
    (answer) => expect(() => parseBoard(answer, 0)).toThrow(),
  );

  test('names are trimmed, and "???" is no station code', () => {
    const { points } = runOf(
      row('12:05', [stop('???', '12:20', { locationName: 'Balloch ' })], { origin: [place('???')] }),
    );
    expect(points[1]).toMatchObject({ crs: null, name: 'Balloch' });
  });

  test('a board whose services are withheld says so', () => {
    const { messages } = parseBoard(board(NOON, undefined, { areServicesAvailable: false }), 0);
    expect(JSON.stringify(messages)).toContain('not showing services');
  });
});
