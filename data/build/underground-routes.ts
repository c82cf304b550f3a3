import type { Branch, SourceLine } from './underground-source.ts';

/** Chains of branches that meet at a station, but that no train runs: those with all of `via` and not `avoiding`. */
const NOT_RUN: readonly { via: readonly string[]; avoiding?: string }[] = [
  { via: ['Ealing Broadway', 'Roding Valley'] },
  { via: ['Kensington (Olympia)', 'Upminster'] },
  { via: ['Battersea Power Station', 'Bank'] },
  { via: ['Mornington Crescent', 'Bank'] },
  { via: ['Goodge Street'], avoiding: 'Mornington Crescent' },
];

export function buildUndergroundRoutes(lines: readonly SourceLine[]) {
  const routes = lines.flatMap(({ id, branches }) =>
    branches
      .filter((branch) => !branches.some((other) => leadsTo(other, branch)))
      .flatMap((first) =>
        chainsFrom(first, branches)
          .filter(isRun)
          .map((stops) => ({ lineId: id, direction: first.direction, stopIds: stops.map((stop) => stop.id) })),
      ),
  );
  return { routes };
}

function leadsTo(branch: Branch, next: Branch): boolean {
  return branch !== next && branch.direction === next.direction && branch.stops.at(-1)!.id === next.stops[0]!.id;
}

function chainsFrom(branch: Branch, branches: readonly Branch[]): Branch['stops'][] {
  const others = branches.filter((other) => other !== branch);
  const onward = others.filter((next) => leadsTo(branch, next)).flatMap((next) => chainsFrom(next, others));
  return onward.length > 0 ? onward.map((stops) => [...branch.stops, ...stops.slice(1)]) : [branch.stops];
}

function isRun(stops: Branch['stops']): boolean {
  const callsAt = (name?: string) => stops.some((stop) => stop.name === name);
  return !NOT_RUN.some(({ via, avoiding }) => via.every(callsAt) && !callsAt(avoiding));
}
