import type { SkColor, SkImage, SkRect } from '@shopify/react-native-skia';
import type { Box, Point } from '@train-times/core/map/plane';
import type { Fleet } from '@train-times/core/motion/fleet';
import type { Motion } from '@train-times/core/motion/motion';
import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { Bitmap } from './bitmap';

export interface PaintedTile {
  readonly box: Box;
  readonly bitmap: Bitmap;
}

export interface PlacedLabel {
  readonly bitmap: Bitmap;
  /** What it labels: a world point, or a train. */
  readonly anchor: Point | Motion;
  readonly offset: Point;
  /** When it began to fade in, on the phone's clock. */
  readonly shownAt: number;
}

/** Where one mark's drawings are on the sheet. */
export type Sprites = Readonly<Record<'dart' | 'body' | 'glyph', SkRect>>;

export interface SpriteSheet {
  readonly image: SkImage;
  readonly marks: readonly Sprites[];
}

/** In the order in which they are drawn. The selected one, if any, is last. */
export interface SceneTrains {
  readonly fleet: Fleet;
  /** For each train, an index into the sheet's marks. */
  readonly marks: Uint8Array;
  readonly sheet: SpriteSheet;
  /** Further out than this, trains are small darts. */
  readonly fullSizeFromZoom: number;
  readonly selected: { readonly motion: Motion; readonly colour: SkColor } | null;
}

export interface SceneUser {
  readonly at: Point;
  readonly accuracyMetres: number;
  readonly colour: SkColor;
}

/** What the JavaScript thread prepares and the UI thread draws. Each part crosses over only when it changes. */
export function useScene() {
  const tiles = useSharedValue<readonly PaintedTile[]>([]);
  const labels = useSharedValue<readonly PlacedLabel[]>([]);
  const trains = useSharedValue<SceneTrains | null>(null);
  const user = useSharedValue<SceneUser | null>(null);
  /** How far the server's clock, which the trains keep, is ahead of the phone's. */
  const clockAheadMs = useSharedValue(0);
  return useMemo(() => ({ tiles, labels, trains, user, clockAheadMs }), [tiles, labels, trains, user, clockAheadMs]);
}

export type Scene = ReturnType<typeof useScene>;
