import { encodePath, lengthMetres, pathThrough } from '@train-times/core/geometry/path';
import type { Place } from '@train-times/core/geometry/place';
import type { Bounds } from '@train-times/core/track/track-lines';
import { merge } from 'topojson-client';
import type { Polygon, Topology } from 'topojson-specification';
import * as z from 'zod';
import { simplifyLine } from './simplify.ts';
import type { Sources } from './sources.ts';

const BRITAIN_TOLERANCE_METRES = 20;
const NEIGHBOURS_TOLERANCE_METRES = 300;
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

export function buildCoast(sources: Sources) {
  const rings = [
    ...britain(sources).map((ring) => simplifyLine(ring, BRITAIN_TOLERANCE_METRES)),
    ...neighbours(sources).map((ring) => simplifyLine(ring, NEIGHBOURS_TOLERANCE_METRES)),
  ];
  const shores = rings
    .map(pathThrough)
    .filter((ring) => ring.lats.length > 3 && lengthMetres(ring) >= SHORTEST_SHORE_METRES);
  return { rings: shores.map(encodePath) };
}

function britain(sources: Sources): Place[][] {
  const { polygons, outline } = readAreas(sources, 'coast/gb-regions.topo.json', 'eer');
  return outline(polygons);
}

function neighbours(sources: Sources): Place[][] {
  const { polygons, outline } = readAreas(sources, 'coast/natural-earth-countries-10m.topo.json.gz', 'countries');
  const wanted = polygons.filter((polygon) => {
    const places = outline([polygon]).flat();
    return polygon.name === 'United Kingdom'
      ? places.every((place) => contains(NORTHERN_IRELAND, place))
      : places.some((place) => contains(EXTENT, place));
  });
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
  return {
    polygons: objects[layer]!.geometries.flatMap((geometry) =>
      geometry.arcs.map((rings) => ({ type: 'Polygon' as const, arcs: rings, name: geometry.properties.name })),
    ),
    /** The rings around the polygons taken together, without the borders between them. */
    outline: (polygons: Polygon[]) =>
      merge(topology, polygons)
        .coordinates.flat()
        .map((ring) => ring.map(([lon, lat]): Place => ({ lat: lat!, lon: lon! }))),
  };
}

function heldWithin({ south, west, north, east }: Bounds, { lat, lon }: Place): Place {
  return { lat: Math.min(north, Math.max(south, lat)), lon: Math.min(east, Math.max(west, lon)) };
}

function contains({ south, west, north, east }: Bounds, { lat, lon }: Place): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}
