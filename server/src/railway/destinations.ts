import type { Call, Run, TimingPoint } from '@train-times/core/railway/run';

/**
 * The calls that a station announces for a train: its own, then those of each portion that leaves it later. A train
 * that is cancelled from there is still announced by where it was to go.
 */
export function announcedWays({ points, portions }: Run, index: number): TimingPoint[][] {
  const isCancelledHere = points[index]!.isCancelled;
  const divided = portions
    .filter(
      ({ kind, atIndex, isCancelled }) => kind === 'divides' && atIndex > index && (isCancelledHere || !isCancelled),
    )
    .map((portion) => [...points.slice(index + 1, portion.atIndex), ...portion.points]);

  return [points.slice(index + 1), ...divided].map((way) => {
    const calls = way.filter(({ kind }) => kind === 'call');
    const served = calls.filter(({ isCancelled }) => !isCancelled);
    return isCancelledHere || served.length === 0 ? calls : served;
  });
}

/** Where each of those ways ends, for when the feed does not say. */
export function destinationsOf(run: Run, index: number): Call['destinations'] {
  return announcedWays(run, index)
    .map((calls) => calls.at(-1) ?? run.points[index]!)
    .filter((end, place, ends) => ends.findIndex(({ name }) => name === end.name) === place)
    .map(({ crs, name }) => ({ id: crs ?? '', name, via: null }));
}
