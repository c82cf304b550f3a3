import { trainsAnswer } from '@train-times/core/api/trains';
import { getTrainStatus } from '@train-times/core/railway/train-status';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import { apiPath } from '../model/api';
import { freshnessOf } from '../model/freshness';
import { useLiveAnswer } from '../model/use-live-answer';
import { useNow } from '../model/use-now';
import { TrainRow } from '../service/TrainRow';
import { EmptyState } from '../ui/EmptyState';
import { LoadingRows } from '../ui/LoadingRows';
import { SectionHeading } from '../ui/SectionHeading';

/** The running trains that have a headcode. Several can share one, in different parts of the country. */
export const TrainResults = observer(function TrainResults({ headcode }: { headcode: string }) {
  const live = useLiveAnswer(apiPath('/trains', { headcode }), trainsAnswer);
  const freshness = freshnessOf(live, useNow());
  const trains = live.answer?.trains ?? [];
  const advice = 'Search for a station that it calls at instead.';
  if (freshness === 'waiting') return <LoadingRows label="Looking for the train" />;
  if (freshness !== 'live')
    return <EmptyState glyph={CloudOff} title="Headcode search is unavailable" advice={advice} />;
  if (trains.length === 0)
    return <EmptyState glyph={SearchX} title={`No train is running as ${headcode}`} advice={advice} />;
  return (
    <>
      <SectionHeading title={`Running as ${headcode}`} />
      {trains.map((train) => (
        <TrainRow key={train.serviceId} train={train} status={getTrainStatus(train)} />
      ))}
    </>
  );
});
