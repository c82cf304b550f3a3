import { screen } from 'expo-router/testing-library';
import { at, point, service, trainSummary } from '../support/rail-answers';
import { press } from './support/actions';
import { launch } from './support/launch';

const open = (changes) => launch({ path: '/service/ECR-1010', answers: { '/service/ECR-1010': service(changes) } });

const FORMATION = {
  carriages: null,
  coaches: [],
  category: 'Express passenger',
  powerType: 'Electric unit',
  timingLoad: null,
  maxSpeedMph: 100,
  seatingClasses: ['First', 'Standard'],
  reservations: null,
  catering: null,
  operatingChars: [],
};

test('shows the calls, the passing points, the last report and the train after it', async () => {
  await open();
  expect(screen.getByRole('heading', { name: '10:10 to London Victoria' })).toBeVisible();
  expect(screen.getByText('3 min late')).toBeVisible();
  expect(screen.getByText('Passed Purley at 10:03, 2 min ago')).toBeVisible();
  expect(screen.getByText('pass · 10:03 (+3)')).toBeVisible();
  expect(screen.getByLabelText(/^10:10 East Croydon, Expected 10:13.*Between Purley and East Croydon$/)).toBeVisible();
});

test('acceptance 10: a formation without carriages shows its other fields and says what is missing', async () => {
  await open({ formation: FORMATION });
  for (const words of ['Operator does not supply carriage data', 'Electric unit', '100 mph', 'First, Standard']) {
    expect(screen.getByText(words)).toBeVisible();
  }
  expect(screen.queryByText('Catering')).toBeNull();
});

test('draws the coaches, and says where there is most room', async () => {
  const coaches = [
    { label: 'A', seating: 'first', toilet: 'accessible', loadingPercent: 80 },
    { label: 'B', seating: 'standard', toilet: null, loadingPercent: 20 },
  ];
  await open({ formation: { ...FORMATION, carriages: 2, coaches } });
  expect(screen.getByText('2 coaches')).toBeVisible();
  expect(screen.getByLabelText('Coach A, first class, accessible toilet, 80% full')).toBeVisible();
  expect(screen.getByText(/^Most room in coach B/)).toBeVisible();
  expect(screen.queryByText(/does not supply/)).toBeNull();
});

test('a dividing train shows where it divides, and the calls of its other portion', async () => {
  const callingPoints = [point('10:15', 'East Croydon'), point('10:30', 'London Bridge')];
  await open({
    portions: [{ kind: 'divides', atIndex: 2, vehicle: 'train', end: 'rear', isCancelled: false, callingPoints }],
  });
  expect(screen.getByText('Divides here: Rear coaches to London Bridge')).toBeVisible();
  expect(screen.getByLabelText('10:30 London Bridge, On time')).toBeVisible();
});

test("a late forming service is shown, and leaves the train's own forecast alone", async () => {
  const arrival = { scheduled: '10:04', expected: '10:12', lateMinutes: 8, hasArrived: false };
  const callingPoints = [point('10:10', 'East Croydon'), point('10:28', 'London Victoria')];
  await open({ formedBy: trainSummary({ arrival }), callingPoints, boardIndex: 0, lastReportedIndex: null });
  expect(screen.getByText('Due in at 10:12 · 8 min late')).toBeVisible();
  expect(screen.getByLabelText('10:10 East Croydon, On time')).toBeVisible();
});

test('earlier calls are folded away until they are asked for', async () => {
  const earlier = ['Brighton', 'Hassocks', 'Balcombe'].map((name) => point('09:30', name, { actual: '09:30' }));
  await open({ callingPoints: [...earlier, ...service().callingPoints], boardIndex: 5, lastReportedIndex: 4 });
  expect(screen.queryByText('Hassocks')).toBeNull();
  await press('Show from Brighton');
  expect(screen.getByText('Hassocks')).toBeVisible();
});

test.each([
  ['No longer live', { isLive: false }],
  ['10:10 bus to London Victoria', { vehicle: 'bus' }],
])('"%s" cannot be tracked', async (words, changes) => {
  await open(changes);
  expect(screen.getByText(words)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Track' })).toBeNull();
});

test('a refresh asks only for what has changed', async () => {
  const { server } = await open({ edition: 'first' });
  const changes = { changes: { edition: 'second', lateMinutes: 9 }, pointChanges: [{}, {}, { platform: '6' }, {}] };
  server.answers['/service/ECR-1010'] = { stale: false, generatedAt: at('10:05'), ...changes };
  await press('Live. Refresh');
  expect(server.requests.at(-1)).toBe('/service/ECR-1010?since=first');
  expect(screen.getByText('9 min late')).toBeVisible();
  expect(screen.getByLabelText(/^10:10 East Croydon.*platform 6/)).toBeVisible();
});

test('offline, the last detail stays with its age', async () => {
  const { server } = await open();
  server.isReachable = false;
  await press('Live. Refresh');
  expect(screen.getByText('Last updated 10:05')).toBeVisible();
  expect(screen.getByText('Gatwick Airport')).toBeVisible();
});

test('a link to a service that is not known leads back to the departures', async () => {
  await launch({ path: '/service/nonsense' });
  expect(screen.getByText('This service cannot be found')).toBeVisible();
  await press('See departures');
  expect(screen).toHavePathname('/');
});
