import { expect } from 'vitest';
import { heading, rows } from './support/board.ts';
import { journeys } from './support/journey.ts';

const test = journeys({ startsAt: '2027-01-12T08:10:00Z', stream: true });

test('a row opens the line diagram, with the train, passing points, portions and coaches', async ({ open }) => {
  const page = await open({ path: '/station/ECR?to=ARU' });
  await rows(page, /^08:21 to/).click();
  await page.getByText(/^(Left|Passed|Arrived at) .* at 08:\d\d/).waitFor();
  expect(await page.getByRole('listitem', { name: /Train: (At|Between)/ }).count()).toBe(1);
  expect(await page.getByRole('listitem', { name: /Purley Oaks/ }).innerText()).toContain('pass');
  await page.getByText('Divides here: Rear coaches to Bognor Regis').waitFor();
  expect(await page.getByRole('img', { name: /^Coach .*% full$/ }).count()).toBe(12);
});

test('acceptance 10: a formation without carriages says that they are missing', async ({ open }) => {
  const page = await open({ path: '/station/VIC?to=GTW' });
  await rows(page, /Gatwick Express/)
    .first()
    .click();
  await heading(page, 'Formation').waitFor();
  expect(await page.getByText('Electric unit').count()).toBe(1);
  expect(await page.getByText('Operator does not supply carriage data').count()).toBe(1);
});

test('a train that has not started shows the service that forms it, which opens', async ({ open }) => {
  const page = await open({ path: '/station/ECR?to=WFJ' });
  await rows(page, /^08:45 to/).click();
  await heading(page, 'Formed by').waitFor();
  const own = page.url();
  await page.getByRole('button', { name: /to East Croydon, Due in at/ }).click();
  await page.getByRole('heading', { name: /to East Croydon$|^\d\d:\d\d from/ }).waitFor();
  expect(page.url()).not.toBe(own);
});

test('a headcode finds a running train', async ({ open }) => {
  const page = await open({ path: '/station/ECR?to=BTN' });
  await rows(page, /^08:19 to/).click();
  const headcode = (await page.getByText(/ · \d[A-Z]\d\d$/).innerText()).slice(-4);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Stations' }).click();
  await page.getByRole('searchbox').fill(headcode.toLowerCase());
  await page.getByRole('button', { name: /Bedford to Brighton/ }).click();
  expect(await page.getByRole('listitem').last().innerText()).toContain('Brighton');
});

test('Track opens the map on the service', async ({ open }) => {
  const page = await open({ path: '/station/ECR?to=BTN' });
  await rows(page, /^08:19 to/).click();
  await page.waitForURL(/service/);
  const serviceId = page.url().split('/').at(-1);
  await page.getByRole('button', { name: 'Track' }).click();
  await expect.poll(() => page.url()).toContain(`/map?service=${serviceId}`);
});

test('a board offers arrivals, and trains beyond the next two hours', async ({ open }) => {
  const page = await open({ path: '/station/KYL' });
  await page.getByRole('radio', { name: 'Arrivals' }).click();
  expect(
    await rows(page, /^\d\d:\d\d from/)
      .first()
      .innerText(),
  ).toContain('From ');
  await page.getByRole('radio', { name: 'Later' }).click();
  await rows(page, /^10:15 to/).waitFor();
});
