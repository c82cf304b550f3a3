import { MINUTE_MS, SECOND_MS } from '@train-times/core/time/instant';
import { permissionOf } from '../permission';
import { fixOf } from './fix';
import type { LocationService } from './types';

const OPTIONS = {
  rough: { maximumAge: 2 * MINUTE_MS, timeout: 10 * SECOND_MS },
  exact: { enableHighAccuracy: true, timeout: 20 * SECOND_MS },
};

const isRefusal = (error: GeolocationPositionError) => error.code === error.PERMISSION_DENIED;

// expo-location's watch never reports in a browser, so this uses the browser's own.
export const deviceLocation: LocationService = {
  permission: async () => permissionOf({ status: (await navigator.permissions.query({ name: 'geolocation' })).state }),
  requestPermission: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(isRefusal(error) ? 'refused' : 'granted'),
        OPTIONS.rough,
      );
    }),
  watch(precision, onReading) {
    const id = navigator.geolocation.watchPosition(
      (position) => onReading(fixOf(position)),
      (error) => onReading(isRefusal(error) ? 'refused' : 'unavailable'),
      OPTIONS[precision],
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};
