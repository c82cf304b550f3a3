import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { createDetailAnswer, createIncident, createListAnswers, TOMORROW_WORK } from '../support/incident-answers';
import { at } from '../support/rail-answers';
import { press } from './support/actions';
import { launch } from './support/launch';

function openDetail(overrides) {
  const answer = createDetailAnswer(createIncident('Delays', overrides));
  return launch({ path: '/incident/delays', answers: { '/incidents/delays': answer } });
}

test('acceptance 12: an incident with no pageUrl shows only the fields present, and no link buttons', async () => {
  await openDetail({ pageUrl: null });
  expect(screen.getByRole('heading', { name: 'Delays' })).toBeVisible();
  expect(screen.getByText('Since 09:00 today')).toBeVisible();
  expect(screen.queryByText(/^Open|Routes affected|Operators|Updated/)).toBeNull();
});

test.each([
  ['Open enquiry page', 'https://example.com/page'],
  ['Open map', 'https://example.com/map'],
])('"%s" opens %s', async (label, expected) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openDetail({ pageUrl: 'https://example.com/page', mapUrl: 'https://example.com/map' });
  await press(label);
  expect(openUrl).toHaveBeenLastCalledWith(expected);
});

test('a link in the description opens its URL', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const url = 'https://example.com/claim';
  await openDetail({ description: [{ kind: 'paragraph', spans: [{ text: 'Claim', url }] }] });
  await press('Claim', 'link');
  expect(openUrl).toHaveBeenLastCalledWith(url);
});

test('a URL that is not http(s) gets neither a button nor a link', async () => {
  const description = [{ kind: 'paragraph', spans: [{ text: 'Call us', url: 'tel:123' }] }];
  await openDetail({ pageUrl: 'javascript:alert(1)', description });
  expect(screen.getByText('Call us')).toBeVisible();
  expect(screen.queryByRole('link', { name: 'Call us' })).toBeNull();
  expect(screen.queryByText('Open enquiry page')).toBeNull();
});

test.each([
  [{ withdrawn: 'cleared' }, 'This incident has been cleared'],
  [{ withdrawn: 'calledOff' }, 'This work has been called off'],
  [{ end: at('09:30') }, 'This has ended'],
])('an incident with %j says "%s"', async (overrides, expected) => {
  await openDetail(overrides);
  expect(screen.getByText(expected)).toBeVisible();
});

test('planned work warns that its dates are not its hours', async () => {
  await openDetail(TOMORROW_WORK);
  expect(screen.getByText(/may apply only at certain times/)).toBeVisible();
});

test('an incident that is no longer listed leads to the current list', async () => {
  await launch({ path: '/incident/unknown', answers: createListAnswers() });
  await press('See current incidents');
  expect(screen).toHavePathname('/incidents');
});

test("offline, an incident opens with the list's summary and its age", async () => {
  const answers = createListAnswers({ current: [createIncident('Delays')] });
  const { server } = await launch({ path: '/incidents', answers });
  server.isReachable = false;
  await press(/^Delays/);
  expect(screen).toHavePathname('/incident/delays');
  expect(screen.getByText('A signal has failed.')).toBeVisible();
  expect(screen.getByText('Last updated 10:05')).toBeVisible();
});
