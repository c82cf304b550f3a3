// Toasts ask for this, and Reanimated's own mock lacks it.
require('react-native-reanimated/mock').useReducedMotion = () => false;

// A test turns the setting on with `useReducedMotion.mockReturnValue(true)`.
jest.mock('@train-times/app/src/platform/reduced-motion', () => ({ useReducedMotion: jest.fn() }));
beforeEach(() => {
  require('@train-times/app/src/platform/reduced-motion').useReducedMotion.mockReturnValue(false);
});

// Nothing has a size under Jest, and a list of no size draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(70),
  };
});
