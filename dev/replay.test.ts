import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { at, KINGS_CROSS, schedule, status, timetable, TO_YORK } from '../test/support/push-port/constructed.ts';
import { envelope, update } from './feeds/push-port/messages.ts';

const TIMETABLE = timetable('20270107020500', [schedule('1', TO_YORK)]);
const leaves = (time, sent) =>
  update([status('1', at(KINGS_CROSS, `<dep et="${time}"/>`))], Date.parse(`2027-01-07T${sent}Z`));

function command(instant, files) {
  const folder = mkdtempSync(join(tmpdir(), 'replay-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, content] of Object.entries(files)) if (content) writeFileSync(join(folder, name), content);
  const { DATABASE_URL } = process.env;
  const args = [join(import.meta.dirname, 'replay.ts'), '--at', instant, ...Object.keys(files)];
  return [process.execPath, args, { env: { DATABASE_URL, PORT: '0', INIT_CWD: folder }, encoding: 'utf8' }];
}

test('serves the railway as the files had it at that instant, however they are laid out', async () => {
  const lines = [
    `\uFEFF${leaves('10:02', '09:40')}`,
    leaves('10:03', '09:41').slice(0, -30),
    '',
    envelope(leaves('10:04', '09:42'), 77),
    leaves('10:05', '09:43').replaceAll('><', '>\r\n  <'),
    leaves('10:30', '09:55'),
  ];
  const replay = spawn(...command('2027-01-07 09:50', { '09.pport.gz': gzipSync(lines.join('\r\n')), day: TIMETABLE }));
  onTestFinished(() => replay.kill());
  const [url] = /http\S+/.exec((await once(replay.stdout, 'data'))[0]);
  expect(await (await fetch(`${url}/departures?station=KGX`)).json()).toMatchObject({
    stale: false,
    generatedAt: '2027-01-07T09:50:00.000Z',
    departures: [{ expected: '10:05' }],
  });
  replay.kill();
  expect(await text(replay.stderr)).toMatch(/skipped: 1\n.*sent later: 1\n/);
});

test.each([
  ['an impossible date', '2027-02-30T09:50Z', { day: TIMETABLE }, /^Usage/],
  ['a missing file', '2027-01-07T09:50Z', { day: null }, /^Cannot read day/],
  ['some other file', '2027-01-07T09:50Z', { 'a.csv': 'rid,tpl' }, /^a.csv is not a Push Port/],
  ['a timetable cut short', '2027-01-07T09:50Z', { day: TIMETABLE.slice(0, -30) }, /day: .*unclosed tag/],
])('refuses %s', (_, instant, files, message) => {
  expect(spawnSync(...command(instant, files))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});
