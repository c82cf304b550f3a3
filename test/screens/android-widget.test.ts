import { at } from '../support/rail-answers';
import { createWidgetAnswer } from '../support/widget-answers';
import { installWidget, SIZES } from './support/android-launcher';

const SWAP = 'Next favourite station';
const DESTINATIONS = ['Brighton', 'Reigate', 'Bedford', 'Uckfield', 'Horsham', 'Cambridge'];

const listDestinations = (widget) => widget.listTexts().filter((text) => DESTINATIONS.includes(text));
const getStationName = (widget) => widget.listTexts()[0];

describe('layout', () => {
  test.each([
    ['small', 3, SIZES.small],
    ['medium', 5, SIZES.medium],
    ['large', 5, SIZES.large],
    ['short medium', 3, { ...SIZES.medium, height: 120 }],
  ])('a %s widget shows %i departures', async (_name, rowCount, size) => {
    const { widget } = await installWidget({ size });
    expect(listDestinations(widget)).toEqual(DESTINATIONS.slice(0, rowCount));
  });

  test('a medium widget shows the disruption count', async () => {
    const { widget } = await installWidget();
    expect(widget.listTexts()).toContain('1 disruption');
  });

  test('a large widget shows incidents, operators and Underground lines', async () => {
    const { widget } = await installWidget({ size: SIZES.large });
    expect(widget.listTexts()).toEqual(expect.arrayContaining(['Signal failure at Purley', 'Southern', 'Central']));
  });

  test('has a light and a dark version', async () => {
    const { light, dark } = (await installWidget()).widget.drawings.at(-1);
    expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(['#FFFFFF', '#191B1F']);
  });

  test('has one label for TalkBack', async () => {
    const { widget } = await installWidget({ size: SIZES.small });
    expect(widget.getRootProps().accessibilityLabel).toBe(
      'East Croydon. Updated 10:05. 10:10 to Brighton, On time, platform 4. 10:12 to Reigate, Cancelled. ' +
        '10:15 to Bedford, On time, platform 4',
    );
  });

  test("links to the station's board", async () => {
    const { widget } = await installWidget();
    const expectedLink = { clickAction: 'OPEN_URI', clickActionData: { uri: 'traintimes://station/ECR' } };
    expect(widget.getRootProps()).toMatchObject(expectedLink);
  });
});

describe('refresh', () => {
  test('fetches a new board', async () => {
    const { widget, server } = await installWidget();
    server.getBoard = (stationId) => createWidgetAnswer(stationId, { generatedAt: at('10:07') });
    await widget.pressButton('Refresh');
    expect(widget.listTexts()).toContain('Updated 10:07');
  });

  test('keeps the rows visible while the request is pending', async () => {
    const { widget, server } = await installWidget();
    let pendingTexts;
    server.getBoard = (stationId) => {
      pendingTexts = widget.listTexts();
      return createWidgetAnswer(stationId);
    };
    await widget.pressButton('Refresh');
    expect(pendingTexts).toEqual(expect.arrayContaining(['Updating 10:05', 'Brighton']));
  });

  test.each([
    ['offline', { isReachable: false }],
    ['after an invalid response', { getBoard: () => ({ portal: 'Sign in to Wi-Fi' }) }],
  ])('keeps the old rows and their time %s', async (_fault, serverOverrides) => {
    const { widget, server } = await installWidget();
    Object.assign(server, serverOverrides);
    await widget.pressButton('Refresh');
    expect(widget.listTexts()).toEqual(expect.arrayContaining(['Not live 10:05', 'Brighton']));
  });

  test('drops departed trains while offline', async () => {
    const { widget, server, setTime } = await installWidget();
    server.isReachable = false;
    setTime(at('10:35'));
    await widget.sendEvent('WIDGET_UPDATE');
    expect(listDestinations(widget)).toEqual(['Cambridge']);
  });

  test('works when storage is full', async () => {
    const { widget, server, storage } = await installWidget();
    storage.isFull = true;
    server.getBoard = (stationId) => createWidgetAnswer(stationId, { generatedAt: at('10:07') });
    await widget.pressButton('Refresh');
    expect(widget.listTexts()).toContain('Updated 10:07');
  });
});

describe('swap', () => {
  test('cycles through the stations', async () => {
    const { widget } = await installWidget();
    for (const expectedDestination of ['Dover Priory', 'Edinburgh', 'Brighton']) {
      await widget.pressButton(SWAP);
      expect(widget.listTexts()).toContain(expectedDestination);
    }
  });

  test('does not affect another widget', async () => {
    const { widget, addWidget } = await installWidget();
    await widget.pressButton(SWAP);
    expect(getStationName(await addWidget())).toBe('East Croydon');
  });

  test("never shows the previous station's rows while offline", async () => {
    const { widget, server } = await installWidget();
    server.isReachable = false;
    await widget.pressButton(SWAP);
    expect(widget.listTexts()).toEqual(['London Victoria', 'Not live', 'No live data. Try refreshing.']);
  });

  test('is not undone by a slow response for the previous station', async () => {
    const { widget, server } = await installWidget();
    server.getBoard = async (stationId) => {
      if (stationId === 'ECR') await widget.pressButton(SWAP);
      return createWidgetAnswer(stationId);
    };
    await widget.pressButton('Refresh');
    expect(widget.listTexts()).toEqual(expect.arrayContaining(['London Victoria', 'Dover Priory']));
  });

  test('is hidden when there is only one station', async () => {
    const { widget } = await installWidget({ stationIds: ['ECR'] });
    expect(widget.findButton(SWAP)).toBeUndefined();
  });
});

describe('a snapshot from the app', () => {
  test.each([
    ['the same default station keeps the swap', ['ECR', 'VIC'], 'London Victoria'],
    ['a new default station resets the swap', ['KGX', 'VIC'], 'London Kings Cross'],
    ['the swapped station removed shows the default', ['ECR', 'KGX'], 'East Croydon'],
  ])('with %s', async (_rule, stationIds, expectedName) => {
    const { widget, publishSnapshot } = await installWidget();
    await widget.pressButton(SWAP);
    await publishSnapshot({ stationIds });
    expect(getStationName(widget)).toBe(expectedName);
  });

  test.each([
    ['10:08', 'Updated 10:08'],
    ['10:01', 'Updated 10:05'],
  ])('with a board from %s leaves the newer board showing', async (time, expectedText) => {
    const { widget, publishSnapshot } = await installWidget();
    await publishSnapshot({ board: createWidgetAnswer('ECR', { generatedAt: at(time) }) });
    expect(widget.listTexts()).toContain(expectedText);
  });

  test('with no stations asks for one', async () => {
    const { widget } = await installWidget({ stationIds: [] });
    expect(widget.listTexts()).toEqual(['Choose a station']);
  });
});
