import type { Station } from '@train-times/core/api/stations';
import { distanceMetres, type Place } from '@train-times/core/geometry/place';
import type { NearbyStation } from '@train-times/core/stations/station-directory';
import { makeAutoObservable, observableRef, when } from 'mobx';
import type { Fix, LocationReading, LocationService } from '../platform/location/types';
import type { Permission } from '../platform/permission';
import type { Stations } from './stations';

const NEARBY_COUNT = 10;
const MOVED_METRES = 200;

/** Where the user is, and the stations around them. None of it leaves the phone. */
export class Whereabouts {
  /** Null until the system has said. */
  permission: Permission | null = null;
  fix: Fix | null = null;
  /** Location is allowed, but the device cannot find itself. */
  isUnavailable = false;
  /** Where the nearest stations were last worked out. It lags the fix, so that jitter does not swap boards. */
  anchor: Place | null = null;
  private readonly location: LocationService;
  private readonly stations: Stations;

  constructor(location: LocationService, stations: Stations) {
    this.location = location;
    this.stations = stations;
    makeAutoObservable<this, 'location'>(this, { location: false, fix: observableRef, anchor: observableRef });
  }

  get nearby(): NearbyStation[] {
    return this.anchor ? this.stations.directory.nearest(this.anchor, NEARBY_COUNT) : [];
  }

  get nearestRail(): Station | null {
    return this.anchor && (this.stations.directory.nearest(this.anchor, 1, 'rail')[0]?.station ?? null);
  }

  async requestPermission(): Promise<void> {
    this.setPermission(await this.location.requestPermission().catch(() => 'refused' as const));
  }

  /** Follows the user, from when they allow it until the returned function is called. */
  watch(): () => void {
    let stopReadings: (() => void) | undefined;
    void this.location
      .permission()
      .catch(() => 'unasked' as const)
      .then((permission) => this.setPermission(permission));
    const stopWaiting = when(
      () => this.permission === 'granted',
      () => (stopReadings = this.location.watch('rough', (reading) => this.take(reading))),
    );
    return () => {
      stopWaiting();
      stopReadings?.();
    };
  }

  private setPermission(permission: Permission): void {
    this.permission = permission;
    if (permission === 'refused') this.fix = this.anchor = null;
  }

  private take(reading: LocationReading): void {
    this.isUnavailable = reading === 'unavailable';
    this.setPermission(reading === 'refused' ? 'refused' : 'granted');
    if (typeof reading === 'string') return;
    this.fix = reading;
    if (!this.anchor || distanceMetres(this.anchor, reading) > MOVED_METRES) this.anchor = reading;
  }
}
