import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { envelope, update } from '../../../../dev/feeds/push-port/messages.ts';
import {
  association,
  at,
  DONCASTER,
  KINGS_CROSS,
  notice,
  schedule,
  status,
  STEVENAGE,
  TO_YORK,
} from '../../../../test/support/push-port/constructed.ts';
import { arrivalsOf, boardOf } from '../board.ts';
import { Draft } from './draft.ts';
import { StreamSource } from './source.ts';
import { StreamState } from './state.ts';

const NOW = Date.parse('2027-01-07T10:30Z');
const ITEMS = [
  schedule('1', TO_YORK),
  schedule('2', ['OR DONC 11:36', 'DT HULL 12:30']),
  association('VV', ['1', DONCASTER], ['2', 'OR DONC 11:36']),
  status('1', at(KINGS_CROSS, '<dep at="10:02"/>'), at(DONCASTER, '<dep et="11:35"/>')),
  notice(1, ['DON'], 'Lifts.'),
  '<deactivated rid="1"/>',
  schedule('1', TO_YORK.toSpliced(2, 1)),
  status('1', at(STEVENAGE, '<pass at="10:29"/>'), at(DONCASTER, '<dep et="11:41"/><length>9</length>')),
  notice(1, ['DON'], 'Stairs.'),
];
const valueOf = (item, i) => envelope(update([item], NOW - 1000 + i), i);

const createSource = (state, findPlanned) =>
  new StreamSource({ state, shortfall: () => null }, { now: () => NOW }, findPlanned);

async function doncasterAfter(values, findPlanned = async () => null) {
  const state = new StreamState();
  const draft = new Draft(state, NOW);
  for (const value of values) draft.addMessage(value);
  await state.takeIn(await draft.toRecords(), 1);
  const source = createSource(state, findPlanned);
  return { source, board: (await source.departures('DON')).value };
}

test('messages give the same railway in any order and with any repeats', async () => {
  const values = ITEMS.map(valueOf);
  const { board } = await doncasterAfter(values);
  expect(boardOf(board, null, NOW).departures).toMatchObject([{ expected: '11:41' }, { destinationId: 'HUL' }]);
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray([...values, ...values], { minLength: 2 * values.length }),
      async (shuffled) => {
        expect((await doncasterAfter(shuffled)).board).toEqual(board);
      },
    ),
  );
});

test('a server that keeps its trains unpacked gives the same board as one that reads the stored records', async () => {
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(ITEMS.map(valueOf)), async (values) => {
      const [leader, follower] = [new StreamState(), new StreamState()];
      const [leaderSource, followerSource] = [createSource(leader), createSource(follower)];
      for (const value of values) {
        const draft = new Draft(leader, NOW);
        draft.addMessage(value);
        const records = await draft.toRecords();
        const storedRecords = records.map(({ key, body }) => ({ key, body }));
        await leader.takeIn(records, 1);
        await follower.takeIn(storedRecords, 1);
        expect(await leaderSource.departures('DON')).toEqual(await followerSource.departures('DON'));
      }
    }),
  );
});

test('no damage to one value in a message stops ingest or a board', async () => {
  const parts = ITEMS.join('\n').split(/((?<==")[^"]*)/);
  const damage = fc.oneof(
    fc.string(),
    fc.constantFrom('', '00:00', '23:59:30', '2027-02-31', '-1', '2', '__proto__', 'JJ'),
  );
  await fc.assert(
    fc.asyncProperty(fc.nat((parts.length - 3) / 2), damage, async (position, text) => {
      const { board } = await doncasterAfter(
        parts
          .with(2 * position + 1, text)
          .join('')
          .split('\n')
          .map(valueOf),
      );
      expect(JSON.stringify([boardOf(board, null, NOW), arrivalsOf(board, NOW)])).not.toContain('NaN');
    }),
    { numRuns: 300 },
  );
});

test("a service's planned formation is looked up by its uid and start date, with or without carriages", async () => {
  const { source } = await doncasterAfter(ITEMS.map(valueOf), async (uid, date) => ({ powerType: `${uid} ${date}` }));
  const formationOf = async (time, crs) => {
    const ref = {
      crs: 'DON',
      bookedAt: Date.parse(`2027-01-07T${time}Z`),
      operatorCode: 'GR',
      nextCrs: crs,
      lastCrs: crs,
    };
    return (await source.service(ref)).value.run.formation;
  };
  expect(await formationOf('11:32', 'YRK')).toMatchObject({ carriages: 9, powerType: 'U1 2027-01-07' });
  expect(await formationOf('11:36', 'HUL')).toMatchObject({ carriages: null, powerType: 'U2 2027-01-07' });
});
