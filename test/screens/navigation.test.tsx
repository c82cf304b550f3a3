import { useReducedMotion } from '@train-times/app/src/platform/reduced-motion';
import { screen } from 'expo-router/testing-library';
import { press } from './support/actions';
import { launch } from './support/launch';

test.each([
  [false, 'default'],
  [true, 'fade'],
])('when reduced motion is %s, a screen opens with the %s transition', async (isReduced, expected) => {
  useReducedMotion.mockReturnValue(isReduced);
  await launch();
  await press('Settings');
  expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.stackAnimation).toBe(expected);
});
