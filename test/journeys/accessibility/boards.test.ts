import { rows } from '../support/board.ts';
import { journeys } from '../support/journey.ts';
import { clickButton, createAudit } from './audit.ts';

const audit = createAudit(journeys({ startsAt: '2027-01-12T08:10:00Z', stream: true }));

audit('first launch', async ({ open, check }) => {
  const page = await open({ preferences: null, demo: { place: null }, permissions: [] });
  await check(page, 'Stay safe near the railway');
  await clickButton(page, 'Accept');
  await check(page, 'Location is off');
});

audit('rail boards', async ({ open, check }) => {
  const page = await open();
  await check(page, 'On time');
  await clickButton(page, /station notice/i);
  await check(page, /^(\d )?station notices?$/i);
  await page.getByRole('radio', { name: 'Arrivals' }).click();
  await check(page, /^From /);
  await clickButton(page, 'Where to?');
  await check(page, 'Where the next trains end');
  await page.getByRole('searchbox').fill('middlesbrough');
  await clickButton(page, 'Middlesbrough, National Rail');
  await check(page, 'No trains to Middlesbrough');
});

audit('a rail service', async ({ open, check }) => {
  const page = await open({ path: '/station/ECR?to=ARU' });
  await check(page, 'divides at Horsham');
  await rows(page).first().click();
  await check(page, 'Divides here');
  await page.context().setOffline(true);
  await clickButton(page, 'Refresh');
  await check(page, 'No connection');
});

audit('following a train', async ({ open, check }) => {
  const page = await open({ path: '/station/ECR?to=WFJ' });
  await rows(page).first().click();
  await check(page, 'Formed by');
  await clickButton(page, 'Follow');
  await check(page, 'Where are you getting off');
  await clickButton(page, /Watford Junction/);
  await rows(page, /^Stop following/).waitFor();
  await check(page, 'Next trains');
});

audit('the Underground', async ({ open, check }) => {
  const page = await open({ path: '/station/940GZZLUKSX' });
  await check(page, 'Platform 1');
  await rows(page, /^Circle line to/)
    .nth(1)
    .click();
  await check(page, 'Calling points');
  await page.goto('/station/940GZZLUSTD?to=940GZZLUWSM');
  await check(page, 'departure time not published');
});

audit('a toast', async ({ open, check }) => {
  const page = await open({ path: '/station/KYL', permissions: ['clipboard-write'] });
  // Without a share sheet, the app copies the link and confirms with a toast.
  await page.evaluate(() => delete Navigator.prototype.share);
  await clickButton(page, 'Share this board');
  await check(page, 'Link copied');
});

audit('loading and errors', async ({ open, check, demo }) => {
  const page = await open({ path: '/no-such-page' });
  await check(page, 'This link leads nowhere');
  await page.goto('/service/unknown');
  await check(page, 'This service cannot be found');
  const { promise: released, resolve: release } = Promise.withResolvers();
  await page.route(`${demo.url}/departures?*`, (route) => released.then(() => route.abort()));
  await page.goto('/station/WVH');
  await check(page, 'Updating');
  release();
  await check(page, 'Check your connection');
});
