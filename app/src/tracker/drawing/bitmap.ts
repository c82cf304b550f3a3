import { Skia, type SkImage, type SkRect } from '@shopify/react-native-skia';
import type { Size } from '@train-times/core/map/plane';
import { PixelRatio } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { Pen } from './pen';

export const PIXELS_PER_POINT = PixelRatio.get();

/** Something painted once, which a frame has only to copy. Its size is in points. */
export interface Bitmap extends Size {
  readonly image: SkImage;
  readonly pixels: SkRect;
}

/** Paints in main memory, because an image on the graphics card belongs to the thread that made it. */
export function paintBitmap(size: Size, paint: (pen: Pen) => void, pixelsPerPoint = PIXELS_PER_POINT): Bitmap {
  const width = Math.ceil(size.width * pixelsPerPoint);
  const height = Math.ceil(size.height * pixelsPerPoint);
  const surface = Skia.Surface.Make(width, height)!;
  const canvas = surface.getCanvas();
  canvas.scale(pixelsPerPoint, pixelsPerPoint);
  paint(new Pen(canvas));
  const image = surface.makeImageSnapshot();
  surface.dispose();
  const pixels = Skia.XYWHRect(0, 0, width, height);
  return { image, pixels, width: width / pixelsPerPoint, height: height / pixelsPerPoint };
}

function dispose(images: SkImage[]): void {
  'worklet';
  for (const image of images) image.dispose();
}

/** Frees bitmaps that have just been taken out of the scene. The UI thread does it, after it has seen that change. */
export function discard(bitmaps: readonly Bitmap[]): void {
  if (bitmaps.length === 0) return;
  scheduleOnUI(
    dispose,
    bitmaps.map(({ image }) => image),
  );
}
