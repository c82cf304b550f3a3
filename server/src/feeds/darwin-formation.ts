import type { Formation } from '@train-times/core/api/service';

export type Coach = Formation['coaches'][number];

type Text = string | null | undefined;

const oneOf = <Word extends string>(words: readonly Word[], text: Text) =>
  words.find((word) => word === text?.toLowerCase()) ?? null;

/** Reads the words for a coach that the live boards and the Push Port share. */
export function coachFittings(coachClass: Text, toilet: Text, toiletStatus: Text): Pick<Coach, 'seating' | 'toilet'> {
  return {
    seating: oneOf(['first', 'standard', 'mixed'], coachClass),
    toilet: toiletStatus === 'NotInService' ? null : oneOf(['standard', 'accessible'], toilet),
  };
}

/** Darwin knows a train's coaches and nothing else of its make-up. A length of 0 is unknown. */
export function darwinFormation(length: number, coaches: Coach[], isReversed: boolean): Formation | null {
  const carriages = length || coaches.length;
  if (carriages === 0) return null;
  // Darwin can list sixteen coaches for a train of eight, with no sign of which are running.
  const running = coaches.length === carriages ? coaches : [];
  return {
    carriages,
    coaches: isReversed ? running.toReversed() : running,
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
