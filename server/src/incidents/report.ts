import type { Incident, IncidentDetail } from '@train-times/core/api/incidents';

/** All that a feed says of one incident: the part that is listed, and the rest. */
export interface Report extends Pick<IncidentDetail, 'description' | 'updatedAt' | 'withdrawn'> {
  readonly incident: Incident;
}
