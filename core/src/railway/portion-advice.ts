import type { Journey } from '../api/departures.ts';

export const COACHES_AT = { front: 'Front coaches', rear: 'Rear coaches' };

/** For example "Rear coaches only: divides at Horsham". */
export function describePortion({ end, destinationName, dividesAtName }: NonNullable<Journey['portion']>): string {
  return `${end ? COACHES_AT[end] : `${destinationName} portion`} only: divides at ${dividesAtName}`;
}
