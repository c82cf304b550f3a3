import { MINUTE_MS } from '@train-times/core/time/instant';
import { expect, test } from 'vitest';
import { update } from '../../../../dev/feeds/push-port/messages.ts';
import { schedule } from '../../../../test/support/push-port/constructed.ts';
import { Draft } from './draft.ts';
import { StreamSource } from './source.ts';
import { StreamState } from './state.ts';

const START = Date.parse('2027-01-07T10:30Z');

async function createSource(...schedules) {
  const clock = { time: START, now: () => clock.time };
  const state = new StreamState();
  const draft = new Draft(state, START);
  draft.addMessage(update(schedules, START));
  await state.takeIn(await draft.toRecords(), 1);
  return { clock, state, source: new StreamSource({ state, shortfall: () => null }, clock) };
}

const listIds = (calls) => calls.map(({ run, serviceId }) => [run.key, serviceId]);

test('a running train has the same id among the positions as on the board, where it has a duplicate', async () => {
  const { source } = await createSource(
    schedule('1', ['OR DONC 11:32', 'DT YORK 11:55']),
    schedule('2', ['OR KNGX 10:00', 'IP DONC 11:30 11:32', 'DT YORK 11:55']),
  );
  const id = 'DON-20270107T1132Z-GR-YRK-YRK';
  expect(listIds((await source.trainsAround('DON')).value)).toEqual([['2', id]]);
  expect(listIds((await source.departures('DON')).value.calls)).toEqual([
    ['2', id],
    ['1', `${id}-2`],
  ]);
});

test('a service is released once it goes unread, and kept while it is read', async () => {
  const { clock, state, source } = await createSource(
    schedule('1', ['OR KNGX 11:00', 'DT YORK 13:00']),
    schedule('2', ['OR PBRO 11:00', 'DT YORK 13:00']),
    schedule('3', ['OR DONC 11:00', 'DT YORK 13:00']),
    schedule('4', ['OR HULL 11:00', 'DT YORK 13:00']),
  );
  for (const crs of ['PBO', 'DON', 'HUL']) {
    await source.departures('KGX');
    await source.departures(crs);
    clock.time += 3 * MINUTE_MS;
  }
  expect(state.trains.getSlot('1').cachedService).not.toBeNull();
  expect(state.trains.getSlot('2').cachedService).toBeNull();
});
