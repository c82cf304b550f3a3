import type { ServiceDetail } from '@train-times/core/api/service';
import { useMemo } from 'react';
import { useAppModel } from '../model/app-model';
import { LiveAnswer } from '../model/live-answer';
import { useWatch } from '../model/use-watch';
import { requestService } from './request-service';
import { servicePath } from './service-path';

/** A service's detail, kept current while the screen shows. Read it inside an `observer`. */
export function useService(serviceId: string): LiveAnswer<ServiceDetail> {
  const { api } = useAppModel();
  const live = useMemo(() => new LiveAnswer(api, () => servicePath(serviceId), requestService), [api, serviceId]);
  useWatch(live);
  return live;
}
