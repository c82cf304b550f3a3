import { worldInView, type Viewport } from '@train-times/core/map/camera';
import { grown, overlap } from '@train-times/core/map/plane';
import { worldPoints } from '@train-times/core/map/projection';
import { TILE_POINTS, tilesCovering, type Tile } from '@train-times/core/map/tiles';
import { discard, type Bitmap } from './bitmap';
import type { PaintedTile, Scene } from './scene';

/** Tiles are painted this far beyond the screen, ready for a pan, and kept until they are further off than that. */
const READY_POINTS = TILE_POINTS / 3;
const KEPT_POINTS = TILE_POINTS;
/** While the zoom is changing, tiles are stretched by up to this many levels before they are painted again. */
const MOST_STRETCH_LEVELS = 0.7;
/** A browser paints tiles and draws frames on one thread, so painting stops after this long to let a frame by. */
const SLICE_MS = 6;

export type TilePainter = (tile: Tile) => Bitmap;

/** Keeps the screen covered with tiles. Outdated ones stay underneath until their successors are all there. */
export class TileLayer {
  private readonly shown: Scene['tiles'];
  private painter: TilePainter | null = null;
  private zoom = 0;
  private tiles: (PaintedTile & { key: string; painter: TilePainter; zoom: number })[] = [];

  constructor(shown: Scene['tiles']) {
    this.shown = shown;
  }

  /** Paints some of the tiles that are missing, and says whether that was all of them. */
  update(viewport: Viewport, painter: TilePainter, isZooming: boolean): boolean {
    const stretch = Math.abs(viewport.zoom - this.zoom);
    if (painter !== this.painter || stretch > (isZooming ? MOST_STRETCH_LEVELS : 0)) this.zoom = viewport.zoom;
    this.painter = painter;

    const around = (points: number) => grown(worldInView(viewport), points / worldPoints(viewport.zoom));
    const current = this.tiles.filter((tile) => tile.painter === painter && tile.zoom === this.zoom);
    const wanted = tilesCovering(around(isZooming ? 0 : READY_POINTS), this.zoom);
    const missing = wanted.filter(({ key }) => !current.some((tile) => tile.key === key));
    const outdated = this.tiles.filter((tile) => !current.includes(tile)).slice(-3 * wanted.length);

    const stopAt = performance.now() + SLICE_MS;
    while (missing.length > 0 && performance.now() < stopAt) {
      const tile = missing.shift()!;
      current.push({ ...tile, painter, bitmap: painter(tile) });
    }

    const isCovered = missing.length === 0;
    const kept = around(KEPT_POINTS);
    this.show((isCovered ? current : [...outdated, ...current]).filter(({ box }) => overlap(box, kept)));
    return isCovered;
  }

  clear(): void {
    this.show([]);
  }

  private show(tiles: typeof this.tiles): void {
    const gone = this.tiles.filter((tile) => !tiles.includes(tile));
    if (gone.length === 0 && tiles.length === this.tiles.length) return;
    this.tiles = tiles;
    this.shown.set(tiles.map(({ box, bitmap }) => ({ box, bitmap })));
    discard(gone.map(({ bitmap }) => bitmap));
  }
}
