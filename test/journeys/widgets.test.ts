import { expect } from 'vitest';
import { findAxeViolations, findLayoutFaults } from './support/accessibility.ts';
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

test.for([
  { colorScheme: 'light', fontScale: 1 },
  { colorScheme: 'dark', fontScale: 2 },
])(
  'both screens are accessible at 320 points, $colorScheme, with text scaled by $fontScale',
  async (options, { open }) => {
    const preferences = { favourites: ['ECR', 'VIC'] };
    const page = await open({ path: '/widgets', preferences, viewport: { width: 320, height: 640 }, ...options });
    const findFaults = async () => [...(await findAxeViolations(page)), ...(await findLayoutFaults(page))];

    await getPreview(page, 'Large').getByText('Rail services').waitFor();
    expect(await findFaults()).toEqual([]);

    await page.getByRole('button', { name: 'Station, East Croydon' }).click();
    await page.getByRole('heading', { name: 'Nearest' }).waitFor();
    expect(await findFaults()).toEqual([]);
  },
);
