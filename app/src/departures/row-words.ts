import { describePlatform, getExpectedStatus } from '@train-times/core/railway/train-status';
import { coachCount } from '../service/coach-words';
import { dotted, spoken } from '../ui/phrases';
import type { Tone } from '../ui/theme';
import { toneAsOf } from '../ui/tone-as-of';
import { arrivalWords, leaveWords, placesOf, shortReason, warningsOf } from './departure-words';
import type { RailRow } from './rail-rows';

const VEHICLE_NAMES = { bus: 'Bus', ferry: 'Ferry' };

function badgesOf({ departure: { vehicle, journey, originName }, mayHaveGone }: RailRow) {
  const badges: { label: string; tone: Tone }[] = [];
  if (vehicle !== 'train') badges.push({ label: VEHICLE_NAMES[vehicle], tone: 'warning' });
  if (mayHaveGone) badges.push({ label: originName ? 'May have arrived' : 'May have left', tone: 'muted' });
  else if (journey?.isFirstToArrive) badges.push({ label: 'First to arrive', tone: 'good' });
  return badges;
}

/** Everything that a row says, and all of it again as one sentence for a screen reader. */
export function rowWords(row: RailRow, isLive: boolean, toName: string | null) {
  const { departure, leaveInMinutes } = row;
  const { scheduled, originName, operator, carriages, journey, reason } = departure;
  const status = getExpectedStatus(departure);
  const words = {
    status: { ...status, tone: toneAsOf(status.tone, isLive) },
    places: placesOf(departure),
    arrival: journey && arrivalWords(journey),
    train: dotted(operator, carriages !== null && coachCount(carriages)),
    warnings: warningsOf(departure, toName),
    reason: reason ? shortReason(reason) : null,
    badges: badgesOf(row),
    leave: leaveInMinutes === null ? null : leaveWords(leaveInMinutes),
  };
  const destinations = words.places.map(({ name, via }) => (via ? `${name} ${via}` : name)).join(' ');
  const label = spoken(
    originName ? `${scheduled} from ${originName}` : `${scheduled} to ${destinations}`,
    words.status.spokenWords,
    !departure.isCancelled && describePlatform(departure),
    ...words.badges.map((badge) => badge.label),
    ...words.warnings.map((warning) => warning.words),
    words.arrival,
    words.leave,
    words.train,
    words.reason,
  );
  return { ...words, label };
}

export type RowWords = ReturnType<typeof rowWords>;
