import { Path1DEffectStyle, Skia } from '@shopify/react-native-skia';
import { grown, type Point } from '@train-times/core/map/plane';
import { worldPoints } from '@train-times/core/map/projection';
import type { Shapes } from '@train-times/core/map/shapes';
import type { StationRole } from '@train-times/core/map/station-markers';
import { TILE_POINTS, type Tile } from '@train-times/core/map/tiles';
import { interpolate } from 'react-native-reanimated';
import type { MapColours } from '../map-colours';
import { paintBitmap, PIXELS_PER_POINT, type Bitmap } from './bitmap';
import type { Geography } from './geography';
import type { Ink, Pen } from './pen';

/** Wide enough for any mark that stands outside a tile and reaches into it. */
const BLEED_POINTS = 12;
const UNDERGROUND_FROM_ZOOM = 9;
const SLEEPERS_FROM_ZOOM = 13.5;
const SLEEPERS = Skia.PathEffect.MakeDash([11, 11]);
const CHEVRON = Skia.Path.MakeFromSVGString('M-2.4 -1.9H-.6L1.6 0L-.6 1.9H-2.4L-.2 0Z')!;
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

export function paintTile({ box, zoom }: Tile, geography: Geography, colours: MapColours): Bitmap {
  const scale = worldPoints(zoom);
  const reach = grown(box, BLEED_POINTS / scale);
  const onTile = ({ x, y }: Point) => ({ x: (x - box.left) * scale, y: (y - box.top) * scale });
  const linesOf = (shapes: Shapes) => shapes.linesIn(reach, zoom).map((line) => line.map(onTile));

  return paintBitmap({ width: TILE_POINTS, height: TILE_POINTS }, (pen) => {
    const land = geography.coast.ringsIn(reach, zoom).map((ring) => ring.map(onTile));
    pen.flood(colours.water);
    pen.lines(land, { colour: colours.land }, { colour: colours.shore, width: 1 / PIXELS_PER_POINT });

    for (const { id, colour, shapes } of zoom >= UNDERGROUND_FROM_ZOOM ? geography.underground : []) {
      const width = interpolate(zoom, [UNDERGROUND_FROM_ZOOM, 12, 16], [0.6, 1.7, 3.2], 'clamp');
      const aside = (LANES[id] ?? 0) * width;
      const ink = { colour: colours.lines[id] ?? colour, width };
      pen.from({ x: aside / 3, y: aside }, () => pen.lines(linesOf(shapes), ink));
    }

    pen.lines(linesOf(geography.track), ...trackInks(zoom, colours));
    pen.lines(linesOf(geography.route), ...routeInks(zoom, colours));
    for (const { at, role } of geography.stations.markedIn(reach, zoom).reverse()) {
      paintStation(pen, onTile(at), role, zoom, colours);
    }
  });
}

function trackInks(zoom: number, { track, land }: MapColours): Ink[] {
  const width = interpolate(zoom, [5, 8, 11, 13, SLEEPERS_FROM_ZOOM, 17], [0.5, 1, 1.6, 2.4, 3.6, 5.5], 'clamp');
  const line = { colour: track, width };
  return zoom < SLEEPERS_FROM_ZOOM ? [line] : [line, { colour: land, width: width - 1.8, pattern: SLEEPERS }];
}

function routeInks(zoom: number, { ink, land }: MapColours): Ink[] {
  const line = { colour: ink, width: interpolate(zoom, [5, 10, 17], [2, 4.5, 6.5], 'clamp') };
  return zoom < 10 ? [line] : [line, { colour: land, width: 1, pattern: CHEVRONS }];
}

function paintStation(pen: Pen, at: Point, role: StationRole, zoom: number, colours: MapColours): void {
  const radius = markerRadius(role, zoom);
  const isPickedOut = role === 'home' || role === 'destination' || role === 'call';
  pen.disc(at, radius, { colour: isPickedOut ? colours.ink : colours.muted });
  pen.disc(at, radius * 0.64, { colour: colours.raised });
  if (role === 'home') pen.disc(at, radius * 0.34, { colour: colours.ink });
}
