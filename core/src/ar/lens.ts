import { RADIANS_PER_DEGREE } from '../geometry/place.ts';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** Along a picture's longer side. No camera library reports it, so this is the usual 26 mm main camera's. */
const FIELD_OF_VIEW_DEG = 67;

/** The focal length, in points, of a camera whose picture is enlarged and cropped to cover a view. */
export function focalPoints(picture: Size, view: Size): number {
  'worklet';
  const enlargement = Math.max(view.width / picture.width, view.height / picture.height);
  const halfSide = (Math.max(picture.width, picture.height) * enlargement) / 2;
  return halfSide / Math.tan((FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE);
}
