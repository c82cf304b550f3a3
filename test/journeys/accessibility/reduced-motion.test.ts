import { describe, expect } from 'vitest';
import { journeys } from '../support/journey.ts';
import { clickButton } from './audit.ts';

const test = journeys();

/** Runs in the page. Whether `root` or a descendant has a CSS animation or transition. */
function isAnimated(root) {
  return [root, ...root.querySelectorAll('*')]
    .map((element) => getComputedStyle(element))
    .some(({ animationName, transitionDuration }) => animationName !== 'none' || transitionDuration !== '0s');
}

describe.for([
  ['reduce', false],
  ['no-preference', true],
])('with prefers-reduced-motion: %s', ([reducedMotion, expected]) => {
  const state = expected ? 'animated' : 'static';

  test(`the progress indicator is ${state}`, async ({ open, demo }) => {
    const page = await open({ reducedMotion });
    const refreshButton = page.getByRole('button', { name: 'Live. Refresh', exact: true });
    await refreshButton.waitFor();
    await page.route(`${demo.url}/departures?*`, () => {});
    await refreshButton.click();
    expect(await refreshButton.locator('[role=progressbar]').evaluate(isAnimated)).toBe(expected);
  });

  test(`a toast is ${state}`, async ({ open }) => {
    const page = await open({ reducedMotion, permissions: ['clipboard-write'] });
    await page.evaluate(() => delete Navigator.prototype.share);
    await clickButton(page, 'Share this board');
    expect(await page.getByRole('listitem').filter({ hasText: 'Link copied' }).evaluate(isAnimated)).toBe(expected);
  });
});
