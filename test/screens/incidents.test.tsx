import { screen } from 'expo-router/testing-library';
import {
  createIncident,
  createLineStatus,
  createListAnswers,
  createOperatorStatus,
  TOMORROW_WORK,
} from '../support/incident-answers';
import { at } from '../support/rail-answers';
import { press, search } from './support/actions';
import { launch, wait } from './support/launch';

const LOCAL = createIncident('Delays at East Croydon', { stationIds: ['ECR'] });
const DISTANT = createIncident('Delays at Leeds', { impact: 'severe', stationIds: ['LDS'] });
const UPCOMING = createIncident('Work at Brighton', { ...TOMORROW_WORK, stationIds: ['BTN'] });
const ALL_INCIDENTS = { current: [DISTANT, LOCAL], upcoming: [UPCOMING] };

const openList = (lists, options) => launch({ path: '/incidents', answers: createListAnswers(lists), ...options });
const neverRespond = () => new Promise(() => {});

function getRowLabels() {
  return screen.queryAllByRole('button', { name: /^(Delays|Work) at/ }).map(({ props }) => props.accessibilityLabel);
}
const getRowTitles = () => getRowLabels().map((label) => label.split(',')[0]);

test("lists the user's stations first, then other disruption, then upcoming work", async () => {
  await openList(ALL_INCIDENTS);
  expect(getRowLabels()).toEqual([
    'Delays at East Croydon, Unplanned, Since 09:00 today, may affect East Croydon',
    'Delays at Leeds, Major, Unplanned, Since 09:00 today',
    'Work at Brighton, Planned, Tomorrow',
  ]);
});

test.each([
  ['Your stations', [LOCAL.title, UPCOMING.title]],
  ['Upcoming', [UPCOMING.title]],
])('the filter "%s" lists %j', async (filter, expected) => {
  await openList(ALL_INCIDENTS, { preferences: { favourites: ['BTN'] } });
  await press(filter, 'radio');
  expect(getRowTitles()).toEqual(expected);
});

test('"Your stations" with no stations leads to the Stations screen', async () => {
  await openList(ALL_INCIDENTS, { place: null });
  await press('Your stations', 'radio');
  await press('Choose stations');
  expect(screen).toHavePathname('/stations');
});

test('a search with no match does not claim that there is no disruption', async () => {
  await openList(ALL_INCIDENTS);
  await search('penzance');
  expect(screen.getByText('No incident matches')).toBeVisible();
  expect(screen.queryByText(/reported/)).toBeNull();
});

test('a line with two statuses shows both, and their shared reason once', async () => {
  const statuses = ['Part Suspended', 'Severe Delays'].map((severity) => ({ severity, reason: 'Strike action.' }));
  const central = {
    status: 'Part Suspended, Severe Delays',
    impact: 'severe',
    statuses,
    incidentIds: ['line-central'],
  };
  await openList({ lines: [createLineStatus('Central', central)] });
  expect(screen.getByText('Part suspended, severe delays')).toBeVisible();
  expect(screen.getAllByText('Strike action.')).toHaveLength(1);
});

test('a line that is closed for the night is not shown as a good service', async () => {
  await openList({ lines: [createLineStatus('Bakerloo', { status: 'Service Closed', impact: 'notice' })] });
  expect(screen.getByText('Service closed')).toBeVisible();
  expect(screen.queryByText('Good service')).toBeNull();
});

test('tapping an operator with several incidents lists them', async () => {
  const operator = createOperatorStatus('Lumo', {
    status: 'Disruption',
    impact: 'minor',
    incidentIds: [LOCAL.id, DISTANT.id],
  });
  await openList({ ...ALL_INCIDENTS, operators: [operator] });
  await press('Status', 'radio');
  await press('Lumo, Disruption');
  expect(getRowTitles()).toEqual([LOCAL.title, DISTANT.title]);
});

test('an empty list from a fresh feed says that nothing is reported', async () => {
  await openList();
  expect(screen.getByText('Nothing reported at East Croydon')).toBeVisible();
  expect(screen.getByText('No rail disruption reported')).toBeVisible();
});

test.each(['failed', 'off'])('an empty list from a feed that is %s says that news is unavailable', async (state) => {
  await openList({ feeds: { incidents: { state, lastHeardAt: null } } });
  expect(screen.getByText('Rail incident news is unavailable')).toBeVisible();
  expect(screen.queryByText(/reported/)).toBeNull();
});

test.each(['All', 'Your stations', 'Upcoming'])('under "%s", a stale feed shows its age', async (filter) => {
  await openList({ ...ALL_INCIDENTS, feeds: { incidents: { state: 'stale', lastHeardAt: at('09:40') } } });
  await press(filter, 'radio');
  expect(screen.getByText('Last updated 09:40. Trying again.')).toBeVisible();
});

test('current incidents do not wait for the list of upcoming work', async () => {
  const answers = { ...createListAnswers(ALL_INCIDENTS), '/incidents/upcoming': neverRespond };
  await launch({ path: '/incidents', answers });
  expect(getRowTitles()).toEqual([LOCAL.title, DISTANT.title]);
  expect(screen.getByLabelText('Loading upcoming work')).toBeVisible();
});

test('the saved list opens before the server responds, and not as live', async () => {
  const { storage } = await openList({ current: [DISTANT] });
  screen.unmount();
  await launch({ path: '/incidents', storage, fetch: neverRespond });
  expect(getRowTitles()).toEqual([DISTANT.title]);
  expect(screen.getByRole('button', { name: 'Updating. Refresh' })).toBeVisible();
});

test('offline, an incident is removed when its end time passes', async () => {
  const { server } = await openList({ current: [{ ...LOCAL, end: at('10:07') }, DISTANT] });
  server.isReachable = false;
  await wait(150_000);
  expect(getRowTitles()).toEqual([DISTANT.title]);
});
