import { expect } from 'vitest';
import { heading, rows } from '../support/board.ts';
import { journeys } from '../support/journey.ts';

const test = journeys();

const MAX_TAB_PRESSES = 200;

const isFocused = (locator) => locator.evaluate((element) => element === document.activeElement);

/** Presses `key` until `locator` has the focus, and throws if it is never reached. */
async function tabTo(locator, key = 'Tab') {
  for (let pressCount = 0; !(await isFocused(locator)); pressCount++) {
    if (pressCount === MAX_TAB_PRESSES)
      throw new Error(`${locator} was not reached in ${MAX_TAB_PRESSES} presses of ${key}`);
    await locator.page().keyboard.press(key);
  }
}

async function activate(locator, key = 'Enter') {
  await tabTo(locator);
  await locator.page().keyboard.press(key);
}

test('a new user accepts the notice, sets a destination and opens a train', async ({ open }) => {
  const page = await open({ preferences: null });
  await activate(rows(page, 'Accept'));
  await activate(rows(page, 'Where to?'));
  await expect.poll(() => isFocused(page.getByRole('searchbox'))).toBe(true);
  await page.keyboard.type('brighton\n');
  await activate(rows(page, /^08:19 to Brighton.*Arrives/));
  await expect.poll(() => heading(page, '08:19 to Brighton').isVisible()).toBe(true);
});

test('the focus moves to a screen that opens, and back to its row when it closes', async ({ open }) => {
  const page = await open({ path: '/incidents' });
  const row = rows(page, /^Some trains to Reigate/);
  await activate(row);
  await expect.poll(() => isFocused(heading(page, 'Incident'))).toBe(true);
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect.poll(() => isFocused(row)).toBe(true);
});

test('Tab skips the controls of a tab that is not showing', async ({ open }) => {
  const page = await open({ path: '/station/KYL' });
  await activate(page.getByRole('tab', { name: 'Stations' }));
  await tabTo(page.getByRole('searchbox'), 'Shift+Tab');
  await page.keyboard.press('Shift+Tab');
  expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
});

test.for([
  ['switch', 'Nearest', '/station/KYL', 'aria-checked'],
  ['radio', 'Imperial', '/settings', 'aria-checked'],
  ['tab', 'Stations', '/station/KYL', 'aria-selected'],
])('Space activates the %s "%s"', async ([role, name, path, stateAttribute], { open }) => {
  const control = (await open({ path })).getByRole(role, { name });
  await expect.poll(() => control.getAttribute(stateAttribute)).toBe('false');
  await activate(control, 'Space');
  await expect.poll(() => control.getAttribute(stateAttribute)).toBe('true');
});

test('a focused control has a visible outline', async ({ open }) => {
  const row = rows(await open()).first();
  await tabTo(row);
  expect(await row.evaluate((element) => getComputedStyle(element).outlineStyle)).not.toBe('none');
});

test('a train on the map opens from the list, and Escape closes its card', async ({ open }) => {
  const page = await open({ path: '/map', reducedMotion: 'reduce' });
  await activate(rows(page, 'List the trains'));
  await activate(rows(page, /^Train to/).first());
  await rows(page, 'Service details').waitFor();
  await page.keyboard.press('Escape');
  await expect.poll(() => rows(page, 'Service details').count()).toBe(0);
});
