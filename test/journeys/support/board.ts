import { expect } from 'vitest';

/** A board's rows, or those whose spoken label matches. */
export const rows = (page, name = /^\d\d:\d\d (to|from) /) => page.getByRole('button', { name });

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Types into the search field that is showing, and picks the rail station of that name. */
export async function pickStation(page, text, name) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('button', { name: `${name}, National Rail` }).click();
}

/** Drags a finger down the board. Playwright itself can only tap. */
export async function pullToRefresh(page) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: 200, y: 350 }]);
  for (let y = 380; y <= 560; y += 30) await touch('touchMove', [{ x: 200, y }]);
  await touch('touchEnd', []);
}

/** Refreshes until something shows, for news that takes the server a moment to learn. */
export async function refreshUntil(page, locator) {
  await expect
    .poll(
      async () => {
        await page.getByRole('button', { name: 'Refresh' }).click();
        return locator.isVisible();
      },
      { interval: 1000, timeout: 60_000 },
    )
    .toBe(true);
}
