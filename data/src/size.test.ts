import { readdirSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';

test("all the tables, the server's included, come to under 1 MB gzipped", () => {
  const folder = new URL('../tables/', import.meta.url);
  const sizes = readdirSync(folder).map((file) => gzipSync(readFileSync(new URL(file, folder))).length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(1_000_000);
});
