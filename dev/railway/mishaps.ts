import { chance, pick } from './chance.ts';
import type { Mishap, Train } from './model.ts';
import { CAUSES } from './reasons.ts';
import { carriesPassengers } from './train.ts';

/** What befalls a train: its service's script, or else the luck of the hour. About four in five have no trouble. */
export function mishapOf({ service, hour }: Train): Mishap | null {
  if (service.pattern.timedAt || !carriesPassengers(service.pattern)) return service.mishap;
  const roll = chance(service.index, hour);
  if (roll >= 0.22) return null;

  const earlyCalls = service.stops.slice(0, Math.ceil(service.stops.length / 2)).filter(({ isCall }) => isCall);
  const at = pick(earlyCalls, service.index, hour, 1).location.crs!;
  const cause = pick(CAUSES.slice(0, -1), service.index, hour, 2);
  const minutes = 3 + Math.floor(chance(service.index, hour, 3) ** 3 * 20);
  if (roll < 0.015) return { kind: 'cancelled', cause };
  if (roll < 0.03) return { kind: 'held', at, minutes: Math.min(minutes + 4, 12), cause };
  if (roll < 0.06) return { kind: 'startsLate', minutes, cause };
  if (roll < 0.09) return { kind: 'changesPlatform', at };
  return { kind: 'slowed', at, minutes, cause };
}
