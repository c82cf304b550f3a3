import { MINUTE_MS } from '@train-times/core/time/instant';
import * as Location from 'expo-location';
import { permissionOf } from '../permission';
import { fixOf } from './fix';
import type { LocationService } from './types';

const OPTIONS = {
  rough: { accuracy: Location.Accuracy.Balanced, distanceInterval: 25 },
  exact: { accuracy: Location.Accuracy.Highest, distanceInterval: 0, timeInterval: 1000 },
};

export const deviceLocation: LocationService = {
  permission: () => Location.getForegroundPermissionsAsync().then(permissionOf),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(permissionOf),
  watch(precision, onReading) {
    const subscription = Location.getLastKnownPositionAsync({ maxAge: 2 * MINUTE_MS })
      .then((recent) => {
        if (recent) onReading(fixOf(recent));
        return Location.watchPositionAsync(
          OPTIONS[precision],
          (position) => onReading(fixOf(position)),
          () => onReading('unavailable'),
        );
      })
      .catch(() => onReading('unavailable'));
    return () => void subscription.then((started) => started?.remove());
  },
};
