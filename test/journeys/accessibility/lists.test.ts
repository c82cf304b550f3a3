import { journeys } from '../support/journey.ts';
import { clickButton, createAudit } from './audit.ts';

const audit = createAudit(journeys());

const preferences = { favourites: ['SOA', 'WVH', '940GZZLUKSX'] };

audit('stations', async ({ open, check }) => {
  const page = await open({ path: '/stations', preferences });
  await check(page, /line to .*, due/);
  for (const [query, expectedText] of [
    ['london', 'London Bridge'],
    ['qqqq', 'No station matches'],
    ['1A23', 'Headcode search is unavailable'],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await check(page, expectedText);
  }
});

audit('incidents', async ({ open, check }) => {
  const page = await open({ path: '/incidents', preferences });
  await check(page, 'At your stations now');
  await page.getByRole('radio', { name: 'Status' }).click();
  await clickButton(page, /^Good service on/);
  await check(page, 'Avanti West Coast');
  await page.getByRole('searchbox').fill('polegate');
  await check(page, 'No incident matches');
  await clickButton(page, 'Search everything');
  await clickButton(page, /^Major disruption/);
  await check(page, 'What this means for you');
});

audit('an incident that is no longer listed', async ({ open, check }) => {
  await check(await open({ path: '/incident/unknown' }), 'no longer listed');
});

audit('settings', async ({ open, check }) => {
  const page = await open({ path: '/settings', preferences });
  await check(page, 'Imperial');
  await clickButton(page, /safety notice/i);
  await check(page, /level crossing/i);
});

audit('widget settings', async ({ open, check }) => {
  const page = await open({ path: '/widgets', preferences });
  await check(page, 'Large');
  await clickButton(page, /^Station, /);
  await check(page, 'Widget station');
});

audit('the paywall', async ({ open, check }) => {
  await check(await open({ path: '/incidents', isPro: false }), 'Subscribe');
});
