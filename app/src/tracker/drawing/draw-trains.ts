import { Skia, type SkCanvas, type SkRect } from '@shopify/react-native-skia';
import { toScreen, type Viewport } from '@train-times/core/map/camera';
import { toWorld, worldPoints } from '@train-times/core/map/projection';
import { RADIANS_PER_DEGREE } from '@train-times/core/geometry/place';
import { blankWhereabouts, locate, traceStretch } from '@train-times/core/motion/motion';
import type { Instant } from '@train-times/core/time/instant';
import { interpolate } from 'react-native-reanimated';
import type { Easel } from './easel';
import { SPRITE_PIXELS_PER_POINT, SPRITE_POINTS } from './paint-sprites';
import type { SceneTrains } from './scene';

const SELECTED_SIZE = 1.3;
const STRETCH_STROKES = [
  { widthPoints: 22, opacity: 0.22 },
  { widthPoints: 7, opacity: 1 },
];

/** The stretch of track that the selected train is probably on. */
export function drawStretch(canvas: SkCanvas, easel: Easel, viewport: Viewport, trains: SceneTrains, now: Instant) {
  'worklet';
  if (!trains.selected) return;
  const { motion, colour } = trains.selected;
  const builder = Skia.PathBuilder.Make();
  traceStretch(motion, locate(motion, now, blankWhereabouts()), (lat, lon, isFirst) => {
    const { x, y } = toScreen(viewport, toWorld({ lat, lon }));
    if (isFirst) builder.moveTo(x, y);
    else builder.lineTo(x, y);
  });
  const path = builder.detach();
  easel.stretchPaint.setColor(colour);
  for (const { widthPoints, opacity } of STRETCH_STROKES) {
    easel.stretchPaint.setStrokeWidth(widthPoints);
    easel.stretchPaint.setAlphaf(opacity);
    canvas.drawPath(path, easel.stretchPaint);
  }
  path.dispose();
  builder.dispose();
}

/** Draws a fleet that has been placed. */
export function drawTrains(canvas: SkCanvas, easel: Easel, viewport: Viewport, trains: SceneTrains): void {
  'worklet';
  const { fleet, marks, sheet, fullSizeFromZoom, selected } = trains;
  const { zoom, width, height } = viewport;
  const { transforms } = easel;
  const scale = worldPoints(zoom);
  const origin = toScreen(viewport, { x: 0, y: 0 });
  const dartSize = interpolate(zoom, [5, 8, 11], [0.62, 0.95, 1.3], 'clamp');
  const fullSize = interpolate(zoom, [9, 12], [0.7, 1], 'clamp');
  const margin = SPRITE_POINTS.body;
  const sprites: SkRect[] = [];

  const add = (sprite: SkRect, sidePoints: number, x: number, y: number, size: number, radians: number) => {
    const cos = Math.cos(radians) * size;
    const sin = Math.sin(radians) * size;
    const half = sidePoints / 2;
    if (transforms.length === sprites.length) transforms.push(Skia.RSXform(1, 0, 0, 0));
    transforms[sprites.length]!.set(
      cos / SPRITE_PIXELS_PER_POINT,
      sin / SPRITE_PIXELS_PER_POINT,
      x - (cos - sin) * half,
      y - (sin + cos) * half,
    );
    sprites.push(sprite);
  };

  for (let i = 0; i < marks.length; i++) {
    const x = origin.x + fleet.xs[i]! * scale;
    const y = origin.y + fleet.ys[i]! * scale;
    if (x < -margin || y < -margin || x > width + margin || y > height + margin) continue;
    const { dart, body, glyph } = sheet.marks[marks[i]!]!;
    const radians = fleet.bearingsDeg[i]! * RADIANS_PER_DEGREE;
    const isSelected = selected !== null && i === marks.length - 1;
    if (isSelected || zoom >= fullSizeFromZoom) {
      const size = isSelected ? SELECTED_SIZE : fullSize;
      add(body, SPRITE_POINTS.body, x, y, size, radians);
      add(glyph, SPRITE_POINTS.glyph, x, y, size, 0);
    } else {
      add(dart, SPRITE_POINTS.dart, x, y, dartSize, radians);
    }
  }
  if (sprites.length > 0)
    canvas.drawAtlas(sheet.image, sprites, transforms.slice(0, sprites.length), easel.spritePaint);
}
