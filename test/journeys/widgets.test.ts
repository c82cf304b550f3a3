import { expect } from 'vitest';
import { journeys } from './support/journey.ts';

const test = journeys({ stream: false });

const getPreview = (page, size) => page.getByRole('group', { name: `${size} widget` });

test('a subscriber picks an Underground station and sees it previewed', async ({ open }) => {
  const page = await open({ path: '/settings' });
  await page.getByRole('button', { name: 'Widget station and previews' }).click();
  await page.getByRole('button', { name: 'Choose a station' }).click();
  await page.getByRole('searchbox').fill('oxford circus');
  await page.keyboard.press('Enter');
  await expect.poll(() => getPreview(page, 'Large').innerText()).toMatch(/Oxford Circus.*Central\s+Severe delays/s);
});
