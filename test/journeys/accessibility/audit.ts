import { join } from 'node:path';
import { expect } from 'vitest';
import { findAxeViolations, findLayoutFaults } from '../support/accessibility.ts';

const SMALL_PHONE = { width: 320, height: 640 };

// Text is most likely to be cut off at 200%, and a control to be too small at 100%.
const PROFILES = [
  { name: '100% text', viewport: SMALL_PHONE, fontScale: 1 },
  { name: '200% text', viewport: SMALL_PHONE, fontScale: 2 },
];

export const clickButton = (page, name) => page.getByRole('button', { name }).first().click();

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The media query changes in the first frame, and React has rendered by the second.
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

async function saveScreenshot(page, stateName) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (directory) await page.screenshot({ path: join(directory, `${stateName.replace(/\W+/g, '-')}.png`) });
}

async function auditState(page, profileName, text) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  expect.soft(await findLayoutFaults(page), `${text}`).toEqual([]);
  for (const colorScheme of ['dark', 'light']) {
    const stateName = `${profileName}, ${colorScheme}, ${text}`;
    await setColorScheme(page, colorScheme);
    expect.soft(await findAxeViolations(page), stateName).toEqual([]);
    await saveScreenshot(page, stateName);
  }
}

/**
 * Returns `audit(name, visit)`, which registers one `test` for each profile. `visit` gets `open`, `demo` and `check`:
 * `check(page, text)` waits for `text` and then asserts that the page has no axe violation or layout fault.
 */
export function createAudit(test) {
  return (name, visit) => {
    for (const { name: profileName, ...profile } of PROFILES) {
      test(`${name}: ${profileName}`, { timeout: 300_000 }, ({ open, demo }) =>
        visit({
          demo,
          open: (options) => open({ ...profile, ...options }),
          check: (page, text) => auditState(page, profileName, text),
        }),
      );
    }
  };
}
