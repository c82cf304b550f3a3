import type { ServiceDetail } from '../api/service.ts';
import { describePortion } from '../railway/portion-advice.ts';
import { toIso } from '../time/instant.ts';
import { railClock } from '../time/rail-time.ts';
import { createWidgetRow } from '../widgets/row.ts';
import type { Progress, TimedPoint } from './progress.ts';
import { followState, type FollowState } from './state-schema.ts';
import { findPortionToTravelIn, type OnwardStop } from './stops.ts';

type FollowContent = Omit<FollowState, 'isLive' | 'generatedAt' | 'updatedTime' | 'endsAt' | 'hasEnded'>;

function getHeadline({ phase, boarding, alighting, nextCall }: Progress): string {
  switch (phase) {
    case 'waiting':
      return `Leaves ${boarding.name}`;
    case 'travelling':
      return nextCall.isReported ? `At ${nextCall.name}` : `Next stop ${nextCall.name}`;
    case 'approaching':
      return 'Your stop is next';
    case 'arrived':
      return alighting.isReported ? 'Arrived' : 'Should have arrived';
    case 'cancelled':
      return 'Cancelled';
    case 'stopCancelled':
      return `No longer calls at ${alighting.name}`;
  }
}

function describeJourney({ phase, boarding, alighting }: Progress, destinationName: string): string {
  if (phase === 'cancelled') return `${boarding.name} to ${alighting.name}`;
  const location = alighting.name === destinationName ? '' : ` at ${alighting.name}`;
  if (alighting.likelyAt === null) return `Arrival${location} delayed`;
  return `Arrives ${railClock(alighting.likelyAt)}${location}`;
}

/** The `expected` text that a board would show for `point`. */
function getExpectedText(point: TimedPoint, { phase }: Progress): string {
  if (phase === 'cancelled' || phase === 'stopCancelled') return 'Cancelled';
  if (phase === 'arrived' && !point.isReported) return 'No report';
  return point.lateMinutes === 0 ? 'On time' : (point.expected ?? point.actual)!;
}

function getFormerPlatform({ phase, boarding }: Progress, previous: FollowState | null): string | null {
  if (phase !== 'waiting' || previous?.phase !== 'waiting' || boarding.platform === null) return null;
  return boarding.platform === previous.row.platform ? previous.formerPlatform : previous.row.platform;
}

/** Formats `progress` for display. `previous` supplies the platform that was shown before. */
export function createFollowContent(
  service: ServiceDetail,
  stop: OnwardStop,
  progress: Progress,
  previous: FollowState | null,
): FollowContent {
  const { phase, boarding, alighting, nextCallIndex } = progress;
  const isCancelled = phase === 'cancelled' || phase === 'stopCancelled';
  const showsDeparture = phase === 'waiting' || phase === 'cancelled';
  const point = showsDeparture ? boarding : alighting;
  const destinationName = service.destinations.map(({ name }) => name).join(' & ');
  const vehicleSuffix = service.vehicle === 'train' ? '' : ` ${service.vehicle}`;
  const trainName = `${boarding.scheduled}${vehicleSuffix} to ${destinationName}`;
  const formerPlatform = getFormerPlatform(progress, previous);
  const portion = isCancelled ? null : findPortionToTravelIn(service, stop, nextCallIndex);

  const row = createWidgetRow(
    {
      serviceId: service.serviceId,
      scheduled: point.scheduled,
      scheduledAt: toIso(point.scheduledAt),
      expected: getExpectedText(point, progress),
      expectedAt: toIso(point.likelyAt),
      lateMinutes: point.lateMinutes,
      isCancelled,
      platform: point.platform,
      formerPlatform,
      destinationName: showsDeparture ? destinationName : alighting.name,
      vehicle: showsDeparture ? service.vehicle : 'train',
    },
    Date.parse(service.generatedAt),
  );
  // A board shows only forecasts, so the row would label a reported arrival as "Exp".
  const status =
    phase === 'arrived' && point.isReported && point.lateMinutes !== 0 ? `Arr ${point.actual!}` : row.status;

  return {
    phase,
    trainName,
    boardingName: boarding.name,
    stopName: alighting.name,
    headline: getHeadline(progress),
    row: followState.shape.row.parse({ ...row, status }),
    caption: showsDeparture ? describeJourney(progress, destinationName) : `The ${trainName}`,
    portionAdvice: portion && describePortion(portion),
    reason: service.reason,
    formerPlatform,
    lateMinutes: point.lateMinutes,
    departsAt: isCancelled ? null : boarding.likelyAt,
    arrivesAt: isCancelled ? null : alighting.likelyAt,
  };
}
