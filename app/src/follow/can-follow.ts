import type { ServiceDetail } from '@train-times/core/api/service';
import { getProgress } from '@train-times/core/follow/progress';
import type { OnwardStop } from '@train-times/core/follow/stops';

/** Whether the service is live and has yet to reach `stop`. */
export function canFollowTo(service: ServiceDetail, stop: OnwardStop): boolean {
  return service.isLive && ['waiting', 'travelling', 'approaching'].includes(getProgress(service, stop).phase);
}
