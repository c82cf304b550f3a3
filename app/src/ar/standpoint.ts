import { isWalking, TRAIL_MS, type TimedFix } from '@train-times/core/ar/walking';
import { distanceMetres, type Place } from '@train-times/core/geometry/place';
import type { Clock, Instant } from '@train-times/core/time/instant';
import { makeAutoObservable, observableRef } from 'mobx';
import type { LocationReading, LocationService } from '../platform/location/types';

const POOR_ACCURACY_METRES = 50;
const NEW_ORIGIN_METRES = 30;

/** Exactly where the user stands, how sure that is, and whether they are standing at all. */
export class Standpoint {
  /** The middle of the scene. It lags the fix, so that the track is not laid out again every second. */
  origin: Place | null = null;
  /** The device could not find itself at the last try. */
  isLost = false;
  private trail: readonly TimedFix[] = [];
  private readonly location: LocationService;
  private readonly clock: Clock;

  constructor(location: LocationService, clock: Clock) {
    this.location = location;
    this.clock = clock;
    makeAutoObservable<this, 'location' | 'clock' | 'trail'>(this, {
      location: false,
      clock: false,
      origin: observableRef,
      trail: observableRef,
    });
  }

  get fix(): TimedFix | null {
    return this.trail.at(-1) ?? null;
  }

  get isPoor(): boolean {
    return this.isLost || (this.fix?.accuracyMetres ?? 0) > POOR_ACCURACY_METRES;
  }

  isWalking(now: Instant): boolean {
    return isWalking(this.trail, now);
  }

  watch(): () => void {
    return this.location.watch('exact', (reading) => this.take(reading));
  }

  private take(reading: LocationReading): void {
    this.isLost = typeof reading === 'string';
    if (typeof reading === 'string') return;
    const at = this.clock.now();
    this.trail = [...this.trail.filter((fix) => at - fix.at <= TRAIL_MS), { ...reading, at }];
    if (!this.origin || distanceMetres(this.origin, reading) > NEW_ORIGIN_METRES) this.origin = reading;
  }
}
