import type { Departure, Journey } from '@train-times/core/api/departures';
import { parseTimeOfDay, railClock } from '@train-times/core/time/rail-time';
import { formatMinutes } from '../ui/format-time';
import { dotted } from '../ui/phrases';
import type { Tone } from '../ui/theme';
import { trainStatus } from '../ui/train-status';

export const VEHICLE_NAMES = { train: 'Train', bus: 'Bus', ferry: 'Ferry' };

export const coachCount = (count: number) => `${count} ${count === 1 ? 'coach' : 'coaches'}`;

/** What stands under the time. Good news loses its colour when it is no longer live; a warning keeps it. */
export function expectedStatus(
  { expected, lateMinutes, isCancelled }: Departure,
  isLive: boolean,
): { tone: Tone; words: string; spokenWords: string } {
  const { tone } = trainStatus({ lateMinutes: lateMinutes ?? 0, isCancelled, isDelayUnknown: expected === 'Delayed' });
  const isTime = parseTimeOfDay(expected) !== null;
  return {
    tone: expected === 'No report' || (tone === 'good' && !isLive) ? 'muted' : tone,
    words: isTime ? `Exp ${expected}` : expected,
    spokenWords: isTime ? `expected ${expected}` : expected,
  };
}

export function viaWords({ destinations }: Departure): string {
  const vias = destinations.flatMap(({ via }) => via ?? []);
  const isShared = vias.length === destinations.length && new Set(vias).size === 1;
  return isShared ? vias[0]! : dotted(...destinations.map(({ name, via }) => via && `${name} ${via}`));
}

export function platformWords({ platform, formerPlatform }: Departure): string {
  if (platform === null) return 'no platform given';
  return formerPlatform === null ? `platform ${platform}` : `platform changed from ${formerPlatform} to ${platform}`;
}

/** "Arrives 08:40 · 28 min". */
export function arrivalWords({ arrivesAt, isArrivalUncertain, minutes }: Journey): string | null {
  if (arrivesAt === null) return null;
  const arrival = isArrivalUncertain ? 'Arrival delayed' : `Arrives ${railClock(Date.parse(arrivesAt))}`;
  return dotted(arrival, minutes !== null && formatMinutes(minutes));
}

function portionAdvice({ end, destinationName, dividesAtName }: NonNullable<Journey['portion']>): string {
  return `Travel in the ${end ? `${end} coaches` : `${destinationName} portion`}: divides at ${dividesAtName}`;
}

/** What could put a passenger on this train in the wrong place. */
export function warningsOf(departure: Departure, toName: string | null): { tone: Tone; words: string }[] {
  const { journey, bookedDestinationName, isCancelled } = departure;
  if (isCancelled) return [];
  if (journey?.isCallCancelled && toName) return [{ tone: 'bad', words: `No longer calls at ${toName}` }];
  const warnings = [
    bookedDestinationName && `No longer runs to ${bookedDestinationName}`,
    journey?.portion && portionAdvice(journey.portion),
  ];
  return warnings.flatMap((words) => (words ? { tone: 'warning', words } : []));
}

export const leaveWords = (minutes: number) => (minutes === 0 ? 'Leave now' : `Leave in ${formatMinutes(minutes)}`);
