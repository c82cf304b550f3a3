import { bearingDeg, RADIANS_PER_DEGREE, type Place } from '@train-times/core/geometry/place';
import * as z from 'zod';
import { encodeLine, indexLines, simplifyLine, type Line } from './line.ts';
import { MISSING_LINKS } from './missing-links.ts';
import { lonLat, SourceError, type Sources } from './sources.ts';
import { toMetre } from './table-format.ts';
import { joinLines } from './track-joins.ts';

const FURTHEST_FROM_SOURCE_METRES = 5;
/** Rounding and the joins take up the rest. */
const TOLERANCE_METRES = 3;
const LINK_REACH_METRES = 50;

const geometry = z.object({ type: z.literal('MultiLineString'), coordinates: z.array(z.array(lonLat).min(2)) });
const trackFile = z.object({ features: z.array(z.object({ geometry: geometry.nullable() })).min(1) });

export function buildTrack(sources: Sources) {
  const { features } = sources.json('track/gb-track.geojson.gz', trackFile);
  const surveyed = features.flatMap((feature) => feature.geometry?.coordinates ?? []);
  const sections = joinLines([...surveyed, ...missingLinks(surveyed)]).map((section) =>
    withoutSpikes(simplifyLine(section, TOLERANCE_METRES).map(toMetre)),
  );
  checkFollows(sections, surveyed);
  return { sections: sections.map(encodeLine) };
}

function missingLinks(surveyed: readonly Line[]): Line[] {
  const index = indexLines(surveyed);
  return Object.entries(MISSING_LINKS).map(([name, points]) =>
    points.map(([lat, lon], i): Place => {
      if (i > 0 && i < points.length - 1) return { lat, lon };
      const [snap] = index.near({ lat, lon }, LINK_REACH_METRES);
      if (!snap) throw new SourceError(`The track has no line at ${lat}, ${lon} for the link "${name}" to join.`);
      return snap;
    }),
  );
}

/** Here and there the source doubles back for a few metres, which would spin a train round. */
function withoutSpikes(line: Line): Line {
  const spike = line.findIndex((place, i) => {
    const [before, after] = [line[i - 1], line[i + 1]];
    return before && after && Math.cos((bearingDeg(place, after) - bearingDeg(before, place)) * RADIANS_PER_DEGREE) < 0;
  });
  return spike < 0 ? line : withoutSpikes(line.toSpliced(spike, 1));
}

export function checkFollows(sections: readonly Line[], surveyed: readonly Line[]): void {
  const index = indexLines(sections);
  const stray = surveyed.flat().find((place) => index.near(place, FURTHEST_FROM_SOURCE_METRES).length === 0);
  if (stray) {
    throw new SourceError(
      `The track is over ${FURTHEST_FROM_SOURCE_METRES} m from its source at ${stray.lat}, ${stray.lon}.`,
    );
  }
}
