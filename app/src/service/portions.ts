import type { ServiceDetail } from '@train-times/core/api/service';
import { COACHES_AT } from '@train-times/core/railway/portion-advice';

type Portion = ServiceDetail['portions'][number];

/** "Rear coaches to Bognor Regis". The feed does not always say which end. */
export function portionName({ kind, end, vehicle, callingPoints }: Portion): string {
  const part = kind === 'links' ? `Connecting ${vehicle}` : end ? COACHES_AT[end] : 'Portion';
  const farEnd = callingPoints.at(kind === 'joins' ? 0 : -1);
  return farEnd ? `${part} ${kind === 'joins' ? 'from' : 'to'} ${farEnd.name}` : part;
}

const MEETINGS = { divides: 'Divides here', joins: 'Joined here', links: 'Change here' };

/** What to say at the point where a portion meets the train. */
export function meetingWords(portion: Portion): string {
  return `${portion.isCancelled ? 'Cancelled' : MEETINGS[portion.kind]}: ${portionName(portion)}`;
}
