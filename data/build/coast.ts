import { contains, type Bounds } from '@train-times/core/geometry/bounds';
import { lengthMetres, pathThrough } from '@train-times/core/geometry/path';
import type { Place } from '@train-times/core/geometry/place';
import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';
import * as z from 'zod';
import { encodeLine, simplifyLine, type Line } from './line.ts';
import { bringAshore, encloses, outline } from './shore.ts';
import { lonLat, type Sources } from './sources.ts';

/** Only land with a railway is looked at closely. */
const TOLERANCE_METRES = { withRailway: 30, islands: 150, neighbours: 500 };
const SHORTEST_SHORE_METRES = 1500;

const EXTENT: Bounds = { south: 43, west: -14, north: 66, east: 16 };
const NORTHERN_IRELAND: Bounds = { south: 54, west: -8.3, north: 55.35, east: -5.4 };

const pair = z.tuple([z.number(), z.number()]);
const polygonArcs = z.array(z.array(z.int()));
const properties = z.object({ name: z.string().optional() });
const area = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), arcs: polygonArcs.transform((arcs) => [arcs]), properties }),
  z.object({ type: z.literal('MultiPolygon'), arcs: z.array(polygonArcs), properties }),
]);

export function buildCoast(sources: Sources, stations: readonly Place[]) {
  const shores = britain(sources).map((ring) =>
    stations.some((station) => encloses(ring, station))
      ? bringAshore(simplifyLine(ring, TOLERANCE_METRES.withRailway), stations)
      : simplifyLine(ring, TOLERANCE_METRES.islands),
  );
  const overseas = neighbours(sources).map((ring) => simplifyLine(ring, TOLERANCE_METRES.neighbours));
  return { rings: [...shores, ...overseas].filter(isWorthDrawing).map(encodeLine) };
}

function isWorthDrawing(ring: Line): boolean {
  return ring.length > 3 && lengthMetres(pathThrough(ring)) >= SHORTEST_SHORE_METRES;
}

function britain(sources: Sources): Line[] {
  return outline(readAreas(sources, 'coast/gb-regions.topo.json', 'eer').flatMap((region) => region.rings));
}

function neighbours(sources: Sources): Line[] {
  const countries = readAreas(sources, 'coast/natural-earth-countries-10m.topo.json.gz', 'countries');
  const wanted = countries.flatMap(({ name, rings }) =>
    name === 'United Kingdom'
      ? rings.filter((ring) => ring.every((place) => contains(NORTHERN_IRELAND, place)))
      : rings.filter((ring) => ring.some((place) => contains(EXTENT, place))),
  );
  return outline(wanted).map((ring) => ring.map((place) => heldWithin(EXTENT, place)));
}

function readAreas(sources: Sources, file: string, layer: string) {
  const { arcs, transform, objects } = sources.json(
    file,
    z.object({
      arcs: z.array(z.array(pair)),
      transform: z.object({ scale: pair, translate: pair }),
      objects: z.object({ [layer]: z.object({ geometries: z.array(area) }) }),
    }),
  );
  const topology: Topology = { type: 'Topology', arcs, transform, objects: {} };
  return objects[layer]!.geometries.map((geometry) => {
    const { coordinates } = feature(topology, { type: 'MultiPolygon', arcs: geometry.arcs }).geometry;
    return { name: geometry.properties.name, rings: z.array(z.array(lonLat)).parse(coordinates.flat()) };
  });
}

function heldWithin({ south, west, north, east }: Bounds, { lat, lon }: Place): Place {
  return { lat: Math.min(north, Math.max(south, lat)), lon: Math.min(east, Math.max(west, lon)) };
}
