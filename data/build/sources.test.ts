import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import * as z from 'zod';
import { decimal, Sources } from './sources.ts';

const folder = mkdtempSync(join(tmpdir(), 'train-times-sources-'));
afterAll(() => rmSync(folder, { recursive: true }));

function readCsv(file, content) {
  writeFileSync(join(folder, file), content);
  return new Sources(folder).csv(file, z.object({ name: z.string(), lat: decimal }));
}

test.each([
  ['plain.csv', 'name,lat\nYork,53.9\n'],
  ['from-a-spreadsheet.csv', '\uFEFFname,lat\r\n"York", 53.9\r\n\r\n'],
  ['packed.csv.gz', gzipSync('name,lat\nYork,53.9')],
])('reads %s', (file, content) => {
  expect(readCsv(file, content)).toEqual([{ name: 'York', lat: 53.9 }]);
});

test.each([
  ['empty.csv', '', /empty.csv cannot be read/],
  ['blank.csv', 'name,lat\nYork,53.9\nLeeds,', /blank.csv cannot be read.*\[1\]\.lat/s],
  ['columns.csv', 'name,latitude\nYork,53.9', /columns.csv cannot be read.*lat/s],
  ['cut.csv.gz', gzipSync('name,lat\nYork,53.9').subarray(0, 20), /cut.csv.gz cannot be read: unexpected end/],
])('names the fault in %s', (file, content, message) => {
  expect(() => readCsv(file, content)).toThrow(message);
});

test.each([
  ['no folder', [], /^Name the folder/],
  ['a folder that is not there', [join(folder, 'absent')], /absent is not a folder/],
  ['the wrong folder', [folder], /stations-joined.csv is missing/],
])('the build says in one line that it was given %s', (_, args, message) => {
  const { status, stderr } = spawnSync(process.execPath, [join(import.meta.dirname, 'main.ts'), ...args], {
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(message)]);
});
