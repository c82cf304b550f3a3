import { deviceWidgets } from '@train-times/app/src/platform/widgets/device-widgets.ios';
import { createWidget } from 'expo-widgets';

const mockEvents = [];

jest.mock('expo-widgets', () => ({
  widgetsDirectory: 'file:///group/ExpoWidgets/',
  createWidget: jest.fn((kind) => ({ reload: () => mockEvents.push(`reload ${kind}`) })),
}));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn((uri) => ({ uri })),
  File: jest.fn(({ uri }, name) => ({ write: (text) => mockEvents.push(`write ${uri}${name} ${text}`) })),
}));

beforeEach(async () => {
  mockEvents.length = 0;
  await deviceWidgets.publish({ stations: [] });
});

test('writes the snapshot to the app group before it reloads the widget', () => {
  expect(mockEvents).toEqual([
    'write file:///group/ExpoWidgets/widget-snapshot.json {"version":1,"value":{"stations":[]}}',
    'write file:///group/ExpoWidgets/widget-snapshot.spare.json {"version":1,"value":{"stations":[]}}',
    'reload DeparturesWidget',
  ]);
});

test('Babel compiles the layout to the string that the native constructor requires', () => {
  expect(createWidget).toHaveBeenLastCalledWith('DeparturesWidget', expect.any(String));
});
