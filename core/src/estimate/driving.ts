import { METRES_PER_MILE } from '../geometry/place.ts';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/instant.ts';
import { workingAt, type Course } from './course.ts';
import { leaving, reaching } from '../railway/timings.ts';

// Speeds here are in metres a second.
const MPH = METRES_PER_MILE / 3600;
/** Grip limits a train at low speed, and power beyond that. */
const STARTING_METRES_PER_S2 = 0.5;
const WATTS_PER_KILOGRAM = 5;
const BRAKING_METRES_PER_S2 = 0.4;
/** Termini and the stations where trains wait longest lie behind slow pointwork. */
const MAIN_STATION_DWELL_MS = 2 * MINUTE_MS;
const THROAT_METRES = 800;
const THROAT_SPEED = 30 * MPH;
const TOP_SPEEDS_MPH = [75, 100, 125];

/** Shares of a leg's length, closest together at its ends, where speed changes most. */
const MARKS = Array.from({ length: 33 }, (_, i) => (1 - Math.cos((Math.PI * i) / 32)) / 2);

/** A leg as it is driven: the time taken to reach each of a series of distances along the course. */
export interface Drive {
  readonly metres: readonly number[];
  readonly elapsedMs: readonly number[];
}

/** How much of the track on each side of a stop is slow. */
function throatMetres({ points }: Course, stop: number): number {
  const point = points[stop]!;
  const dwellMs = workingAt(leaving(point)) - workingAt(reaching(point));
  return stop === 0 || stop === points.length - 1 || dwellMs >= MAIN_STATION_DWELL_MS ? THROAT_METRES : 0;
}

function speedAfter(metres: number, throat: number): number {
  const open = Math.min(Math.sqrt(2 * STARTING_METRES_PER_S2 * metres), Math.cbrt(3 * WATTS_PER_KILOGRAM * metres));
  if (throat === 0) return open;
  return Math.min(open, Math.cbrt(THROAT_SPEED ** 3 + 3 * WATTS_PER_KILOGRAM * Math.max(0, metres - throat)));
}

function speedBefore(metres: number, throat: number): number {
  const open = Math.sqrt(2 * BRAKING_METRES_PER_S2 * Math.max(0, metres));
  if (throat === 0) return open;
  return Math.min(open, Math.sqrt(THROAT_SPEED ** 2 + 2 * BRAKING_METRES_PER_S2 * Math.max(0, metres - throat)));
}

/** A leg driven as fast as the train could, given the stops before and after it. */
export function driveFlatOut(course: Course, leg: number, topSpeedMph: number): Drive {
  const { points, metres: pointMetres } = course;
  const behind = points.findLastIndex(({ kind }, i) => i <= leg && kind !== 'pass');
  const ahead = points.findIndex(({ kind }, i) => i > leg && kind !== 'pass');
  const throatBehind = behind < 0 ? 0 : throatMetres(course, behind);
  const throatAhead = ahead < 0 ? 0 : throatMetres(course, ahead);
  const speedAt = (at: number) =>
    Math.min(
      topSpeedMph * MPH,
      behind < 0 ? Infinity : speedAfter(at - pointMetres[behind]!, throatBehind),
      ahead < 0 ? Infinity : speedBefore(pointMetres[ahead]! - at, throatAhead),
    );

  const metres = MARKS.map((share) => pointMetres[leg]! + (pointMetres[leg + 1]! - pointMetres[leg]!) * share);
  const speeds = metres.map(speedAt);
  const elapsedMs = [0];
  for (let i = 1; i < metres.length; i++) {
    const span = metres[i]! - metres[i - 1]!;
    elapsedMs.push(elapsedMs[i - 1]! + (span > 0 ? (2 * span * SECOND_MS) / (speeds[i - 1]! + speeds[i]!) : 0));
  }
  return { metres, elapsedMs };
}

/**
 * Fits a drive to the time that the leg is given. Timetables put their spare time just before a timing point, and
 * drivers keep to the line speed until something checks them, so most of it is spent late in the leg.
 */
export function driveIn(flatOut: Drive, allowedMs: number): Drive {
  const fastestMs = flatOut.elapsedMs.at(-1)!;
  const spareMs = allowedMs - fastestMs;
  const fit = (ms: number, i: number) => (spareMs < 0 ? (ms * allowedMs) / fastestMs : ms + spareMs * MARKS[i]! ** 2);
  return { metres: flatOut.metres, elapsedMs: flatOut.elapsedMs.map(fit) };
}

/** The lowest usual top speed that would keep the timetable. It serves as well as the published one, which few runs have. */
export function impliedTopSpeedMph({ points, metres }: Course): number {
  const averagesMph = points.slice(1).map((point, leg) => {
    const allowedMs = workingAt(reaching(point)) - workingAt(leaving(points[leg]!)) + MINUTE_MS / 2;
    return ((metres[leg + 1]! - metres[leg]!) / METRES_PER_MILE) * (HOUR_MS / allowedMs);
  });
  return TOP_SPEEDS_MPH.find((mph) => averagesMph.every((average) => average <= mph)) ?? TOP_SPEEDS_MPH.at(-1)!;
}
