import { RADIANS_PER_DEGREE, type Place } from '@train-times/core/geometry/place';

/** Room for the names at the ends, which stand above and below the route. */
const MARGIN_POINTS = { x: 28, y: 42 };
/** About two kilometres, so that one short hop is shown with some of the line around it. */
const LEAST_SPAN_DEGREES = 0.02;

function extent(values: number[]) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: Math.max(most - least, LEAST_SPAN_DEGREES) };
}

/** Where each place falls in a box that `route` just fills, with north at the top. */
export function fitRoute(route: readonly Place[], width: number, height: number) {
  const north = extent(route.map(({ lat }) => lat));
  const shrink = Math.cos(north.middle * RADIANS_PER_DEGREE);
  const east = extent(route.map(({ lon }) => lon * shrink));
  const scale = Math.min((width - 2 * MARGIN_POINTS.x) / east.span, (height - 2 * MARGIN_POINTS.y) / north.span);
  return ({ lat, lon }: Place) => ({
    x: width / 2 + (lon * shrink - east.middle) * scale,
    y: height / 2 - (lat - north.middle) * scale,
  });
}
