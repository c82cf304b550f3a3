import { expect, test } from 'vitest';
import { launchChromium } from '../../support/chromium.ts';
import { findLayoutFaults } from '../support/accessibility.ts';

test.for([
  ['<p style="margin-left: 300px">Brighton</p>', ['clipped: Brighton']],
  ['<p style="height: 5px; overflow: hidden">Brighton</p>', ['clipped: Brighton']],
  ['<p style="width: 30px; overflow-wrap: break-word">Brighton</p>', ['split word: Brighton']],
  ['<button>Close</button>', ['small target: Close']],
  ['<p style="width: 30px; overflow: auto">Brighton</p>', []],
])('findLayoutFaults reports %s as %j', async ([html, expected], { onTestFinished }) => {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ viewport: { width: 320, height: 640 } });
  await page.setContent(`<main>${html}</main>`);
  expect(await findLayoutFaults(page)).toEqual(expected);
});
