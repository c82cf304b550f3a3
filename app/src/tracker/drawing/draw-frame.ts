import { FilterMode, MipmapMode, Skia, type SkCanvas, type SkPaint, type SkPicture } from '@shopify/react-native-skia';
import { toScreen, type Viewport } from '@train-times/core/map/camera';
import { labelBox } from '@train-times/core/map/labels';
import { overlap, type Box } from '@train-times/core/map/plane';
import { metresPerPoint, toWorld } from '@train-times/core/map/projection';
import { blankWhereabouts, locate } from '@train-times/core/motion/motion';
import type { Instant } from '@train-times/core/time/instant';
import { PIXELS_PER_POINT, type Bitmap } from './bitmap';
import { drawStretch, drawTrains } from './draw-trains';
import type { Easel } from './easel';
import type { PaintedTile, PlacedLabel, SceneTrains, SceneUser } from './scene';

export const FADE_MS = 200;

/** All that one frame shows. */
export interface Frame {
  readonly viewport: Viewport;
  readonly tiles: readonly PaintedTile[];
  readonly labels: readonly PlacedLabel[];
  readonly trains: SceneTrains;
  readonly user: SceneUser | null;
  /** On the trains' clock. */
  readonly now: Instant;
}

/** Copies a bitmap onto whole pixels, which keeps it sharp and leaves no seam between tiles. */
function drawBitmap(canvas: SkCanvas, { image, pixels }: Bitmap, box: Box, paint: SkPaint): void {
  'worklet';
  const snap = (points: number) => Math.round(points * PIXELS_PER_POINT) / PIXELS_PER_POINT;
  const left = snap(box.left);
  const top = snap(box.top);
  const onScreen = Skia.XYWHRect(left, top, snap(box.right) - left, snap(box.bottom) - top);
  canvas.drawImageRectOptions(image, pixels, onScreen, FilterMode.Linear, MipmapMode.None, paint);
}

function drawTiles(canvas: SkCanvas, { tilePaint }: Easel, { viewport, tiles }: Frame): void {
  'worklet';
  const screen = { left: 0, top: 0, right: viewport.width, bottom: viewport.height };
  for (const { box, bitmap } of tiles) {
    const { x: left, y: top } = toScreen(viewport, { x: box.left, y: box.top });
    const { x: right, y: bottom } = toScreen(viewport, { x: box.right, y: box.bottom });
    const onScreen = { left, top, right, bottom };
    if (overlap(onScreen, screen)) drawBitmap(canvas, bitmap, onScreen, tilePaint);
  }
}

function drawUser(canvas: SkCanvas, { userPaint }: Easel, { viewport, user }: Frame): void {
  'worklet';
  if (!user) return;
  const { x, y } = toScreen(viewport, user.at);
  const disc = (radius: number, colour: SceneUser['colour'], opacity: number) => {
    userPaint.setColor(colour);
    userPaint.setAlphaf(opacity);
    canvas.drawCircle(x, y, radius, userPaint);
  };
  disc(Math.max(13, user.accuracyMetres / metresPerPoint(user.at, viewport.zoom)), user.colour, 0.16);
  disc(7.5, Skia.Color('white'), 1);
  disc(5.25, user.colour, 1);
}

function drawLabels(canvas: SkCanvas, { labelPaint }: Easel, { viewport, labels, now }: Frame): void {
  'worklet';
  const taken: Box[] = [];
  for (const { bitmap, anchor, offset, shownAt } of labels) {
    const world = 'path' in anchor ? toWorld(locate(anchor, now, blankWhereabouts())) : anchor;
    const box = labelBox({ at: toScreen(viewport, world), size: bitmap }, offset);
    // Labels are arranged a few times a second. If a zoom or a train brings two together sooner, the lesser gives way.
    if (taken.some((other) => overlap(box, other))) continue;
    taken.push(box);
    labelPaint.setAlphaf(Math.min(1, Math.abs(Date.now() - shownAt) / FADE_MS));
    drawBitmap(canvas, bitmap, box, labelPaint);
  }
}

export function drawFrame(easel: Easel, frame: Frame): SkPicture {
  'worklet';
  const { viewport, trains, now } = frame;
  const canvas = easel.recorder.beginRecording(Skia.XYWHRect(0, 0, viewport.width, viewport.height));
  drawTiles(canvas, easel, frame);
  drawStretch(canvas, easel, viewport, trains, now);
  drawUser(canvas, easel, frame);
  drawTrains(canvas, easel, viewport, trains);
  drawLabels(canvas, easel, frame);
  return easel.recorder.finishRecordingAsPicture();
}
