import { HOUR_MS } from '@train-times/core/time/instant';
import { screen } from 'expo-router/testing-library';
import { at, board, departure, service } from '../support/rail-answers';
import { OXFORD_CIRCUS, tubeTrain } from '../support/underground-answers';
import { press, search } from './support/actions';
import { launch, wait } from './support/launch';

const BRIGHTON_BOARD = board([departure('10:12', 'Brighton')]);

const queryRow = (name) => screen.queryByRole('button', { name });
const createHtmlResponse = (status) =>
  new Response('<html>Sign in to Wi-Fi</html>', { status, headers: { 'Content-Type': 'text/html' } });

describe.each([
  ["a captive portal's page", () => createHtmlResponse(200)],
  ["a captive portal's 404", () => createHtmlResponse(404)],
  ["a captive portal's JSON", () => ({ captive: true })],
  ['truncated JSON', () => new Response('{"stale":false,"depar')],
  ['null', () => new Response('null')],
  ['fields of the wrong type', () => ({ ...board([null]), callingPoints: 7, incidents: 'none' })],
])('when the response is %s', (_, respond) => {
  test.each([
    ['/', '/departures', BRIGHTON_BOARD, 'Brighton'],
    ['/service/ECR-1010', '/service/ECR-1010', service(), 'Purley'],
  ])('%s keeps its last data, and not as live', async (path, endpoint, answer, expectedText) => {
    const { server } = await launch({ path, answers: { [endpoint]: answer } });
    server.answers[endpoint] = respond;
    await press('Live. Refresh');
    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.getByText('Last updated 10:05')).toBeVisible();
  });

  test.each([
    ['/', '/departures'],
    ['/stations', '/departures'],
    ['/service/ECR-1010', '/service/ECR-1010'],
    ['/incidents', '/incidents/current'],
    ['/incident/1', '/incidents/1'],
  ])('%s with no earlier data says that live data is unavailable', async (path, endpoint) => {
    await launch({ path, answers: { [endpoint]: respond }, preferences: { favourites: ['BTN'] } });
    expect(screen.getByText('Live data unavailable')).toBeVisible();
  });
});

describe.each([-26, 3])("when the phone's clock is off by %d hours", (offsetHours) => {
  const clock = { now: () => Date.now() + offsetHours * HOUR_MS };

  test("Underground minutes count from the server's time", async () => {
    const body = JSON.stringify(board([tubeTrain('10:09', 'Brixton')]));
    const respond = () => new Response(body, { headers: { Date: new Date(at('10:05')).toUTCString() } });
    await launch({ path: `/station/${OXFORD_CIRCUS}`, clock, answers: { '/departures': respond } });
    expect(queryRow(/to Brixton, due in 4 min/)).toBeVisible();
    expect(queryRow('Live. Refresh')).toBeVisible();
  });

  test('a saved board is not shown as live', async () => {
    const { storage } = await launch({ answers: { '/departures': BRIGHTON_BOARD } });
    screen.unmount();
    await launch({ storage, clock, fetch: () => new Promise(() => {}) });
    await wait(2000);
    expect(queryRow('Updating. Refresh')).toBeVisible();
    expect(screen.getByText(/^Last updated 10:05/)).toBeVisible();
  });
});

test('on a flapping connection the rows stay, and the label follows each change', async () => {
  const { server } = await launch({ answers: { '/departures': BRIGHTON_BOARD } });
  for (let cycle = 0; cycle < 3; cycle++) {
    server.isReachable = false;
    await wait(30_000);
    expect(queryRow('Not live. Refresh')).toBeVisible();
    expect(queryRow(/^10:12 to Brighton/)).toBeVisible();
    server.isReachable = true;
    await wait(5000);
    expect(queryRow('Live. Refresh')).toBeVisible();
  }
});

test('a response that arrives after a change of station is neither shown nor saved for the new one', async () => {
  const respond = (url) =>
    new Promise((resolve) => {
      if (url.searchParams.get('station') === 'ECR') setTimeout(resolve, 3000, BRIGHTON_BOARD);
    });
  const { storage } = await launch({ answers: { '/departures': respond } });
  await press('Stations', 'tab');
  await search('york');
  await press(/^York, National Rail/);
  await wait(4000);
  expect(screen.getByRole('heading', { name: 'York' })).toBeVisible();
  expect(queryRow(/to Brighton/)).toBeNull();
  expect(storage.read('boards')).toBeNull();
});
