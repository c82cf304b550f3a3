import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { at, board, CANCELLED, departure, journey } from '../support/rail-answers';
import { press, search } from './support/actions';
import { launch, wait } from './support/launch';

const VICTORIA = departure('10:10', 'London Victoria');
const BRIGHTON = departure('10:20', 'Brighton');
const answers = { '/departures': board([VICTORIA, BRIGHTON]) };
const unavailable = () => new Response('{}', { status: 503 });
const savedBoard = (answer) => ({ boards: [{ stationId: 'ECR', toId: null, rowCount: 2, answer }] });
const savedPreferences = (storage) => JSON.parse(storage.read('preferences')).value;
const boardRequests = (server) => server.requests.filter((path) => path.startsWith('/departures'));

async function pullToRefresh() {
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await wait();
}

test('acceptance 1: a fresh install accepts the notice, allows location and sees the nearest board', async () => {
  const { storage, server } = await launch({ preferences: null, answers });
  expect(screen.getByText(/level crossing/)).toBeVisible();
  expect(boardRequests(server)).toEqual([]);
  await press('Accept');
  await wait(1000);
  expect(screen.getByRole('heading', { name: 'East Croydon' })).toBeVisible();
  expect(screen.getByText('London Victoria')).toBeVisible();
  expect(savedPreferences(storage).safetyAcceptedAt).toBe(at('10:05'));
});

test('acceptance 2: with location refused, a station is chosen by hand', async () => {
  const { server, storage } = await launch({ place: null, answers });
  await press('Choose a station');
  await search('gatwick');
  await press(/^Gatwick Airport/);
  expect(screen.getByRole('heading', { name: 'Gatwick Airport' })).toBeVisible();
  expect(screen.getByText('Brighton')).toBeVisible();
  expect(boardRequests(server)).toEqual(['/departures?station=GTW']);
  expect(savedPreferences(storage)).toMatchObject({ selectedStationId: 'GTW', nearestMode: false });
});

test('acceptance 3: a destination keeps the trains that call there, or says that none do', async () => {
  const calling = { GTW: [{ ...BRIGHTON, ...journey({ arrivesAt: at('10:35'), minutes: 15 }) }], INV: [] };
  await launch({
    answers: { '/departures': (url) => board(calling[url.searchParams.get('to')] ?? [VICTORIA, BRIGHTON]) },
  });
  await press('Where to?');
  await search('gatwick');
  await press(/^Gatwick Airport/);
  expect(screen.getByRole('button', { name: /^10:20 to Brighton.*Arrives 10:35 · 15 min/ })).toBeVisible();
  expect(screen.queryByText('London Victoria')).toBeNull();

  await press('To Gatwick Airport');
  await search('inverness');
  await press(/^Inverness,/);
  expect(screen.getByText('No trains to Inverness')).toBeVisible();

  await press('Clear destination');
  expect(screen.getByText('London Victoria')).toBeVisible();
});

test('acceptance 4: a cancelled train is struck through and says so', async () => {
  await launch({ answers: { '/departures': board([{ ...VICTORIA, ...CANCELLED }, BRIGHTON]) } });
  expect(screen.getByText('Cancelled')).toBeVisible();
  expect(screen.getByText('10:10')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getByText('London Victoria')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getByText('Brighton')).not.toHaveStyle({ textDecorationLine: 'line-through' });
});

test('acceptance 11: offline, a pull keeps the rows and says how old they are, until the signal is back', async () => {
  const { server } = await launch({ answers });
  server.isReachable = false;
  await pullToRefresh();
  expect(screen.getByText('Last updated 10:05')).toBeVisible();
  expect(screen.getByText('London Victoria')).toBeVisible();

  server.isReachable = true;
  await wait(6000);
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

test.each([
  ['a 503', unavailable, '10:05'],
  ['a stale answer', board([VICTORIA], { stale: true, generatedAt: at('10:01') }), '10:01'],
])('%s shows the banner too', async (_, answer, time) => {
  const { server } = await launch({ answers: { ...answers } });
  server.answers['/departures'] = answer;
  await press('Live. Refresh');
  expect(screen.getByText(`Last updated ${time}`)).toBeVisible();
  expect(screen.getByText('London Victoria')).toBeVisible();
});

test.each([
  ['No departures in the next 2 hours', board([])],
  ['Live data unavailable', board([], { stale: true })],
  ['Live data unavailable', unavailable],
])('a board without rows says "%s"', async (words, answer) => {
  await launch({ answers: { '/departures': answer } });
  expect(screen.getByRole('heading', { name: words })).toBeVisible();
});

test('a missing platform is a dash', async () => {
  await launch({ answers: { '/departures': board([{ ...VICTORIA, platform: null }]) } });
  expect(screen.getByText('–')).toBeVisible();
});

test('the saved board shows before location or the network answers, and not as live', async () => {
  const never = () => new Promise(() => {});
  await launch({ stored: savedBoard(board([VICTORIA])), location: { permission: never }, fetch: never });
  expect(screen.getByText('London Victoria')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Updating. Refresh' })).toBeVisible();
  await wait(2000);
  expect(screen.getByText('Last updated 10:05')).toBeVisible();
});

test("yesterday's trains are not offered as today's", async () => {
  const yesterday = JSON.parse(JSON.stringify(board([VICTORIA])).replaceAll('2027-01-12', '2027-01-11'));
  await launch({ stored: savedBoard(yesterday), answers: { '/departures': unavailable } });
  expect(screen.getByText('Last updated 10:05 yesterday')).toBeVisible();
  expect(screen.queryByText('London Victoria')).toBeNull();
});

test('refreshes every 30 seconds, but only while it can be seen', async () => {
  const { server } = await launch({ answers });
  await wait(61_000);
  expect(boardRequests(server)).toHaveLength(3);
  await press('Settings');
  await wait(120_000);
  expect(boardRequests(server)).toHaveLength(3);
  await press('Back');
  expect(boardRequests(server)).toHaveLength(4);
});

test('a link on a fresh install opens after the safety notice', async () => {
  const { server } = await launch({ path: '/station/kgx?to=yrk', preferences: null, answers });
  await press('Accept');
  await wait();
  expect(screen).toHavePathname('/');
  expect(screen.getByRole('heading', { name: 'London Kings Cross' })).toBeVisible();
  expect(boardRequests(server)).toEqual(['/departures?station=KGX&to=YRK']);
});

test('a link to an unknown station says so', async () => {
  await launch({ path: '/station/QQQ', answers });
  expect(screen.getByText('This link leads nowhere')).toBeVisible();
});
