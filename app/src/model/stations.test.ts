import { stationTable } from '@train-times/data/stations';
import { beforeEach, expect, test, vi } from 'vitest';
import { memoryStorage } from '../../../test/support/memory-storage';
import { Stations } from './stations';

const OPENED = { id: 'ZZN', name: 'Newly Opened', type: 'rail', lat: 52, lon: 0, lines: [], interchanges: [] };
const NEWER = { version: 7, stations: [OPENED] };
const offline = () => Promise.reject(new Error('Offline'));

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

async function started(request, storage = memoryStorage()) {
  const stations = new Stations({ request }, storage);
  stations.watch();
  await vi.runAllTimersAsync();
  return stations.directory;
}

test('start-up waits for neither the disk nor the server', () => {
  const [request, read] = [vi.fn(), vi.fn()];
  const stations = new Stations({ request }, { read });
  stations.watch();
  expect(stations.directory.find('KGX').name).toBe('London Kings Cross');
  expect([request.mock.calls, read.mock.calls]).toEqual([[], []]);
});

test("takes up the server's table, and has it after a restart with no connection", async () => {
  const storage = memoryStorage();
  const request = vi.fn().mockResolvedValueOnce(NEWER).mockImplementation(offline);
  expect((await started(request, storage)).find('ZZN')).toEqual(OPENED);
  expect((await started(request, storage)).find('ZZN')).toEqual(OPENED);
  expect(request.mock.calls.flat()).toEqual([`/stations?version=${stationTable.version}`, '/stations?version=7']);
});

test('a table downloaded by an older app gives way to the bundled one', async () => {
  const storage = memoryStorage({ stations: { bundledVersion: 1, table: NEWER } });
  expect((await started(offline, storage)).version).toBe(stationTable.version);
});

test.each([[[]], [[{ id: 'ZZN' }]]])('keeps its table when offered %j', async (stations) => {
  expect((await started(async () => ({ version: 7, stations }))).version).toBe(stationTable.version);
});
