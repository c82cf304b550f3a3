import type { Formation } from '@train-times/core/api/service';
import type { WireCoach, WireService } from './wire.ts';

const oneOf = <T extends string>(words: readonly T[], text: string | null | undefined) =>
  words.find((word) => word === text?.toLowerCase()) ?? null;

function parseCoach({
  number,
  coachClass,
  toilet,
  loading,
  loadingSpecified,
}: WireCoach): Formation['coaches'][number] {
  return {
    label: number ?? '',
    seating: oneOf(['first', 'standard', 'mixed'], coachClass),
    toilet: toilet?.status === 'NotInService' ? null : oneOf(['standard', 'accessible'], toilet?.Value),
    loadingPercent: loadingSpecified ? loading : null,
  };
}

/** The live boards know a train's coaches and nothing else of its make-up. */
export function parseFormation({ length, formation, isReverseFormation }: WireService): Formation | null {
  const coaches = formation?.coaches.map(parseCoach) ?? [];
  const carriages = length || coaches.length;
  if (carriages === 0) return null;
  if (isReverseFormation) coaches.reverse();
  return {
    carriages,
    // Darwin can list sixteen coaches for a train of eight, with no sign of which are running.
    coaches: coaches.length === carriages ? coaches : [],
    category: null,
    powerType: null,
    timingLoad: null,
    maxSpeedMph: null,
    seatingClasses: [],
    reservations: null,
    catering: null,
    operatingChars: [],
  };
}
