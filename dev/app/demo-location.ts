import type { LocationService } from '@train-times/app/src/platform/location/types';
import { reaction } from 'mobx';
import type { DemoControls } from './demo-controls';

/** The place chosen in the dev panel, or the device's own when none is. */
export function demoLocation({ settings }: DemoControls, device: LocationService): LocationService {
  return {
    permission: async () => (settings.place ? 'granted' : device.permission()),
    requestPermission: async () => (settings.place ? 'granted' : device.requestPermission()),
    watch(precision, onReading) {
      let stopDevice: (() => void) | undefined;
      const stopFollowing = reaction(
        () => settings.place,
        (place) => {
          stopDevice?.();
          stopDevice = place ? undefined : device.watch(precision, onReading);
          if (place) onReading({ lat: place.lat, lon: place.lon, accuracyMetres: 5, metresPerSecond: 0 });
        },
        { fireImmediately: true },
      );
      return () => {
        stopFollowing();
        stopDevice?.();
      };
    },
  };
}
