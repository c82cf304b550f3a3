import { MINUTE_MS } from '@train-times/core/time/instant';
import { expect } from 'vitest';
import { heading, refreshUntil, rows } from './support/board.ts';
import { journeys } from './support/journey.ts';

const test = journeys();

const getIncidentRows = (page) => rows(page, /, (Planned|Unplanned), /);
const getSectionTitles = (page) => page.getByRole('heading', { level: 2 }).allInnerTexts();

async function openWithFilter(open, filter, options = {}) {
  const page = await open({ path: '/incidents', viewport: { width: 390, height: 2400 }, ...options });
  await page.getByRole('button', { name: 'Live. Refresh' }).waitFor();
  await page.getByRole('radio', { name: filter }).click();
  return page;
}

test("the list leads with the user's station and current disruption, then statuses, then work by date", async ({
  open,
}) => {
  const page = await openWithFilter(open, 'All');
  await expect
    .poll(() => getSectionTitles(page))
    .toEqual([
      'At your stations now',
      'Happening now',
      'Underground',
      'Train operators',
      'Starting tomorrow',
      'Starting Sat 16 Jan',
      'Starting Sat 23 Jan',
      'Starting Sat 6 Feb',
    ]);
  expect(await getIncidentRows(page).first().innerText()).toContain('May affect East Croydon');
});

test('scrolling reaches the last section', async ({ open }) => {
  const page = await openWithFilter(open, 'All', { viewport: { width: 320, height: 568 } });
  await getIncidentRows(page).first().hover();
  async function scrollAndGetLastTitle() {
    await page.mouse.wheel(0, 1000);
    return (await getSectionTitles(page)).at(-1);
  }
  await expect.poll(scrollAndGetLastTitle).toBe('Starting Sat 6 Feb');
});

test('cleared and called-off incidents are not listed', async ({ open }) => {
  const page = await openWithFilter(open, 'All');
  await rows(page, /between Ely and March/).waitFor();
  expect(await rows(page, /Woking|Sevenoaks/).count()).toBe(0);
});

test('work is matched to a favourite that lies between the stations it names', async ({ open }) => {
  const page = await openWithFilter(open, 'Your stations', { preferences: { favourites: ['HHE'] } });
  expect(await rows(page, /between Three Bridges and Brighton/).innerText()).toContain('May affect Haywards Heath');
});

test('a search finds upcoming work', async ({ open }) => {
  const page = await openWithFilter(open, 'All');
  await page.getByRole('searchbox').fill('pitlochry');
  await expect.poll(() => getSectionTitles(page)).toEqual(['Starting Sat 23 Jan']);
  expect(await getIncidentRows(page).innerText()).toMatch(/^Planned\sSat 23 Jan to Sun 24 Jan\sBuses replace trains/);
});

test('a line with two statuses shows the worst first, and opens on its reason', async ({ open }) => {
  const page = await openWithFilter(open, 'Status');
  await rows(page, /^Central line, Severe delays, minor delays/).click();
  await heading(page, 'Central line: severe delays, minor delays').waitFor();
  expect(await page.getByRole('main').innerText()).toContain('between Leytonstone and Epping after a signal failure');
});

test("an operator's status opens the incident that explains it", async ({ open }) => {
  const page = await openWithFilter(open, 'Status');
  await rows(page, /^Thameslink/).click();
  await expect.poll(() => getSectionTitles(page)).toEqual(['Delays to trains towards Horsham']);
});

test('an incident shows structured text and both link buttons', async ({ open }) => {
  const page = await openWithFilter(open, 'All');
  await rows(page, /^Major disruption between Lewes and Eastbourne/).click();
  const link = page.getByRole('link', { name: 'claim compensation' });
  expect(await link.getAttribute('href')).toBe('https://www.nationalrail.co.uk/');
  expect(await page.getByRole('main').innerText()).toMatch(/•\s+One train an hour from London Victoria/);
  expect(await rows(page, /^Open /).allInnerTexts()).toEqual(['Open enquiry page', 'Open map']);
});

test('acceptance 12: an incident with no pageUrl shows only the fields present, and no link buttons', async ({
  open,
}) => {
  const page = await openWithFilter(open, 'All');
  await rows(page, /^Delays through Wembley Central/).click();
  await page.getByText('Updated 04:00').waitFor();
  const text = await page.getByRole('main').innerText();
  expect(text).toMatch(/Since 04:00 today\sOperators\sSouthern\sA points failure/);
  expect(text).not.toMatch(/Open |Routes affected/);
});

test('a truncated download keeps the last list and shows its age', async ({ open, demo, clock, onTestFinished }) => {
  const page = await openWithFilter(open, 'All');
  demo.feeds.faults.set('RAIL_INCIDENTS', 'truncate');
  onTestFinished(() => demo.feeds.faults.clear());
  clock.advance(10 * MINUTE_MS);
  await refreshUntil(page, page.getByText('Rail incident news may be out of date'));
  expect(await rows(page, /^Major disruption between Lewes|^Central line/).count()).toBe(2);
  expect(await page.getByText(/may be out of date|is unavailable/).count()).toBe(1);
});
