import type { Line } from '../model.ts';
import { byRoad, Survey } from '../survey.ts';
import { isBus } from '../train.ts';
import { branchLines } from './branches.ts';
import { EAST_CROYDON } from './east-croydon.ts';
import { INTERCITY } from './intercity.ts';
import { REGIONS } from './regions.ts';
import { SOUTH_EAST } from './south-east.ts';

const PATTERNS = [...EAST_CROYDON, ...INTERCITY, ...SOUTH_EAST, ...REGIONS];

/** Lays the written patterns on the track, then covers the branches that they leave out. */
export function layLines(): Line[] {
  const survey = new Survey();
  const routes = survey.follow(PATTERNS.flatMap(({ route, portion }) => (portion ? [route, portion.route] : route)));
  const written = PATTERNS.map((pattern) => ({
    pattern,
    route: isBus(pattern) ? byRoad(pattern.route) : routes.get(pattern.route)!,
    portionRoute: pattern.portion ? routes.get(pattern.portion.route)! : [],
  }));
  return [...written, ...branchLines(written, survey)];
}
