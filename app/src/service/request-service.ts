import { serviceDetail, type ServiceDetail } from '@train-times/core/api/service';
import { serviceChanges } from '@train-times/core/api/service-changes';
import { applyChanges } from '@train-times/core/railway/apply-changes';
import { apiPath, type Api } from '../model/api';

/** Downloads a service, or only its changes if an earlier answer is `cached`. */
export async function requestService(
  api: Api,
  path: string,
  cached: ServiceDetail | undefined,
): Promise<ServiceDetail> {
  if (!cached) return api.requestValid(path, serviceDetail);
  const changesPath = apiPath(path, { since: cached.edition ?? '' });
  return applyChanges(cached, await api.requestValid(changesPath, serviceChanges.or(serviceDetail)));
}
