import { screen } from 'expo-router/testing-library';
import { press } from './support/actions';
import { launch } from './support/launch';

test('imperial units apply to the board', async () => {
  await launch();
  await press('Settings');
  await press('Imperial (miles)', 'radio');
  await press('Back');
  expect(screen.getByText(/^100 yd/)).toBeVisible();
});

test('favourites can be reordered and removed', async () => {
  const { storage } = await launch({ path: '/settings', preferences: { favourites: ['VIC', 'GTW', 'BTN'] } });
  await press('Put Brighton first');
  await press('Remove Gatwick Airport from favourites');
  expect(JSON.parse(storage.read('preferences')).value.favourites).toEqual(['BTN', 'VIC']);
});

test('credits the data, and shows the safety notice again', async () => {
  await launch({ path: '/settings' });
  for (const source of [/National Rail Enquiries/, /TfL Open Data/, /Network Rail/, /OpenStreetMap/]) {
    expect(screen.getAllByText(source)[0]).toBeVisible();
  }
  await press('Safety notice');
  expect(screen.getByText(/Freight and other non-passenger trains are never shown/)).toBeVisible();
});
