import { HOUR_MS, MINUTE_MS, SECOND_MS, type Instant } from '@train-times/core/time/instant';
import { chance } from './chance.ts';
import type { Mishap, Train } from './model.ts';
import { indexOfCall, isBus } from './train.ts';

/** Shares of the running time that a late train wins back, and that a slowed one loses. */
const RECOVERY = 0.07;
const SLOWING = 0.6;

/** An arrival, departure or pass. */
export interface Movement {
  readonly index: number;
  readonly kind: 'arrival' | 'departure';
  readonly due: Instant;
  readonly happens: Instant;
  readonly isReported: boolean;
  readonly endsHold: boolean;
}

export const recovered = (lateMs: number, runningMs: number) => Math.max(0, lateMs - runningMs * RECOVERY);

/** What really happens, which the feeds learn only as it does. */
export function movementsOf(train: Train, mishap: Mishap | null, mishapIndex: number): Movement[] {
  const { service, hour } = train;
  const silentUntil = mishap?.kind === 'silent' ? indexOfCall(service, mishap.until) : -1;
  const gainsTime = chance(service.index, hour, 4) < 0.2;
  const movements: Movement[] = [];
  let lateMs = mishap?.kind === 'startsLate' ? mishap.minutes * MINUTE_MS : 0;
  let toLoseMs = mishap?.kind === 'slowed' ? mishap.minutes * MINUTE_MS : 0;

  const move = (index: number, kind: Movement['kind'], offsetMs: number | null) => {
    if (offsetMs === null) return;
    const due = hour * HOUR_MS + offsetMs;
    const runningMs = due - (movements.at(-1)?.due ?? due);
    const lostMs = index > mishapIndex ? Math.min(toLoseMs, runningMs * SLOWING) : 0;
    const endsHold = mishap?.kind === 'held' && index === mishapIndex && kind === 'departure';
    toLoseMs -= lostMs;
    lateMs =
      (lostMs > 0 ? lateMs + lostMs : recovered(lateMs, runningMs)) + (endsHold ? mishap.minutes * MINUTE_MS : 0);
    const isEarly = gainsTime && lateMs === 0 && kind === 'arrival' && runningMs >= 3 * MINUTE_MS;
    const happens = due + lateMs + (isEarly ? -20 : 10) * SECOND_MS;
    const isReported = !isBus(service.pattern) && !(index >= mishapIndex && index < silentUntil);
    movements.push({ index, kind, due, happens, isReported, endsHold });
  };
  service.stops.forEach((stop, index) => {
    move(index, 'arrival', stop.arrivalMs);
    move(index, 'departure', stop.departureMs);
  });
  return movements;
}
