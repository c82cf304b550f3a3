import { widgetSnapshot } from '@train-times/app/src/widgets/snapshot-schema';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { FREE_ENTITLEMENT } from '../support/pro-answers';
import { createWidgetAnswer } from '../support/widget-answers';
import { press, search } from './support/actions';
import { launch, wait } from './support/launch';

const getPreview = (size) => within(screen.getByLabelText(`${size} widget`));

async function pressPreviewButton(name) {
  fireEvent.press(getPreview('Medium').getByRole('button', { name }));
  await wait();
}

async function launchWithWidgets({ answers, ...options } = {}) {
  const publish = jest.fn().mockResolvedValue();
  const { server } = await launch({
    path: '/widgets',
    preferences: { widgetStationId: 'ECR', favourites: ['VIC', 'ECR'] },
    answers: { '/widget': (url) => createWidgetAnswer(url.searchParams.get('station')), ...answers },
    widgets: { publish },
    ...options,
  });
  const getSnapshot = () => widgetSnapshot.parse(publish.mock.lastCall[0]);
  return { server, getSnapshot, listStationIds: () => getSnapshot().stations.map(({ id }) => id) };
}

describe('the previews', () => {
  test('open from Settings, in all three sizes', async () => {
    await launchWithWidgets({ path: '/settings' });
    await press('Widget station and previews');
    const rowCounts = ['Small', 'Medium', 'Large'].map(
      (size) => getPreview(size).getAllByText(/On time|Cancelled/).length,
    );
    expect(rowCounts).toEqual([3, 5, 5]);
  });

  test('strike a cancelled train through', async () => {
    await launchWithWidgets();
    expect(getPreview('Small').getByText('Reigate')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  test('swap to the next favourite', async () => {
    await launchWithWidgets();
    await pressPreviewButton('Next favourite station');
    expect(getPreview('Medium').getByText('Dover Priory')).toBeVisible();
  });

  test('keep their rows after a failed refresh', async () => {
    const { server } = await launchWithWidgets();
    server.isReachable = false;
    await pressPreviewButton('Refresh');
    expect(screen.getByLabelText('Medium widget')).toHaveTextContent(/Not live 10:05.*Brighton/);
  });

  test('ask for a station when there is none', async () => {
    await launchWithWidgets({ preferences: {} });
    expect(screen.getByRole('button', { name: 'Choose a station' })).toBeVisible();
  });

  test('are replaced by the paywall without Pro', async () => {
    await launchWithWidgets({ isPro: false });
    expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeVisible();
    expect(screen.queryByLabelText('Small widget')).toBeNull();
  });
});

describe('the published snapshot', () => {
  test.each([
    [
      'the chosen station and then the favourites',
      { widgetStationId: 'ECR', favourites: ['VIC', 'ECR'] },
      ['ECR', 'VIC'],
    ],
    ['the favourites if no station is chosen', { favourites: ['VIC', 'ECR'] }, ['VIC', 'ECR']],
    ['the station on Departures as a last resort', { widgetStationId: 'ZZZ', selectedStationId: 'KGX' }, ['KGX']],
  ])('lists %s', async (_rule, preferences, expectedIds) => {
    const { listStationIds } = await launchWithWidgets({ preferences });
    expect(listStationIds()).toEqual(expectedIds);
  });

  test('follows the station picker', async () => {
    const { listStationIds } = await launchWithWidgets();
    await press('Station, East Croydon');
    await search('kgx');
    await press(/^London King.?s Cross/);
    expect(listStationIds()).toEqual(['KGX', 'VIC', 'ECR']);
  });

  test("gains the default station's board after start-up", async () => {
    const { getSnapshot } = await launchWithWidgets({ path: '/settings' });
    await wait(3000);
    expect(getSnapshot().board).toEqual(createWidgetAnswer('ECR'));
  });

  test('has no board without Pro', async () => {
    const { getSnapshot } = await launchWithWidgets({ path: '/settings', isPro: false });
    await wait(3000);
    expect(getSnapshot().board).toBeNull();
  });

  test('follows the entitlement', async () => {
    const { getSnapshot } = await launchWithWidgets({ answers: { '/entitlement': FREE_ENTITLEMENT } });
    await wait(3000);
    expect(getSnapshot().entitlement.isPro).toBe(false);
  });
});
