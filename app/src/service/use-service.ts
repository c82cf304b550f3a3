import type { ServiceDetail } from '@train-times/core/api/service';
import type { ServiceChanges } from '@train-times/core/api/service-changes';
import { applyChanges } from '@train-times/core/railway/apply-changes';
import { useMemo } from 'react';
import { apiPath, type Api } from '../model/api';
import { useAppModel } from '../model/app-model';
import { LiveAnswer } from '../model/live-answer';
import { useWatch } from '../model/use-watch';
import { servicePath } from './service-path';

/** Once a service is held, only what has changed in it is downloaded. */
async function requestService(api: Api, path: string, held: ServiceDetail | undefined): Promise<ServiceDetail> {
  if (!held) return api.request(path);
  return applyChanges(
    held,
    await api.request<ServiceDetail | ServiceChanges>(apiPath(path, { since: held.edition ?? '' })),
  );
}

/** A service's detail, kept current while the screen shows. Read it inside an `observer`. */
export function useService(serviceId: string): LiveAnswer<ServiceDetail> {
  const { api } = useAppModel();
  const live = useMemo(() => new LiveAnswer(api, () => servicePath(serviceId), requestService), [api, serviceId]);
  useWatch(live);
  return live;
}
