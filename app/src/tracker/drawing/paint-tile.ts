import { Path1DEffectStyle, Skia } from '@shopify/react-native-skia';
import { grown, type Box, type Point } from '@train-times/core/map/plane';
import { metresPerPoint, worldPoints } from '@train-times/core/map/projection';
import type { Shapes } from '@train-times/core/map/shapes';
import type { StationRole } from '@train-times/core/map/station-markers';
import { TILE_POINTS, type Tile } from '@train-times/core/map/tiles';
import { interpolate } from 'react-native-reanimated';
import type { MapColours } from '../map-colours';
import { paintBitmap, PIXELS_PER_POINT, type Bitmap } from './bitmap';
import type { Geography } from './geography';
import type { Pen } from './pen';

/** Wide enough for any mark that stands outside a tile and reaches into it. */
const BLEED_POINTS = 16;
const PLATFORM_METRES = 220;
const CHEVRONS_FROM_ZOOM = 10;
const UNDERGROUND_FROM_ZOOM = 9;
const SLEEPERS_FROM_ZOOM = 13.5;
const SLEEPERS = Skia.PathEffect.MakeDash([11, 11]);
const CHEVRON = Skia.Path.MakeFromSVGString('M-2.8 -2.1H-.7L2 0L-.7 2.1H-2.8L-.1 0Z')!;
const CHEVRONS = Skia.PathEffect.MakePath1D(CHEVRON, 36, 18, Path1DEffectStyle.Rotate)!;

/** Lines that share track are moved aside by this many of their own widths, so that each can be seen. */
const LANES: Record<string, number> = { district: 1, 'hammersmith-city': -1, metropolitan: -2 };

const MARKER_SIZES: Record<StationRole, number> = {
  home: 1.9,
  destination: 1.9,
  call: 1.5,
  city: 1.3,
  town: 1.3,
  hub: 1.2,
  rail: 0.9,
  undergroundHub: 1,
  underground: 0.75,
};

export function markerRadius(role: StationRole, zoom: number): number {
  return MARKER_SIZES[role] * interpolate(zoom, [5, 10, 13, 16], [2, 2.8, 4.2, 5.6], 'clamp');
}

/** One tile being painted, with its share of the geography in its own points. */
interface Painting {
  readonly pen: Pen;
  readonly zoom: number;
  readonly colours: MapColours;
  readonly linesOf: (shapes: Shapes) => Point[][];
  readonly onTile: (world: Point) => Point;
  /** The part of the world whose marks can touch the tile. */
  readonly reach: Box;
}

export function paintTile({ box, zoom }: Tile, geography: Geography, colours: MapColours): Bitmap {
  const scale = worldPoints(zoom);
  const reach = grown(box, BLEED_POINTS / scale);
  const onTile = ({ x, y }: Point) => ({ x: (x - box.left) * scale, y: (y - box.top) * scale });
  const linesOf = (shapes: Shapes) => shapes.linesIn(reach, zoom).map((line) => line.map(onTile));
  return paintBitmap({ width: TILE_POINTS, height: TILE_POINTS }, (pen) => {
    for (const paint of [paintLand, paintPlatforms, paintUnderground, paintTrack, paintRoute, paintStations]) {
      paint({ pen, zoom, colours, linesOf, onTile, reach }, geography);
    }
  });
}

function paintLand({ pen, zoom, colours, onTile, reach }: Painting, { coast }: Geography): void {
  const rings = coast.ringsIn(reach, zoom).map((ring) => ring.map(onTile));
  pen.flood(colours.water);
  pen.lines(rings, { colour: colours.land }, { colour: colours.shore, width: 1 / PIXELS_PER_POINT });
}

/** A conventional sign: the data says where a station is, but not the shape of its platforms. */
function paintPlatforms(
  { pen, zoom, colours, linesOf, onTile, reach }: Painting,
  { stations, track }: Geography,
): void {
  if (zoom < SLEEPERS_FROM_ZOOM) return;
  const radius = PLATFORM_METRES / 2 / metresPerPoint({ x: reach.left, y: reach.top }, zoom);
  const ink = { colour: colours.platform, width: interpolate(zoom, [SLEEPERS_FROM_ZOOM, 17], [13, 30]) };
  for (const { at, station } of stations.markedIn(grown(reach, radius / worldPoints(zoom)), zoom)) {
    if (station.type === 'rail') pen.within(onTile(at), radius, () => pen.lines(linesOf(track), ink));
  }
}

function paintUnderground({ pen, zoom, colours, linesOf }: Painting, { underground }: Geography): void {
  if (zoom < UNDERGROUND_FROM_ZOOM) return;
  const width = interpolate(zoom, [UNDERGROUND_FROM_ZOOM, 12, 17], [0.5, 1.5, 3.2]);
  for (const { id, colour, shapes } of underground) {
    const aside = (LANES[id] ?? 0) * width;
    pen.from({ x: aside / 3, y: aside }, () =>
      pen.lines(linesOf(shapes), { colour: colours.lines[id] ?? colour, width }),
    );
  }
}

function paintTrack({ pen, zoom, colours, linesOf }: Painting, { track }: Geography): void {
  const width = interpolate(zoom, [5, 8, 11, 13, SLEEPERS_FROM_ZOOM, 17], [0.5, 1, 1.5, 2.4, 3.4, 5.5], 'clamp');
  const sleepers = zoom < SLEEPERS_FROM_ZOOM ? [] : [{ colour: colours.land, width: width - 2, pattern: SLEEPERS }];
  pen.lines(linesOf(track), { colour: colours.track, width }, ...sleepers);
}

function paintRoute({ pen, zoom, colours, linesOf }: Painting, { route }: Geography): void {
  const width = interpolate(zoom, [5, CHEVRONS_FROM_ZOOM, 17], [2, 5.5, 7], 'clamp');
  const chevrons = zoom < CHEVRONS_FROM_ZOOM ? [] : [{ colour: colours.land, width: 1, pattern: CHEVRONS }];
  pen.lines(linesOf(route), { colour: colours.route, width }, ...chevrons);
}

function paintStations({ pen, zoom, colours, onTile, reach }: Painting, { stations }: Geography): void {
  for (const { at, role } of stations.markedIn(reach, zoom).reverse()) {
    const radius = markerRadius(role, zoom);
    const isPickedOut = role === 'home' || role === 'destination' || role === 'call';
    pen.disc(onTile(at), radius, { colour: isPickedOut ? colours.ink : colours.muted });
    pen.disc(onTile(at), radius * 0.64, { colour: colours.raised });
    if (role === 'home') pen.disc(onTile(at), radius * 0.34, { colour: colours.ink });
  }
}
