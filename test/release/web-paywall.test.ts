import { expect, onTestFinished, test } from 'vitest';
import { openPhone } from '../journeys/support/phone.ts';
import { launchChromium } from '../support/chromium.ts';
import { startServer } from '../support/server.ts';
import { serveWebExport } from '../support/web-export.ts';

test('the production web build says that Pro is bought in the phone app, and sells nothing', async () => {
  const server = await startServer({ clock: Date });
  onTestFinished(server.close);
  const app = await serveWebExport('app', { EXPO_PUBLIC_API_URL: server.url });
  onTestFinished(app.close);
  const browser = await launchChromium();
  onTestFinished(() => browser.close());

  const page = await openPhone(browser, { appUrl: app.url, apiUrl: server.url, path: '/map', isPro: false });
  await page.getByText('Pro is bought in the phone app').waitFor();
  expect(await page.getByRole('button', { name: /Subscribe|Restore/ }).count()).toBe(0);
});
