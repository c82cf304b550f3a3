import polyline from '@mapbox/polyline';
import { bearingDeg, distanceMetres, type Place } from './place.ts';

/** A line on the ground, of one vertex or more, with the distance along it to each. */
export interface Path {
  readonly lats: readonly number[];
  readonly lons: readonly number[];
  readonly metres: readonly number[];
}

export interface Pose extends Place {
  readonly bearingDeg: number;
}

export function pathThrough(places: readonly Place[]): Path {
  let total = 0;
  return {
    lats: places.map((place) => place.lat),
    lons: places.map((place) => place.lon),
    metres: places.map((place, i) => (total += distanceMetres(places[i - 1] ?? place, place))),
  };
}

export function verticesOf(path: Path): Place[] {
  return path.lats.map((lat, i) => ({ lat, lon: path.lons[i]! }));
}

export function lengthMetres(path: Path): number {
  return path.metres[path.metres.length - 1]!;
}

/** The index of the interval of a rising series that holds `value`; the first or last one if it lies outside. */
export function intervalAt(series: readonly number[], value: number): number {
  'worklet';
  let low = 0;
  let high = series.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (series[middle]! <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The place at a distance along a path, held at its ends, facing the way that the path runs there. */
export function poseAlong(path: Path, metres: number): Pose {
  const i = intervalAt(path.metres, metres);
  const next = Math.min(i + 1, path.metres.length - 1);
  const from = { lat: path.lats[i]!, lon: path.lons[i]! };
  const to = { lat: path.lats[next]!, lon: path.lons[next]! };
  const span = path.metres[next]! - path.metres[i]!;
  const share = span > 0 ? Math.min(1, Math.max(0, (metres - path.metres[i]!) / span)) : 0;
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: from.lon + (to.lon - from.lon) * share,
    bearingDeg: bearingDeg(from, to),
  };
}

/** The stretch of a path between two distances along it. */
export function slicePath(path: Path, fromMetres: number, toMetres: number): Path {
  const places: Place[] = [poseAlong(path, fromMetres)];
  for (let i = intervalAt(path.metres, fromMetres) + 1; i < path.metres.length - 1 && path.metres[i]! < toMetres; i++) {
    places.push({ lat: path.lats[i]!, lon: path.lons[i]! });
  }
  return pathThrough([...places, poseAlong(path, toMetres)]);
}

/** A path in Google's encoded polyline format, to five decimal places: about a metre. */
export function encodePath(path: Path): string {
  return polyline.encode(path.lats.map((lat, i) => [lat, path.lons[i]!]));
}

export function decodePath(encoded: string): Path {
  return pathThrough(polyline.decode(encoded).map(([lat, lon]) => ({ lat, lon })));
}
