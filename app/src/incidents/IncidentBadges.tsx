import type { Incident } from '@train-times/core/api/incidents';
import { Badge } from '../ui/Badge';
import { getBadges } from './incident-words';

export function IncidentBadges({ incident, hasEnded = false }: { incident: Incident; hasEnded?: boolean }) {
  return getBadges(incident).map(({ label, tone }) => (
    <Badge key={label} label={label} tone={hasEnded ? 'muted' : tone} />
  ));
}
