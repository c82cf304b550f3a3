import { chance } from './chance.ts';
import { OPERATORS, STOCK, type Stock } from './fleet.ts';
import type { Progress } from './progress.ts';
import { metresFromLondon } from './running-times.ts';

export interface Coach {
  readonly number: string;
  readonly coachClass: 'Standard' | 'Mixed';
  readonly toilet: 'None' | 'Standard' | 'Accessible';
}

const UNIT_TOILETS = ['None', 'Accessible', 'Standard', 'None'] as const;

/** Front first. Empty unless the operator publishes them. */
export function coachesAt({ train, stops }: Progress, index: number): Coach[] {
  const { pattern } = train.service;
  const { supplies } = OPERATORS[pattern.operator];
  if (supplies !== 'coaches' && supplies !== 'loading') return [];
  const stock: Stock = STOCK[pattern.stock];
  return Array.from({ length: stops[index]!.length }, (_, i) => ({
    number: String(i + 1),
    coachClass: stock.seating === 'B' && i % UNIT_TOILETS.length === 0 ? 'Mixed' : 'Standard',
    toilet: UNIT_TOILETS[i % UNIT_TOILETS.length]!,
  }));
}

/** How full each coach was, out of 100. A train is weighed as it leaves a call, and is fullest near London. */
export function loadingAt({ train: { service, hour }, stops }: Progress, index: number): number[] | null {
  const { stop, departure } = stops[index]!;
  const isWeighed = OPERATORS[service.pattern.operator].supplies === 'loading';
  if (!isWeighed || !stop.isCall || departure?.state !== 'actual') return null;
  const crowding = Math.max(0.35, 1 - metresFromLondon(stop.location) / 120_000);
  return Array.from({ length: stop.carriages }, (_, i) =>
    Math.round(crowding * (20 + 75 * chance(service.index, hour, 5, i))),
  );
}
