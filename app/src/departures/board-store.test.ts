import { expect, onTestFinished, test, vi } from 'vitest';
import { memoryStorage } from '../../../test/support/memory-storage';
import { board, departure } from '../../../test/support/rail-answers';
import { Api } from '../model/api';
import { Preferences } from '../model/preferences';
import { Stations } from '../model/stations';
import { Whereabouts } from '../model/whereabouts';
import { BoardStore } from './board-store';

/** Each board's one train is named after the query that fetched it. */
const echo = async (url) => Response.json(board([departure('10:10', url.split('?')[1])]));
const shown = (store) => store.answer?.departures[0].destinationName;

async function open({
  preferences = {},
  storage = memoryStorage({ preferences }),
  permission = 'granted',
  fetch = echo,
}) {
  let report;
  const decide = async () => permission;
  const location = { permission: decide, requestPermission: decide, watch: (_, listener) => void (report = listener) };
  const api = new Api({ apiUrl: '', fetch, clock: Date });
  const stations = new Stations(api, storage);
  const whereabouts = new Whereabouts(location, stations);
  const store = new BoardStore({
    services: { storage },
    api,
    stations,
    whereabouts,
    preferences: new Preferences(storage),
  });
  onTestFinished(whereabouts.watch());
  onTestFinished(store.watch());
  await vi.waitUntil(() => whereabouts.permission);
  return { store, storage, goTo: (id) => report(stations.directory.find(id)) };
}

test('nearest mode follows the user, until it is turned off where they are', async () => {
  const { store, goTo } = await open({ preferences: { selectedStationId: 'BTN' } });
  goTo('ECR');
  goTo('CLJ');
  store.stayHere();
  goTo('PUR');
  expect(store.station.id).toBe('CLJ');
  await store.followNearest();
  expect(store.station.id).toBe('PUR');
});

test('nearest mode cannot be turned on without permission', async () => {
  const { store } = await open({ preferences: { selectedStationId: 'BTN' }, permission: 'refused' });
  expect([await store.followNearest(), store.isNearest, store.station.id]).toEqual([false, false, 'BTN']);
});

test('the filter lies idle at its own station and on the Underground, and applies again elsewhere', async () => {
  const { store, goTo } = await open({ preferences: { destinationFilterId: 'BTN' } });
  const destinationAt = (id) => (goTo(id), store.destination?.id);
  expect(['BTN', '940GZZLUOXC', 'ECR'].map(destinationAt)).toEqual([undefined, undefined, 'BTN']);
});

test('another station opens on its departures', async () => {
  const { store, goTo } = await open({ preferences: { destinationFilterId: 'BTN' } });
  goTo('ECR');
  store.showKind('arrivals');
  expect(store.path).toBe('/departures?station=ECR&board=arrivals');
  goTo('PUR');
  expect(store.path).toBe('/departures?station=PUR&to=BTN');
});

test('after a restart the last board is there before location or the network, and never for another station', async () => {
  const first = await open({});
  first.goTo('ECR');
  await vi.waitUntil(() => first.store.answer);
  first.store.showKind('later');
  await vi.waitUntil(() => first.store.answer);

  const { store, goTo } = await open({ storage: first.storage, fetch: () => Promise.reject(new TypeError()) });
  expect([shown(store), store.live.answer]).toEqual(['station=ECR', null]);
  goTo('PUR');
  expect(store.answer).toBeNull();
});
