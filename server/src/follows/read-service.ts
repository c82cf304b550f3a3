import type { ServiceDetail } from '@train-times/core/api/service';
import { parseServiceId } from '@train-times/core/railway/service-id';
import { toIso, type Clock } from '@train-times/core/time/instant';
import type { RouteParts } from '../http/route-parts.ts';
import { serviceDetailOf } from '../railway/service-detail.ts';

export type RailParts = Pick<RouteParts, 'rail' | 'stations'>;

/** Returns what `GET /service/{id}` would, or null for an unknown rail service. Throws `FeedUnavailable`. */
export async function readService(
  { rail, stations }: RailParts,
  serviceId: string,
  clock: Clock,
): Promise<ServiceDetail | null> {
  const ref = parseServiceId(serviceId);
  const call = ref && (await rail.service(ref));
  if (!call) return null;
  const { value, stale, generatedAt } = call;
  return { ...serviceDetailOf(value, stations, clock.now()), stale, generatedAt: toIso(generatedAt) };
}
