import { randomUUID } from 'node:crypto';
import { memoryStorage } from '../../support/memory-storage.ts';
import { buyPro } from './pro.ts';

const RETURNING_USER = { safetyAcceptedAt: '2027-01-01T09:00:00.000Z' };

/** Changes the browser's default font size, which the app reads as it starts. */
async function setFontScale(page, fontScale) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
}

/**
 * Opens the app in a new phone-sized browser profile. `preferences: null` is a fresh install; `demo` presets the dev
 * panel, where `{ place: null }` uses the browser's own location and sensors. `fontScale: 2` is 200% text. The user
 * has bought Pro, unless `isPro` is false or `stored` has an entitlement. If the server at `apiUrl` has no store,
 * `demoUrl` names the demo server that sells Pro and answers for it. Other options are Playwright's.
 */
export async function openPhone(
  browser,
  {
    appUrl,
    apiUrl,
    demoUrl = apiUrl,
    path = '/',
    preferences = {},
    demo = {},
    stored = {},
    isPro = !stored.entitlement,
    fontScale = 1,
    ...options
  },
) {
  const { storeAccountId = randomUUID() } = demo;
  const { files } = memoryStorage({
    demo: { ...demo, storeAccountId },
    ...(isPro && (await buyPro(demoUrl, storeAccountId))),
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
  if (demoUrl !== apiUrl) {
    await context.route(`${apiUrl}/entitlement`, (route) => route.continue({ url: `${demoUrl}/entitlement` }));
  }
  const page = await context.newPage();
  if (fontScale !== 1) await setFontScale(page, fontScale);
  await page.goto(path);
  return page;
}
