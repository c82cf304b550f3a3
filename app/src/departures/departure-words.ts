import type { Departure, Journey } from '@train-times/core/api/departures';
import { describePortion } from '@train-times/core/railway/portion-advice';
import { railClock } from '@train-times/core/time/rail-time';
import { formatMinutes } from '../ui/format-time';
import { dotted } from '../ui/phrases';
import type { Tone } from '../ui/theme';

/** Each place that heads the row, with its own via text. */
export function placesOf({ originName, destinations }: Departure): { name: string; via: string | null }[] {
  if (originName) return [{ name: `From ${originName}`, via: null }];
  return destinations.map(({ name, via }, index) => ({ name: index === 0 ? name : `& ${name}`, via }));
}

/** "Arrives 08:40 · 28 min". */
export function arrivalWords({ arrivesAt, isArrivalUncertain, minutes }: Journey): string | null {
  if (arrivesAt === null) return null;
  const arrival = isArrivalUncertain ? 'Arrival delayed' : `Arrives ${railClock(Date.parse(arrivesAt))}`;
  return dotted(arrival, minutes !== null && formatMinutes(minutes));
}

/** What could put a passenger on this train in the wrong place. */
export function warningsOf(departure: Departure, toName: string | null): { tone: Tone; words: string }[] {
  const { journey, bookedDestinationName, isCancelled } = departure;
  if (isCancelled) return [];
  if (journey?.isCallCancelled && toName) return [{ tone: 'bad', words: `No longer calls at ${toName}` }];
  const warnings = [
    bookedDestinationName && `No longer runs to ${bookedDestinationName}`,
    journey?.portion && describePortion(journey.portion),
  ];
  return warnings.flatMap((words) => (words ? { tone: 'warning', words } : []));
}

/** Every reason opens with the same few words, which a row has no room for. */
export function shortReason(reason: string): string {
  return reason.replace(/^This (?:train|service) has been (\w)/, (_, initial: string) => initial.toUpperCase());
}

export const leaveWords = (minutes: number) => (minutes === 0 ? 'Leave now' : `Leave in ${formatMinutes(minutes)}`);
