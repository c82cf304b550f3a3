import { screen } from 'expo-router/testing-library';
import { board, journey } from '../support/rail-answers';
import { BAKERLOO, OXFORD_CIRCUS, tubeService, tubeTrain } from '../support/underground-answers';
import { press } from './support/actions';
import { launch, wait } from './support/launch';

const HERE = { selectedStationId: OXFORD_CIRCUS, nearestMode: false };
const openBoard = (trains, preferences) =>
  launch({ preferences: { ...HERE, ...preferences }, answers: { '/departures': board(trains) } });
const openService = (...changes) =>
  launch({ path: '/service/tube', answers: { '/service/tube': tubeService(...changes) } });
const row = (name) => screen.queryByRole('button', { name });

test('minutes count down with no signal, and a train that has gone leaves the board', async () => {
  const { server } = await openBoard([tubeTrain('10:06', 'Victoria'), tubeTrain('10:09', 'Brixton')]);
  expect(row('Victoria line to Brixton, due in 4 min, Southbound, platform 4')).toBeVisible();
  server.isReachable = false;
  await wait(60_000);
  expect(row(/to Victoria, due now/)).toBeVisible();
  await wait(60_000);
  expect(row(/to Victoria/)).toBeNull();
  expect(row(/to Brixton, due in 2 min/)).toBeVisible();
  expect(screen.getByText('Last updated 10:05')).toBeVisible();
});

test('a saved board opens with no signal', async () => {
  const { storage } = await openBoard([tubeTrain('10:09', 'Brixton')]);
  screen.unmount();
  await launch({ storage, fetch: () => Promise.reject(new TypeError('Network request failed')) });
  expect(screen.getByRole('heading', { name: 'Victoria Southbound' })).toBeVisible();
  expect(row(/to Brixton, due in 4 min/)).toBeVisible();
});

test('one line can be picked out, and put back', async () => {
  await openBoard([tubeTrain('10:07', 'Brixton'), tubeTrain('10:08', 'Elephant & Castle', BAKERLOO)]);
  await press('Bakerloo', 'switch');
  expect(row(/Brixton/)).toBeNull();
  await press('Bakerloo', 'switch');
  expect(row(/Brixton/)).toBeVisible();
});

test('under a filter, an incoming train is still an arrival, and a doubtful one says so', async () => {
  const doubt = { destinations: [], ...journey({ isCallUncertain: true }) };
  const trains = [
    tubeTrain('10:07', 'Incoming train', { isArrivalOnly: true }, doubt),
    tubeTrain('10:08', 'Check Front of Train', {}, doubt),
  ];
  await openBoard(trains, { destinationFilterId: 'VIC' });
  expect(screen.getByText('Arrives in 2 min, departure time not published')).toBeVisible();
  expect(screen.getByText('Check Front of Train')).toBeVisible();
  expect(screen.getAllByText('May not call at London Victoria')).toHaveLength(1);
});

test('an empty board claims no more than TfL predicts', async () => {
  await openBoard([]);
  expect(screen.getByText('No trains in the next 30 minutes')).toBeVisible();
});

test('a service has its calling times and route map, and nothing that only rail can give', async () => {
  await openService();
  expect(screen.getByRole('heading', { name: 'Victoria line to Victoria' })).toBeVisible();
  expect(screen.getByText('Due in 3 min')).toBeVisible();
  expect(screen.getByLabelText('10:08 Oxford Circus, platform 5')).toBeVisible();
  expect(screen.getByLabelText('Route map from Oxford Circus to Victoria')).toBeVisible();
  expect(screen.queryByText(/Track|Formation|On time/)).toBeNull();
});

test('there is no map without a shape, and a train with no number says why it has few times', async () => {
  await openService({ routeShape: null }, { isNumbered: false });
  expect(screen.queryByLabelText(/Route map/)).toBeNull();
  expect(screen.getByText(/has not identified this train/)).toBeVisible();
});
