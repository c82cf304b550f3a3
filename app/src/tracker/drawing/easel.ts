import { BlendMode, PaintStyle, Skia, StrokeCap, StrokeJoin, type SkRSXform } from '@shopify/react-native-skia';

/** The Skia objects that every frame uses again. */
export function makeEasel() {
  'worklet';
  // Bitmaps have their soft edges painted in, and smoothing a tile's edge would show the seam.
  const bitmapPaint = () => {
    const paint = Skia.Paint();
    paint.setAntiAlias(false);
    return paint;
  };
  const tilePaint = bitmapPaint();
  tilePaint.setBlendMode(BlendMode.Src);
  const stretchPaint = Skia.Paint();
  stretchPaint.setStyle(PaintStyle.Stroke);
  stretchPaint.setStrokeCap(StrokeCap.Round);
  stretchPaint.setStrokeJoin(StrokeJoin.Round);
  return {
    recorder: Skia.PictureRecorder(),
    tilePaint,
    stretchPaint,
    spritePaint: bitmapPaint(),
    labelPaint: bitmapPaint(),
    userPaint: Skia.Paint(),
    transforms: [] as SkRSXform[],
  };
}

export type Easel = ReturnType<typeof makeEasel>;
