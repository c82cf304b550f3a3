import { readFileSync } from 'node:fs';
import { undergroundLines } from '@train-times/data/underground-lines';
import { undergroundRoutes } from '@train-times/data/underground-routes';
import { expect, test } from 'vitest';
import { capturePath } from './folder.ts';

/** TfL has one Metropolitan route call here, although trains normally pass. */
const WILLESDEN_GREEN = '940GZZLUWIG';
/** TfL lists no route between these two, although each is served from the Charing Cross branch. */
const BATTERSEA_AND_MILL_HILL_EAST = ['940GZZBPSUST', '940GZZLUMHL'];

test.each(undergroundLines)("the $name line's routes are TfL's", ({ id }) => {
  const { orderedLineRoutes } = JSON.parse(readFileSync(capturePath('tfl/route-sequence', `${id}-all.json`), 'utf8'));
  const theirs = orderedLineRoutes.map(({ naptanIds }) =>
    naptanIds.filter((stop) => id !== 'metropolitan' || stop !== WILLESDEN_GREEN),
  );
  const ours = undergroundRoutes
    .filter(
      ({ lineId, stopIds }) => lineId === id && !BATTERSEA_AND_MILL_HILL_EAST.every((end) => stopIds.includes(end)),
    )
    .map(({ stopIds }) => stopIds);
  expect(ours.sort()).toEqual(theirs.sort());
});
