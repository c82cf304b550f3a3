import type { IncidentDetail, UpcomingAnswer } from '@train-times/core/api/incidents';
import { useMemo } from 'react';
import { useAppModel, type AppModel } from '../model/app-model';
import { CURRENT_PATH, savedIncidents, UPCOMING_PATH } from './lists';

function findListed({ api, services }: AppModel, id: string): IncidentDetail | null {
  const held = (path: string) => api.answers.getQueryData<UpcomingAnswer>([path]);
  for (const list of [held(CURRENT_PATH) ?? savedIncidents(services.storage).read(), held(UPCOMING_PATH)]) {
    const incident = list?.incidents.find((each) => each.id === id);
    if (!list || !incident) continue;
    const description = [{ kind: 'paragraph' as const, spans: [{ text: incident.summary }] }];
    return { ...incident, description, updatedAt: null, withdrawn: null, stale: true, generatedAt: list.generatedAt };
  }
  return null;
}

/** As much of an incident as the list gave, to show at once while the rest is fetched, or if it cannot be. */
export function useListedIncident(id: string): IncidentDetail | null {
  const model = useAppModel();
  return useMemo(() => findListed(model, id), [model, id]);
}
