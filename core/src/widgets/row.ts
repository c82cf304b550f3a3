import type { Departure } from '../api/departures.ts';
import type { WidgetRow } from '../api/widget.ts';
import { describePlatform, getExpectedStatus } from '../railway/train-status.ts';
import { HOUR_MS, MINUTE_MS, toIso, type Instant } from '../time/instant.ts';

/** The fields of a `Departure` that a row is made from. */
export type RowSource = Pick<
  Departure,
  | 'serviceId'
  | 'scheduled'
  | 'scheduledAt'
  | 'expected'
  | 'expectedAt'
  | 'lateMinutes'
  | 'isCancelled'
  | 'platform'
  | 'formerPlatform'
  | 'destinationName'
  | 'vehicle'
  | 'underground'
>;

const VEHICLE_PREFIXES = { train: '', bus: 'Bus to ', ferry: 'Ferry to ' };
const SHORT_LINE_NAMES: Record<string, string> = { 'hammersmith-city': 'H&C', 'waterloo-city': 'W&C' };

/** The end of the minute of departure. A "Delayed" train has no such minute, so it gets an hour more. */
function getExpiry({ expected, expectedAt, scheduledAt }: RowSource, listedAt: Instant): Instant {
  const departsAt = Math.max(Date.parse(expectedAt ?? scheduledAt), listedAt);
  const endOfMinute = (Math.floor(departsAt / MINUTE_MS) + 1) * MINUTE_MS;
  return expected === 'Delayed' ? endOfMinute + HOUR_MS : endOfMinute;
}

function getRowStatus(departure: RowSource): ReturnType<typeof getExpectedStatus> {
  if (!departure.underground) return getExpectedStatus(departure);
  const { lineId, lineName } = departure.underground;
  return { tone: 'muted', words: SHORT_LINE_NAMES[lineId] ?? lineName, spokenWords: `${lineName} line` };
}

function describeService({ scheduled, vehicle, underground }: RowSource, destination: string): string {
  if (underground?.isArrivalOnly) return `Train arriving at ${scheduled}`;
  return vehicle === 'train' ? `${scheduled} to ${destination}` : `${scheduled} ${vehicle} to ${destination}`;
}

/**
 * Formats a departure so that native code can draw it without railway logic.
 * `listedAt` is when the train was last known not to have left.
 */
export function createWidgetRow(departure: RowSource, listedAt: Instant): WidgetRow {
  const { serviceId, scheduled, vehicle, isCancelled, formerPlatform } = departure;
  const { tone, words, spokenWords } = getRowStatus(departure);
  const platform = isCancelled ? null : departure.platform;
  const destination = departure.underground?.towards ?? departure.destinationName;
  const labelParts = [describeService(departure, destination), spokenWords];
  if (platform !== null) labelParts.push(describePlatform(departure));
  return {
    serviceId,
    time: scheduled,
    destination: VEHICLE_PREFIXES[vehicle] + destination,
    status: words,
    tone,
    platform,
    isPlatformChanged: platform !== null && formerPlatform !== null,
    isCancelled,
    lineId: departure.underground?.lineId ?? null,
    accessibilityLabel: labelParts.join(', '),
    expiresAt: toIso(getExpiry(departure, listedAt)),
  };
}
