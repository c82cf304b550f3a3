import { expect, test } from 'vitest';
import { memoryStorage } from '../../../test/support/memory-storage';
import { at, board, departure } from '../../../test/support/rail-answers';
import { SavedBoards } from './saved-boards';

const key = (stationId, toId = null) => ({ stationId, toId });
const boardOf = (length) => board(Array.from({ length }, () => departure('10:10', 'Brighton')));

function afterRestart(entries, storage = memoryStorage()) {
  const saved = new SavedBoards(storage);
  for (const [boardKey, answer] of entries) saved.keep(boardKey, answer);
  return new SavedBoards(storage);
}

test('a board survives a restart, apart from the same station under a filter', () => {
  const saved = afterRestart([
    [key('ECR'), boardOf(3)],
    [key('ECR', 'GTW'), boardOf(1)],
    [key('VIC'), boardOf(2)],
  ]);
  expect(saved.find(key('ECR'))).toEqual(boardOf(3));
  expect(saved.find(key('ECR', 'GTW'))).toEqual(boardOf(1));
  expect([saved.find(key('BTN')), saved.lastStationId]).toEqual([null, 'VIC']);
});

test('a board is validated once, however often it is read', () => {
  const saved = afterRestart([[key('ECR'), boardOf(3)]]);
  expect(saved.find(key('ECR')).departures).toBe(saved.find(key('ECR')).departures);
});

test.each([
  { rows: 1, kept: 8 },
  { rows: 100, kept: 3 },
])('keeps the newest $kept boards of $rows rows', ({ rows, kept }) => {
  const ids = [...'ABCDEFGHIJ'];
  const saved = afterRestart(ids.map((id) => [key(id), boardOf(rows)]));
  expect(ids.filter((id) => saved.find(key(id)))).toEqual(ids.slice(-kept));
});

test('a board that is cut short says where', () => {
  const { departures, listedUntil } = afterRestart([[key('CLJ'), boardOf(400)]]).find(key('CLJ'));
  expect([departures.length, listedUntil]).toEqual([150, at('10:10')]);
});

test('a board of the wrong shape costs no other', () => {
  const saved = afterRestart([
    [key('ECR'), boardOf(1)],
    [key('VIC'), board([{ scheduled: 7 }])],
  ]);
  expect([saved.find(key('VIC')), saved.find(key('ECR'))]).toEqual([null, boardOf(1)]);
});

test('a full disk leaves the earlier boards whole', () => {
  const storage = memoryStorage();
  afterRestart([[key('ECR'), boardOf(1)]], storage);
  storage.isFull = true;
  expect(afterRestart([[key('VIC'), boardOf(2)]], storage).find(key('ECR'))).toEqual(boardOf(1));
});
