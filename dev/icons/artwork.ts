// The app's mark: a map pin that is also the front of a train, above a track seen in perspective.
// Yellow is the colour of a British train's warning panel. Coordinates are on a 1024-unit square.

export const CANVAS_SIZE = 1024;
const CENTRE_X = CANVAS_SIZE / 2;

const PIN_OUTLINE =
  'M512 132C654 132 722 158 734 278L752 488C760 586 722 646 640 652Q614 654 596 674L534 744Q512 768 490 744' +
  'L428 674Q410 654 384 652C302 646 264 586 272 488L290 278C302 158 370 132 512 132Z';
const DESTINATION_DISPLAY = 'M462 180H562A17 17 0 0 1 562 214H462A17 17 0 0 1 462 180Z';
const WINDSCREEN =
  'M390 254H634Q672 254 676 292L686 400Q689 432 658 440Q512 474 366 440Q335 432 338 400L348 292Q352 254 390 254Z';
const HEADLIGHTS = [346, 598].map((leftX) => `M${leftX} 548a40 40 0 0 0 80 0a40 40 0 0 0-80 0Z`).join('');

export const PIN_CENTRE_Y = 444;
const HORIZON_Y = 480;
const TRACK_TOP_Y = 724;
/** Below the canvas, so that the track still reaches the edge of a scaled-down image. */
const TRACK_BOTTOM_Y = 1400;
const SLEEPER_TOP_YS = [800, 906, 1100];
/** Horizontal offsets from the centre line, per unit of distance below the horizon. */
const SLOPES = { railInner: 0.5, railOuter: 0.65, sleeperEnd: 0.78 };

/** Returns the outline of a ground rectangle between two slopes and two y coordinates. */
function projectRectangle(leftSlope: number, rightSlope: number, topY: number, bottomY: number): string {
  const formatPoint = (slope: number, y: number) => `${(CENTRE_X + slope * (y - HORIZON_Y)).toFixed(1)} ${y}`;
  const top = `${formatPoint(leftSlope, topY)}L${formatPoint(rightSlope, topY)}`;
  return `M${top}L${formatPoint(rightSlope, bottomY)}L${formatPoint(leftSlope, bottomY)}Z`;
}

export function drawPin(colour: string): string {
  return `<path fill="${colour}" fill-rule="evenodd" d="${PIN_OUTLINE}${DESTINATION_DISPLAY}${WINDSCREEN}${HEADLIGHTS}"/>`;
}

export function drawLights(colour: string): string {
  return `<path fill="${colour}" stroke="${colour}" stroke-width="2" d="${DESTINATION_DISPLAY}${HEADLIGHTS}"/>`;
}

export function drawTrack(colour: string): string {
  const { railInner, railOuter, sleeperEnd } = SLOPES;
  const rails = [-1, 1].map((side) =>
    projectRectangle(side * railInner, side * railOuter, TRACK_TOP_Y, TRACK_BOTTOM_Y),
  );
  const sleepers = SLEEPER_TOP_YS.map((topY) =>
    projectRectangle(-sleeperEnd, sleeperEnd, topY, topY + (topY - HORIZON_Y) / 9),
  );
  return `<g fill="${colour}">${[...rails, ...sleepers].map((path) => `<path d="${path}"/>`).join('')}</g>`;
}

export function drawBackground(topColour: string, bottomColour: string): string {
  return `<linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColour}"/><stop offset="1" stop-color="${bottomColour}"/>
    </linearGradient>
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#background)"/>`;
}

/** Scales `markup` about the point (`CENTRE_X`, `focusY`), and moves that point to the centre of the canvas. */
export function scaleArtwork(markup: string, scale: number, focusY: number): string {
  return `<g transform="translate(${CENTRE_X} ${CENTRE_X}) scale(${scale}) translate(${-CENTRE_X} ${-focusY})">${markup}</g>`;
}

/** Clips `markup` to a rounded square, for images that no launcher masks. */
export function roundCorners(markup: string): string {
  return `<clipPath id="corners"><rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="230"/></clipPath>
    <g clip-path="url(#corners)">${markup}</g>`;
}
