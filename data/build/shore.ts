import { intervalAt } from '@train-times/core/geometry/path';
import type { Place } from '@train-times/core/geometry/place';
import { indexLines, keyOf, type Line } from './line.ts';

/** A station further out than this really is at sea, as Ryde Pier Head is. */
const FURTHEST_ADRIFT_METRES = 120;
const FORESHORE_METRES = 20;

/**
 * The rings around areas taken together. A border is walked once in each direction, and so cancels out.
 * TopoJSON's own `merge` leaves the rings of the British source open.
 */
export function outline(areas: readonly Line[]): Line[] {
  const edgesFrom = new Map<string, Place[]>();
  for (const ring of areas) {
    ring.slice(1).forEach((to, i) => {
      const from = keyOf(ring[i]!);
      const back = edgesFrom.get(keyOf(to)) ?? [];
      const border = back.findIndex((place) => keyOf(place) === from);
      if (border >= 0) back.splice(border, 1);
      else if (from !== keyOf(to)) edgesFrom.set(from, [...(edgesFrom.get(from) ?? []), to]);
    });
  }

  const takeEdge = (from: Place) => edgesFrom.get(keyOf(from))?.pop();
  return areas.flat().flatMap((start) => {
    const ring = [start];
    for (let next = takeEdge(start); next; next = takeEdge(next)) ring.push(next);
    return ring.length > 1 ? [ring] : [];
  });
}

export function encloses(ring: Line, { lat, lon }: Place): boolean {
  let isInside = false;
  ring.forEach((to, i) => {
    const from = ring.at(i - 1)!;
    if (from.lat > lat === to.lat > lat) return;
    if (lon < from.lon + ((lat - from.lat) / (to.lat - from.lat)) * (to.lon - from.lon)) isInside = !isInside;
  });
  return isInside;
}

/** Pushes a generalised shore out around the waterside stations that it has left in the sea. */
export function bringAshore(ring: Line, stations: readonly Place[]): Line {
  const index = indexLines([ring]);
  const headlands = stations.flatMap((station) => {
    const [shore] = index.near(station, FURTHEST_ADRIFT_METRES);
    if (!shore || encloses(ring, station)) return [];
    const beyond = FORESHORE_METRES / shore.offsetMetres;
    return {
      segment: intervalAt(index.paths[0]!.metres, shore.alongMetres),
      lat: station.lat + (station.lat - shore.lat) * beyond,
      lon: station.lon + (station.lon - shore.lon) * beyond,
    };
  });
  return ring.flatMap((place, i) => [place, ...headlands.filter(({ segment }) => segment === i)]);
}
