import { screen } from 'expo-router/testing-library';
import { at, board, CANCELLED, departure, service, trainSummary } from '../support/rail-answers';
import { press, search } from './support/actions';
import { launch } from './support/launch';

test('lists the ten nearest stations with their distances', async () => {
  await launch({ path: '/stations' });
  const labels = screen.getAllByRole('button', { name: /National Rail/ }).map((row) => row.props.accessibilityLabel);
  expect(labels).toHaveLength(10);
  expect(labels.slice(0, 2)).toEqual(['East Croydon, National Rail, 100 m', 'West Croydon, National Rail, 840 m']);
});

test('a search with no result says so', async () => {
  await launch({ path: '/stations' });
  await search('zzzz');
  expect(screen.getByText('No station matches')).toBeVisible();
});

test('a star makes a favourite, which shows its next train that is running', async () => {
  const departures = [departure('10:08', 'Reigate', CANCELLED), departure('10:10', 'Brighton')];
  await launch({ path: '/stations', answers: { '/departures': board(departures) } });
  await search('gatwick');
  await press('Add Gatwick Airport to favourites');
  await press('Clear search');
  expect(screen.getByText('10:10 to Brighton · On time')).toBeVisible();
  await press('Remove Gatwick Airport from favourites');
  expect(screen.queryByText('Favourites')).toBeNull();
});

test('a headcode finds its train', async () => {
  const trains = { stale: false, generatedAt: at('10:05'), trains: [trainSummary()] };
  const { server } = await launch({
    path: '/stations',
    answers: { '/trains': trains, '/service/GTW-0950': service() },
  });
  await search(' 1a23');
  await press(/^09:50 Gatwick Airport to London Victoria, 3 min late/);
  expect(server.requests).toEqual(expect.arrayContaining(['/trains?headcode=1A23', '/service/GTW-0950']));
  expect(screen.getByRole('heading', { name: 'Calling points' })).toBeVisible();
});

test('a server that cannot search by headcode is not taken to mean that no train runs', async () => {
  await launch({ path: '/stations', answers: { '/trains': new Response('{}', { status: 503 }) } });
  await search('1A23');
  expect(screen.getByText('Headcode search is unavailable')).toBeVisible();
});
