import { memoryStorage } from '../../support/memory-storage.ts';

const RETURNING_USER = { safetyAcceptedAt: '2027-01-01T09:00:00.000Z' };

/**
 * Opens the app in a new phone-sized browser profile. `preferences: null` is a fresh install; `demo` presets the dev
 * panel, where `{ place: null }` uses the browser's own location and sensors. Other options are Playwright's.
 */
export async function openPhone(
  browser,
  { appUrl, apiUrl, path = '/', preferences = {}, demo = {}, stored = {}, ...options },
) {
  const { files } = memoryStorage({
    demo,
    ...(preferences && { preferences: { ...RETURNING_USER, ...preferences } }),
    ...stored,
  });
  const localStorage = [...files, ['api-url', apiUrl]].map(([name, value]) => ({ name: `train-times/${name}`, value }));
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
    ...options,
  });
  context.setDefaultTimeout(45_000);
  const page = await context.newPage();
  await page.goto(path);
  return page;
}
