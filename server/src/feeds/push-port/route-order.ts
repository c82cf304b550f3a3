import { parseTimeOfDay } from '@train-times/core/time/rail-time';
import type { Element } from './element.ts';
import { timeStep } from './times.ts';

/** In the order that settles a tie. */
const KINDS = ['OPOR', 'OR', 'PP', 'OPIP', 'IP', 'DT', 'OPDT'];

/** Halfway through a stop, which is after a pass made as the train arrives and before one made as it leaves. */
function middleOf({ attributes: { wta, wtd, wtp } }: Element): number {
  const arrival = parseTimeOfDay(wta ?? wtp ?? wtd ?? '') ?? 0;
  return arrival + timeStep(arrival, parseTimeOfDay(wtd ?? '') ?? arrival) / 2;
}

/** The JSON form groups a schedule's locations by kind, each kind in order. This merges them by working time. */
export function inRouteOrder(children: readonly Element[]): Element[] {
  const groups = KINDS.map((kind) => children.filter(({ name }) => name === kind));
  const origin = groups.flat()[0];
  if (!origin) return [...children];

  const timed = groups.flatMap((group) => {
    let previous = middleOf(origin);
    let elapsed = 0;
    let furthest = -Infinity;
    return group.map((element) => {
      const time = middleOf(element);
      elapsed += timeStep(previous, time);
      previous = time;
      // A re-routed train's times can step back, but the order within a kind is known to be right.
      furthest = Math.max(furthest, elapsed);
      return { element, furthest };
    });
  });
  return [
    ...timed.sort((a, b) => a.furthest - b.furthest).map(({ element }) => element),
    ...children.filter(({ name }) => !KINDS.includes(name)),
  ];
}
