import type { Call, Run } from '@train-times/core/railway/run';
import { announcedWays } from '../destinations.ts';
import type { Reference } from './reference.ts';

/** Where a station announces that a train goes, with its via text. A false destination stands in for every real one. */
export function announcedDestinations(
  run: Run,
  index: number,
  falseDestination: string | undefined,
  reference: Reference,
): Call['destinations'] {
  const here = run.points[index]!;
  const destinations = announcedWays(run, index).map((way) => {
    const calls = way.map(({ tiploc }) => tiploc!);
    const tiploc = falseDestination ?? calls.at(-1) ?? here.tiploc!;
    const via = reference.via(here.crs ?? '', tiploc, calls);
    return { id: reference.crsOf(tiploc) ?? tiploc, name: reference.nameOf(tiploc), via };
  });
  return destinations.filter(({ id }, position) => destinations.findIndex((other) => other.id === id) === position);
}
