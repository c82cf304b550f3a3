import {
  BlurStyle,
  ClipOp,
  FillType,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkFont,
  type SkPaint,
  type SkPath,
  type SkPathEffect,
} from '@shopify/react-native-skia';
import type { Box, Point } from '@train-times/core/map/plane';

/** With a `width` it strokes; without, it fills. */
export interface Ink {
  readonly colour: string;
  readonly width?: number;
  readonly pattern?: SkPathEffect;
  readonly isBlurred?: boolean;
}

const BLUR = Skia.MaskFilter.MakeBlur(BlurStyle.Normal, 1.4, true);

/** The few marks that the map is made of. It frees what it makes, which Skia does not do for itself in a browser. */
export class Pen {
  private readonly canvas: SkCanvas;

  constructor(canvas: SkCanvas) {
    this.canvas = canvas;
  }

  flood(colour: string): void {
    this.canvas.clear(Skia.Color(colour));
  }

  /** Draws with the origin moved to a point. */
  from({ x, y }: Point, draw: () => void): void {
    this.canvas.save();
    this.canvas.translate(x, y);
    draw();
    this.canvas.restore();
  }

  /** Draws only inside a circle. */
  within({ x, y }: Point, radius: number, draw: () => void): void {
    const circle = Skia.RRectXY(Skia.XYWHRect(x - radius, y - radius, 2 * radius, 2 * radius), radius, radius);
    this.canvas.save();
    this.canvas.clipRRect(circle, ClipOp.Intersect, true);
    draw();
    this.canvas.restore();
  }

  /** Goes over the lines with each ink in turn. A ring inside another is a hole. */
  lines(lines: readonly Point[][], ...inks: Ink[]): void {
    if (lines.length === 0) return;
    const builder = Skia.PathBuilder.Make();
    builder.setFillType(FillType.EvenOdd);
    for (const line of lines) builder.addPoly(line, false);
    this.path(builder.detach(), inks);
    builder.dispose();
  }

  outline(svgPath: string, ...inks: Ink[]): void {
    this.path(Skia.Path.MakeFromSVGString(svgPath)!, inks);
  }

  disc({ x, y }: Point, radius: number, ink: Ink): void {
    this.withInk(ink, (paint) => this.canvas.drawCircle(x, y, radius, paint));
  }

  capsule({ left, top, right, bottom }: Box, ink: Ink): void {
    const radius = (bottom - top) / 2;
    const shape = Skia.RRectXY(Skia.XYWHRect(left, top, right - left, bottom - top), radius, radius);
    this.withInk(ink, (paint) => this.canvas.drawRRect(shape, paint));
  }

  /** `at` is the left end of the baseline. */
  text(text: string, at: Point, font: SkFont, ink: Ink): void {
    this.withInk(ink, (paint) => this.canvas.drawText(text, at.x, at.y, paint, font));
  }

  private path(path: SkPath, inks: readonly Ink[]): void {
    for (const ink of inks) this.withInk(ink, (paint) => this.canvas.drawPath(path, paint));
    path.dispose();
  }

  private withInk({ colour, width, pattern, isBlurred }: Ink, draw: (paint: SkPaint) => void): void {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(colour));
    if (width !== undefined) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(width);
      paint.setStrokeJoin(StrokeJoin.Round);
      paint.setStrokeCap(pattern ? StrokeCap.Butt : StrokeCap.Round);
    }
    if (pattern) paint.setPathEffect(pattern);
    if (isBlurred) paint.setMaskFilter(BLUR);
    draw(paint);
    paint.dispose();
  }
}
