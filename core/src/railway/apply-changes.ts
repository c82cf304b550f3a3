import type { ServiceChanges } from '../api/service-changes.ts';
import type { ServiceDetail } from '../api/service.ts';

/** The whole service, from the one that is held and the server's answer to `?since=` its edition. */
export function applyChanges(held: ServiceDetail, answer: ServiceDetail | ServiceChanges): ServiceDetail {
  if (!('changes' in answer)) return answer;
  const { changes, pointChanges, ...freshness } = answer;
  const callingPoints = held.callingPoints.map((point, index) => ({ ...point, ...pointChanges[index] }));
  return { ...held, callingPoints, ...changes, ...freshness };
}
