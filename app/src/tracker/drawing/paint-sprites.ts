import { Skia } from '@shopify/react-native-skia';
import type { MapColours } from '../map-colours';
import { GLYPH_WIDTH, MARKS, type Mark } from '../train-marks';
import { paintBitmap, PIXELS_PER_POINT } from './bitmap';
import type { Pen } from './pen';
import type { Sprites, SpriteSheet } from './scene';

/** A little finer than the screen, so that a sprite stays sharp when it is turned or enlarged. */
export const SPRITE_PIXELS_PER_POINT = Math.ceil(PIXELS_PER_POINT * 1.3);
export const SPRITE_POINTS = { dart: 16, body: 48, glyph: 16 };
export const MARK_ORDER = Object.keys(MARKS) as Mark[];

const CELL_POINTS = SPRITE_POINTS.body;
const COLUMNS = { dart: 0, body: 1, glyph: 2 };

// Each outline points north, about its own middle.
const BODY = 'M0 -10A10 10 0 0 1 0 10A10 10 0 0 1 0 -10ZM0 -18.5L6.6 -9.6A11.6 11.6 0 0 0 -6.6 -9.6Z';
const DROP = 'M0 -6.6L3.3 -2.6A4.2 4.2 0 1 1 -3.3 -2.6Z';
/** Too small for a glyph, so the status is in the shape. */
const DARTS: Record<Mark, { outline: string; inlay?: string }> = {
  onTime: { outline: 'M0 -5.6L4.2 4.6L0 2.6L-4.2 4.6Z' },
  late: { outline: DROP, inlay: 'M0 -.3V.3M-.3 0H.3' },
  veryLate: { outline: 'M0 -7L5.4 0L0 5.6L-5.4 0Z', inlay: 'M0 -2.4V1.6' },
  cancelled: { outline: 'M-4.4 -4.4H4.4V4.4H-4.4Z', inlay: 'M-2 -2L2 2M2 -2L-2 2' },
  stale: { outline: 'M-3.4 -3.4H3.4V3.4H-3.4Z' },
};

/** Every drawing of a train on one image, so that a whole fleet is one call to the graphics card. */
export function paintSprites(colours: MapColours): SpriteSheet {
  const middleOf = (sprite: keyof Sprites, row: number) => ({
    x: (COLUMNS[sprite] + 0.5) * CELL_POINTS,
    y: (row + 0.5) * CELL_POINTS,
  });
  const cellOf = (sprite: keyof Sprites, row: number) => {
    const { x, y } = middleOf(sprite, row);
    const side = SPRITE_POINTS[sprite] * SPRITE_PIXELS_PER_POINT;
    return Skia.XYWHRect(x * SPRITE_PIXELS_PER_POINT - side / 2, y * SPRITE_PIXELS_PER_POINT - side / 2, side, side);
  };
  const paintRow = (pen: Pen, mark: Mark, row: number) => {
    const { fill, glyph } = colours.markers[MARKS[mark].tone];
    const { outline, inlay } = DARTS[mark];
    pen.from(middleOf('dart', row), () => {
      pen.outline(outline, { colour: colours.ground, width: 1.6 }, { colour: fill });
      if (inlay) pen.outline(inlay, { colour: glyph, width: 1.8 });
    });
    pen.from(middleOf('body', row), () => {
      const shadow = { colour: colours.shadow, width: 5, isBlurred: true };
      pen.outline(BODY, shadow, { colour: colours.ground, width: 4 }, { colour: fill });
    });
    pen.from(middleOf('glyph', row), () => pen.outline(MARKS[mark].glyph, { colour: glyph, width: GLYPH_WIDTH }));
  };

  const { image } = paintBitmap(
    { width: 3 * CELL_POINTS, height: MARK_ORDER.length * CELL_POINTS },
    (pen) => MARK_ORDER.forEach((mark, row) => paintRow(pen, mark, row)),
    SPRITE_PIXELS_PER_POINT,
  );
  const marks = MARK_ORDER.map((_, row) => ({
    dart: cellOf('dart', row),
    body: cellOf('body', row),
    glyph: cellOf('glyph', row),
  }));
  return { image, marks };
}
