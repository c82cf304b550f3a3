import type { Bounds } from '../geometry/bounds.ts';

/**
 * "All trains" is asked for by fixed tiles, the smallest about 110 km by 90 km. Everyone who looks at a region then
 * shares one answer, and no request says where in it the user is.
 */
const GRID: Bounds = { south: 49, west: -8.5, north: 61, east: 3.5 };
const TILE_SIZES = [
  { prefix: 's', latDeg: 1, lonDeg: 1.5 },
  { prefix: 'm', latDeg: 2, lonDeg: 3 },
];
const WHOLE_COUNTRY = 'gb';
const MOST_TILES_IN_VIEW = 4;

const TILES_BY_SIZE = TILE_SIZES.map(({ prefix, latDeg, lonDeg }) => {
  const tiles: [string, Bounds][] = [];
  for (let row = 0, south = GRID.south; south < GRID.north; row++, south += latDeg) {
    for (let column = 0, west = GRID.west; west < GRID.east; column++, west += lonDeg) {
      tiles.push([`${prefix}-${column}-${row}`, { south, west, north: south + latDeg, east: west + lonDeg }]);
    }
  }
  return tiles;
});
const AREAS = new Map([[WHOLE_COUNTRY, GRID], ...TILES_BY_SIZE.flat()]);

const overlap = (a: Bounds, b: Bounds) =>
  a.south <= b.north && a.north > b.south && a.west <= b.east && a.east > b.west;

/** The areas to ask for so as to have every train in a view: four at most. */
export function areasCovering(view: Bounds): string[] {
  for (const tiles of TILES_BY_SIZE) {
    const inView = tiles.filter(([, bounds]) => overlap(bounds, view));
    if (inView.length <= MOST_TILES_IN_VIEW) return inView.map(([area]) => area);
  }
  return [WHOLE_COUNTRY];
}

export function boundsOfArea(area: string): Bounds | null {
  return AREAS.get(area) ?? null;
}
