import { AppRegistry, NativeModules, Platform } from 'react-native';
import { memoryStorage } from '../../support/memory-storage';
import { PRO_ENTITLEMENT } from '../../support/pro-answers';
import { at } from '../../support/rail-answers';
import { createWidgetAnswer } from '../../support/widget-answers';

export const INSTALL_ID = '3f0c9a54-7d0e-4f0b-9a55-0d6f3c1b2a10';
export const SIZES = {
  small: { widgetName: 'SmallDepartures', width: 160, height: 190 },
  medium: { widgetName: 'MediumDepartures', width: 340, height: 190 },
  large: { widgetName: 'LargeDepartures', width: 340, height: 400 },
};
const STATION_NAMES = { ECR: 'East Croydon', VIC: 'London Victoria', KGX: 'London Kings Cross' };

// The library's own JavaScript runs. Only its native module is replaced, which it looks up when first imported.
Platform.OS = 'android';
NativeModules.AndroidWidget = {};
const { registerWidgetTask } = require('@train-times/app/src/platform/widgets/register-widget-task.android');
const { publishSnapshot } = require('@train-times/app/src/widgets/android/publish-snapshot');

const flattenTree = (node) => [node, ...node.children.flatMap(flattenTree)];

function createSnapshot({ stationIds = ['ECR', 'VIC', 'KGX'], entitlement = PRO_ENTITLEMENT, board = null } = {}) {
  return {
    apiUrl: 'http://server.test',
    installId: INSTALL_ID,
    entitlement,
    offlineGraceSeconds: 259_200,
    maxLiveAgeSeconds: 600,
    settingsUrl: 'traintimes://widgets',
    stations: stationIds.map((id) => ({ id, name: STATION_NAMES[id], url: `traintimes://station/${id}` })),
    board,
    lightColours: {},
    darkColours: {},
  };
}

function createFakeServer() {
  const server = {
    isReachable: true,
    entitlement: PRO_ENTITLEMENT,
    getBoard: createWidgetAnswer,
    requests: [],
    async fetch(address, { headers }) {
      if (!server.isReachable) throw new TypeError('Network request failed');
      const { pathname, searchParams } = new URL(address);
      server.requests.push({ pathname, headers });
      const body = pathname === '/widget' ? await server.getBoard(searchParams.get('station')) : server.entitlement;
      return new Response(JSON.stringify(body));
    },
  };
  return server;
}

/** Simulates the home screen: it sends events to the headless task, and records the view trees that are drawn. */
export function createLauncher() {
  let now = Date.parse(at('10:05'));
  const server = createFakeServer();
  const storage = memoryStorage();
  const clock = { now: () => now };
  const widgets = [];

  Object.assign(NativeModules.AndroidWidget, {
    drawWidgetById: (trees, _widgetName, widgetId) => widgets[widgetId].drawings.push(trees),
    getWidgetInfo: async (name) => widgets.map(({ info }) => info).filter(({ widgetName }) => widgetName === name),
  });
  const registration = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTask({ apiUrl: 'http://server.test', fetch: server.fetch, clock, storage });
  const [, getTask] = registration.mock.lastCall;

  async function addWidget(size = SIZES.medium) {
    const info = { ...size, widgetId: widgets.length };
    const sendEvent = (widgetAction, clickAction) => getTask()({ ...info, widgetAction, clickAction });
    const listProps = () => flattenTree(widget.drawings.at(-1).light).map(({ props }) => props);
    const widget = {
      info,
      drawings: [],
      sendEvent,
      getRootProps: () => listProps()[0],
      listTexts: () => listProps().flatMap(({ text }) => text || []),
      findButton: (label) => listProps().find(({ accessibilityLabel }) => accessibilityLabel === label),
      pressButton: (label) => sendEvent('WIDGET_CLICK', widget.findButton(label).clickAction),
    };
    widgets.push(widget);
    await sendEvent('WIDGET_ADDED');
    return widget;
  }

  return {
    server,
    storage,
    addWidget,
    setTime: (instant) => (now = Date.parse(instant)),
    publishSnapshot: (options) => publishSnapshot(createSnapshot(options), storage, clock),
  };
}

/** A launcher with one widget, added after the app published a snapshot. */
export async function installWidget({ size, ...snapshotOptions } = {}) {
  const launcher = createLauncher();
  launcher.server.entitlement = snapshotOptions.entitlement ?? PRO_ENTITLEMENT;
  await launcher.publishSnapshot(snapshotOptions);
  return { ...launcher, widget: await launcher.addWidget(size) };
}
