import { departuresAnswer } from '@train-times/core/api/departures';
import { getExpectedStatus } from '@train-times/core/railway/train-status';
import { observer } from 'mobx-react-lite';
import { apiPath } from '../model/api';
import { freshnessOf } from '../model/freshness';
import { useLiveAnswer } from '../model/use-live-answer';
import { useNow } from '../model/use-now';
import { tubeRows } from '../underground/board-items';
import { trainSentence } from '../underground/tube-words';
import { StationRow, type StationRowProps } from './StationRow';

const WITHOUT_A_TRAIN = {
  live: 'No trains in the next 2 hours',
  waiting: 'Finding the next train…',
  offline: 'Live data unavailable',
  stale: 'Live data unavailable',
};

/** A station with its next train that is running. */
export const FavouriteRow = observer(function FavouriteRow(props: StationRowProps) {
  const live = useLiveAnswer(apiPath('/departures', { station: props.station.id }), departuresAnswer);
  const now = useNow();
  const freshness = freshnessOf(live, now);
  if (freshness === 'live' && props.station.type === 'underground') {
    const rows = tubeRows(live.answer?.departures ?? [], now);
    const soonest = rows.find(({ isArrivalOnly }) => !isArrivalOnly) ?? rows[0];
    return <StationRow {...props} detail={soonest ? trainSentence(soonest) : 'No trains in the next 30 minutes'} />;
  }
  const next = freshness === 'live' && live.answer?.departures.find(({ isCancelled }) => !isCancelled);
  if (!next) return <StationRow {...props} detail={WITHOUT_A_TRAIN[freshness]} />;
  const service = next.vehicle === 'train' ? next.scheduled : `${next.scheduled} ${next.vehicle}`;
  return <StationRow {...props} detail={`${service} to ${next.destinationName}`} status={getExpectedStatus(next)} />;
});
