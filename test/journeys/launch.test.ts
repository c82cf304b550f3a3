import { expect } from 'vitest';
import { heading, rows } from './support/board.ts';
import { journeys } from './support/journey.ts';

const test = journeys();

/** Runs in the page: appends to `launchStages` in each frame that shows something different from the last. */
function recordLaunchStages() {
  const stages = (globalThis.launchStages = ['blank']);
  function sampleFrame() {
    const hasRows = document.querySelector('[role="button"] > [aria-label*=" to "]') !== null;
    const hasTabs = document.querySelector('[role="tab"]') !== null;
    const stage = [hasRows && 'rows', hasTabs && 'tabs'].filter(Boolean).join(' and ') || 'blank';
    if (stage !== stages.at(-1)) stages.push(stage);
    requestAnimationFrame(sampleFrame);
  }
  sampleFrame();
}

async function relaunchWithSavedBoard(open, path) {
  const page = await open();
  await rows(page, /^\d\d:\d\d to/)
    .first()
    .waitFor();
  await page.addInitScript(recordLaunchStages);
  await page.goto(path);
  return page;
}

const getLaunchStages = (page) => page.evaluate(() => globalThis.launchStages);

test('the saved board is painted before the router, and stays on screen as that mounts', async ({ open }) => {
  const page = await relaunchWithSavedBoard(open, '/');
  await expect.poll(() => getLaunchStages(page)).toEqual(['blank', 'rows', 'rows and tabs']);
});

test('a link to another screen does not show the saved board first', async ({ open }) => {
  const page = await relaunchWithSavedBoard(open, '/stations');
  await heading(page, 'Stations').first().waitFor();
  expect(await getLaunchStages(page)).not.toContain('rows');
});
