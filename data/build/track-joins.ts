import { intervalAt, lengthMetres, pathThrough, poseAlong, verticesOf } from '@train-times/core/geometry/path';
import { distanceMetres, type Place } from '@train-times/core/geometry/place';
import { indexLines, keyOf, type Line } from './line.ts';

/** An end this close to another line is on it. */
const TOUCHING_METRES = 2;
/** An end this close to another line was meant to reach it. */
const WIDEST_GAP_METRES = 15;
/** A link across a gap runs this far forward for each metre sideways, as a set of points would. */
const LINK_TAPER = 5;
/** Junctions closer together are one: so short a section has no bearing once it is rounded to the metre. */
const SHORTEST_SECTION_METRES = 4;

const endsOf = (line: Line) => [line[0]!, line.at(-1)!] as const;

/** Cuts lines into sections that meet only at their ends. Lines that merely cross stay apart: most are bridges. */
export function joinLines(lines: readonly Line[]): Line[] {
  return mergeCloseJunctions(cutAtJunctions(attachEnds([...lines, ...linksAcrossGaps(lines)]))).flatMap(halveLoop);
}

function linksAcrossGaps(lines: readonly Line[]): Line[] {
  const index = indexLines(lines);
  return index.paths.flatMap((path, line) =>
    [0, lengthMetres(path)].flatMap((endMetres) => {
      const end = endsOf(lines[line]!)[endMetres === 0 ? 0 : 1];
      const snap = index.near(end, WIDEST_GAP_METRES).find((other) => other.line !== line);
      if (!snap || snap.offsetMetres <= TOUCHING_METRES) return [];

      const behind = poseAlong(path, Math.abs(endMetres - WIDEST_GAP_METRES));
      const [onward] = [-LINK_TAPER, LINK_TAPER]
        .map((taper) => poseAlong(index.paths[snap.line]!, snap.alongMetres + taper * snap.offsetMetres))
        .sort((a, b) => distanceMetres(behind, b) - distanceMetres(behind, a));
      return [[end, onward!]];
    }),
  );
}

/** Gives each line a vertex wherever another ends on it. */
function attachEnds(lines: readonly Line[]): Line[] {
  const index = indexLines(lines);
  const vertices = index.paths.map((path) => verticesOf(path).map((place, i) => ({ place, metres: path.metres[i]! })));
  for (const end of lines.flatMap(endsOf)) {
    for (const snap of index.near(end, TOUCHING_METRES)) {
      const line = vertices[snap.line]!;
      if (line.some(({ place }) => place.lat === end.lat && place.lon === end.lon)) continue;
      const before = intervalAt(
        line.map(({ metres }) => metres),
        snap.alongMetres,
      );
      line.splice(before + 1, 0, { place: end, metres: snap.alongMetres });
    }
  }
  return vertices.map((line) => line.map(({ place }) => place));
}

function cutAtJunctions(lines: readonly Line[]): Line[] {
  const linesAt = Map.groupBy(
    lines.flatMap((line) => [...new Set(line.map(keyOf))]),
    (key) => key,
  );
  const ends = new Set(lines.flatMap(endsOf).map(keyOf));
  const isJunction = (key: string) => ends.has(key) || linesAt.get(key)!.length > 1;
  return lines.flatMap((line) => {
    const cuts = line.flatMap((place, i) => (isJunction(keyOf(place)) ? i : []));
    return cuts.slice(1).map((cut, i) => line.slice(cuts[i], cut + 1));
  });
}

function mergeCloseJunctions(sections: readonly Line[]): Line[] {
  const isStub = (section: Line) => lengthMetres(pathThrough(section)) < SHORTEST_SECTION_METRES;
  const movedTo = new Map<string, Place>();
  const settled = (place: Place): Place => (movedTo.has(keyOf(place)) ? settled(movedTo.get(keyOf(place))!) : place);
  for (const [from, to] of sections.filter(isStub).map(endsOf)) {
    if (keyOf(settled(from)) !== keyOf(settled(to))) movedTo.set(keyOf(settled(from)), settled(to));
  }
  return sections
    .filter((section) => !isStub(section))
    .map((section) => [settled(section[0]!), ...section.slice(1, -1), settled(section.at(-1)!)]);
}

/** A place snaps to each section once, and both sides of Liverpool's loop run through James Street. */
function halveLoop(section: Line): Line[] {
  const [start, end] = endsOf(section);
  const middle = section.length >> 1;
  return keyOf(start) === keyOf(end) ? [section.slice(0, middle + 1), section.slice(middle)] : [section];
}
