import type { Formation } from '@train-times/core/api/service';
import { coachFittings, darwinFormation, type Coach } from '../darwin-formation.ts';
import { wireFormation, type WireService } from './wire.ts';

function parseCoaches(formation: WireService['formation']): Coach[] {
  return (formation?.coaches ?? []).map(({ number, coachClass, toilet, loading, loadingSpecified }) => ({
    label: number ?? '',
    ...coachFittings(coachClass, toilet?.Value, toilet?.status),
    loadingPercent: loadingSpecified ? loading : null,
  }));
}

export function parseFormation(service: WireService): Formation | null {
  const here = parseCoaches(service.formation);
  const earlierCalls = service.previousCallingPoints[0]?.callingPoint ?? [];
  const earlier = earlierCalls.map(({ formation }) => parseCoaches(wireFormation.parse(formation)));
  // Loading is measured as a train leaves a station, so until it has left this one the last measure stands.
  const measured = [...earlier, here].findLast(
    (coaches) => coaches.length === here.length && coaches.some(({ loadingPercent }) => loadingPercent !== null),
  );
  return darwinFormation(service.length, measured ?? here, service.isReverseFormation);
}
