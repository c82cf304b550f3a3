import { test as base, expect, inject } from 'vitest';
import { createThrowawayDatabase } from '../../../dev/databases.ts';
import { startDemo } from '../../../dev/demo.ts';
import { launchChromium } from '../../support/chromium.ts';
import { openPhone } from './phone.ts';

/** A clock that runs at normal speed from a chosen moment, and can be moved on. The app takes its time from it too. */
function runningClock(startsAt) {
  let shiftMs = Date.parse(startsAt) - Date.now();
  return { now: () => Date.now() + shiftMs, advance: (ms) => (shiftMs += ms) };
}

/**
 * Gives a file its `test`, with these fixtures: `demo`, the real server on the demo railway and a throwaway database;
 * its `clock`; and `open`, which takes the options of `openPhone`. An uncaught error in a page fails the test.
 */
export function journeys({ startsAt = '2027-01-12T08:00:00Z', stream = false, ...demoOptions } = {}) {
  return base
    .extend('clock', { scope: 'file' }, () => runningClock(startsAt))
    .extend('demo', { scope: 'file' }, async ({ clock }, { onCleanup }) => {
      const database = await createThrowawayDatabase();
      const demo = await startDemo({ clock, databaseUrl: database.url, stream, ...demoOptions });
      onCleanup(() => demo.close().then(database.drop));
      if (stream) await demo.whenStreaming();
      return demo;
    })
    .extend('open', async ({ demo }, { onCleanup }) => {
      const browser = await launchChromium();
      onCleanup(async () => {
        const pages = browser.contexts().flatMap((context) => context.pages());
        const errors = await Promise.all(pages.map((page) => page.pageErrors()));
        await browser.close();
        expect(errors.flat()).toEqual([]);
      });
      return (options = {}) =>
        openPhone(browser, { appUrl: inject('appUrl'), apiUrl: demo.url, demoUrl: demo.url, ...options });
    });
}
