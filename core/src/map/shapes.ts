import Flatbush from 'flatbush';
import simplify from 'simplify-js';
import type { Path } from '../geometry/path.ts';
import { heldWithin, type Box, type Point } from './plane.ts';
import { toWorld, worldPoints } from './projection.ts';

const PIECE_SEGMENTS = 32;
/** How far a line may be drawn from its true course. */
const TOLERANCE_POINTS = 0.5;

/** A short run of one path. It is projected and thinned only when it is first seen at a zoom level. */
interface Piece {
  readonly shape: number;
  readonly lats: readonly number[];
  readonly lons: readonly number[];
  readonly ends: readonly Point[];
  readonly byLevel: Point[][];
}

/** Lines or rings on the ground, in world units, with no more detail than a zoom can show. */
export class Shapes {
  private readonly piecesByShape: readonly Piece[][];
  private readonly pieces: readonly Piece[];
  private readonly index: Flatbush | null;

  constructor(paths: readonly Path[]) {
    this.piecesByShape = paths.map(cutIntoPieces);
    this.pieces = this.piecesByShape.flat();
    this.index = this.pieces.length > 0 ? indexOf(this.pieces) : null;
  }

  linesIn(box: Box, zoom: number): Point[][] {
    return this.piecesIn(box).map((piece) => detailOf(piece, zoom));
  }

  /** Rings that fill the box as the whole ones would. Outside it they are pressed flat against its sides. */
  ringsIn(box: Box, zoom: number): Point[][] {
    const near = new Set(this.piecesIn(box));
    // A ring that surrounds the box without touching it must cross the way from the box to the world's edge.
    const shapes = new Set(this.piecesIn({ ...box, right: 1 }).map((piece) => piece.shape));
    return [...shapes].map((shape) => {
      const ring: Point[] = [];
      for (const piece of this.piecesByShape[shape]!) {
        if (near.has(piece)) ring.push(...detailOf(piece, zoom));
        else for (const end of piece.ends) addUnlessRepeated(ring, heldWithin(box, end));
      }
      return ring;
    });
  }

  private piecesIn({ left, top, right, bottom }: Box): Piece[] {
    return this.index?.search(left, top, right, bottom).map((i) => this.pieces[i]!) ?? [];
  }
}

function cutIntoPieces(path: Path, shape: number): Piece[] {
  const pieces: Piece[] = [];
  for (let first = 0; first < path.lats.length - 1; first += PIECE_SEGMENTS) {
    const lats = path.lats.slice(first, first + PIECE_SEGMENTS + 1);
    const lons = path.lons.slice(first, first + PIECE_SEGMENTS + 1);
    const ends = [0, lats.length - 1].map((i) => toWorld({ lat: lats[i]!, lon: lons[i]! }));
    pieces.push({ shape, lats, lons, ends, byLevel: [] });
  }
  return pieces;
}

function indexOf(pieces: readonly Piece[]): Flatbush {
  const index = new Flatbush(pieces.length);
  for (const { lats, lons } of pieces) {
    const northWest = toWorld({ lat: Math.max(...lats), lon: Math.min(...lons) });
    const southEast = toWorld({ lat: Math.min(...lats), lon: Math.max(...lons) });
    index.add(northWest.x, northWest.y, southEast.x, southEast.y);
  }
  index.finish();
  return index;
}

function detailOf({ lats, lons, byLevel }: Piece, zoom: number): Point[] {
  const level = Math.ceil(zoom);
  // The library thins in two passes, each of which may use up the tolerance that it is given.
  return (byLevel[level] ??= simplify(
    lats.map((lat, i) => toWorld({ lat, lon: lons[i]! })),
    TOLERANCE_POINTS / 2 / worldPoints(level),
  ));
}

function addUnlessRepeated(ring: Point[], point: Point): void {
  const last = ring[ring.length - 1];
  if (last?.x !== point.x || last.y !== point.y) ring.push(point);
}
