import { encodePath, verticesOf } from '@train-times/core/geometry/path';
import type { Place } from '@train-times/core/geometry/place';
import { loadUndergroundTrack } from '@train-times/data/underground-track';
import { prefer } from './ways.ts';

/** Another line's track will do, for a train that has been sent along it. */
function trackBetween(lineId: string, from: string, to: string): Place[] | null {
  const links = loadUndergroundTrack().filter(
    ({ fromId, toId }) => (fromId === from && toId === to) || (fromId === to && toId === from),
  );
  const [link] = prefer(links, (other) => other.lineId === lineId);
  if (!link) return null;
  return link.fromId === from ? verticesOf(link.path) : verticesOf(link.path).reverse();
}

/** The track through some stops, as [lat, lon] pairs. Null unless all of it is known. */
export function routeShapeOf(lineId: string, stopIds: readonly string[]): [number, number][] | null {
  const legs = stopIds.slice(1).map((to, index) => trackBetween(lineId, stopIds[index]!, to));
  if (legs.length === 0 || !legs.every((leg) => leg !== null)) return null;
  return legs.flatMap((leg, index) => leg.slice(index === 0 ? 0 : 1)).map(({ lat, lon }) => [lat, lon]);
}

export function lineShapeOf(lineId: string): string[] {
  return loadUndergroundTrack().flatMap((link) => (link.lineId === lineId ? encodePath(link.path) : []));
}
