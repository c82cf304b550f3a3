import type { ServiceDetail } from '@train-times/core/api/service';
import { getTrainStatus } from '@train-times/core/railway/train-status';
import { dotted } from '../ui/phrases';
import { SectionHeading } from '../ui/SectionHeading';
import { TrainRow } from './TrainRow';

type FormingTrain = NonNullable<ServiceDetail['formedBy']>;

function arrivalStatus({ scheduled, expected, lateMinutes, hasArrived }: FormingTrain['arrival']) {
  if (expected === 'No report') return { tone: 'muted', words: expected } as const;
  const [isCancelled, isDelayUnknown] = [expected === 'Cancelled', expected === 'Delayed'];
  const { tone, words } = getTrainStatus({ lateMinutes: lateMinutes ?? 0, isCancelled, isDelayUnknown });
  const arrival = hasArrived ? 'Has arrived' : `Due in at ${lateMinutes ? expected : scheduled}`;
  return { tone, words: dotted(arrival, words) };
}

/** The incoming service whose train becomes this one. */
export function FormedBy({ train }: { train: FormingTrain }) {
  return (
    <>
      <SectionHeading title="Formed by" />
      <TrainRow train={train} status={arrivalStatus(train.arrival)} />
    </>
  );
}
