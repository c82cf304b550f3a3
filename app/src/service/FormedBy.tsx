import type { ServiceDetail } from '@train-times/core/api/service';
import { dotted } from '../ui/phrases';
import { SectionHeading } from '../ui/SectionHeading';
import { trainStatus } from '../ui/train-status';
import { TrainRow } from './TrainRow';

type FormingTrain = NonNullable<ServiceDetail['formedBy']>;

function arrivalStatus({ scheduled, expected, lateMinutes, hasArrived }: FormingTrain['arrival']) {
  const [isCancelled, isDelayUnknown] = [expected === 'Cancelled', expected === 'Delayed'];
  const { tone, words } = trainStatus({ lateMinutes: lateMinutes ?? 0, isCancelled, isDelayUnknown });
  const verb = hasArrived ? 'Arrived' : lateMinutes === null ? 'Due in' : 'Gets in';
  return { tone, words: dotted(`${verb} at ${lateMinutes ? expected : scheduled}`, words) };
}

/** The incoming service whose train becomes this one. */
export function FormedBy({ train }: { train: FormingTrain }) {
  return (
    <>
      <SectionHeading title="This train comes in as" />
      <TrainRow train={train} status={arrivalStatus(train.arrival)} />
    </>
  );
}
