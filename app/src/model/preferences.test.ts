import { expect, test } from 'vitest';
import { memoryStorage } from '../../../test/support/memory-storage.ts';
import { Preferences } from './preferences';

test('opens format 1 whole', () => {
  const storage = memoryStorage();
  storage.write(
    'preferences',
    '{"version":1,"value":{"selectedStationId":"KGX","nearestMode":false,"destinationFilterId":"YRK","favourites":["ECR","940GZZLUOXC"],"widgetStationId":"ECR","units":"imperial","safetyAcceptedAt":"2027-01-01T09:00:00.000Z"}}',
  );
  expect(new Preferences(storage).current).toEqual({
    selectedStationId: 'KGX',
    nearestMode: false,
    destinationFilterId: 'YRK',
    favourites: ['ECR', '940GZZLUOXC'],
    widgetStationId: 'ECR',
    units: 'imperial',
    safetyAcceptedAt: '2027-01-01T09:00:00.000Z',
  });
});

test.each(['', 'null', '[]', '{"version":1,"val', '\0\0\0', '{"version":1,"value":7}'])(
  'loses nothing when its file has become %j',
  (damage) => {
    const storage = memoryStorage();
    new Preferences(storage).toggleFavourite('KGX');
    storage.write('preferences', damage);
    expect(new Preferences(storage).current.favourites).toEqual(['KGX']);
  },
);

test('a bad value costs only itself', () => {
  const storage = memoryStorage({
    preferences: { units: 'furlongs', favourites: ['KGX', 4, 'ECR'], nearestMode: false },
  });
  expect(new Preferences(storage).current).toMatchObject({
    units: 'metric',
    favourites: ['KGX', 'ECR'],
    nearestMode: false,
  });
});

test('with storage full, keeps what was saved and saves the rest when there is room', () => {
  const storage = memoryStorage();
  const preferences = new Preferences(storage);
  preferences.toggleFavourite('KGX');
  storage.isFull = true;
  preferences.toggleFavourite('ECR');
  expect(preferences.isUnsaved).toBe(true);
  expect(new Preferences(storage).current.favourites).toEqual(['KGX']);

  storage.isFull = false;
  preferences.save();
  expect(preferences.isUnsaved).toBe(false);
  expect(new Preferences(storage).current.favourites).toEqual(['KGX', 'ECR']);
});
