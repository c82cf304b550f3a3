import CheapRuler from 'cheap-ruler';
import * as fc from 'fast-check';
import { pathThrough } from '../geometry/path.ts';

/** A constructed line of 8 km or more that heads north by bends. */
export const windingLine = fc
  .array(fc.integer({ min: -400, max: 400 }), { minLength: 40, maxLength: 60 })
  .map((sways) => pathThrough(sways.map((sway, i) => ({ lat: 52 + i * 0.002, lon: -1 + sway / 1e5 }))));

export function metresOffPath(path, { lat, lon }) {
  const ruler = new CheapRuler(lat, 'meters');
  const line = path.lats.map((vertexLat, i) => [path.lons[i], vertexLat]);
  return ruler.distance(ruler.pointOnLine(line, [lon, lat]).point, [lon, lat]);
}
