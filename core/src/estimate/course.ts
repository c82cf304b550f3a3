import { intervalAt, lengthMetres, type Path } from '../geometry/path.ts';
import { METRES_PER_MILE, type Place } from '../geometry/place.ts';
import type { Run, Timing, TimingPoint } from '../railway/run.ts';
import { isReported, leaving, reaching } from '../railway/timings.ts';
import { HOUR_MS, MINUTE_MS, type Instant } from '../time/instant.ts';

export interface Geography {
  placeOf(point: TimingPoint): Place | null;
  /** One leg for each consecutive pair of places; null where no track joins them. */
  route(places: readonly Place[]): (Path | null)[];
}

/** A run or a portion of one. */
export type Itinerary = Pick<Run, 'vehicle' | 'points'>;

/** An unbroken part of a run, laid on the track. Leg `i` leads from point `i` to the next. */
export interface Course {
  readonly points: TimingPoint[];
  /** How far along each point is. */
  readonly metres: number[];
  readonly legs: Path[];
}

const LINE_SPEED_MPH = 125;
const HIGH_SPEED_1_MPH = 140;
/** Stratford International and Ebbsfleet: every train on High Speed 1 lists one, and no other train does. */
const HIGH_SPEED_1_STATIONS = ['SFA', 'EBD'];

/** The working time, else the public one. Every timing has one or the other. */
export const workingAt = (timing: Timing): Instant => (timing.working ?? timing.booked)!;

/** A cancelled point still counts if the train was reported there. */
export const isVisited = (point: TimingPoint): boolean => !point.isCancelled || isReported(point);

/** The parts of a run whose way over the track is known, in running order. Nearly every run is one. */
export function coursesOf(run: Itinerary, geography: Geography): Course[] {
  if (run.vehicle !== 'train') return [];
  const isHighSpeed = run.points.some(({ crs }) => HIGH_SPEED_1_STATIONS.includes(crs ?? ''));
  const legsBetween = (points: TimingPoint[]) =>
    believableLegs(points, geography, isHighSpeed ? HIGH_SPEED_1_MPH : LINE_SPEED_MPH);

  const points = run.points.filter((point) => isVisited(point) && geography.placeOf(point));
  const legs = legsBetween(points);
  // Some junctions are mapped on the wrong line or on none, and the way can be found without them.
  const sound = points.filter(({ kind }, i) => kind === 'call' || (legs[i - 1] !== null && legs[i] !== null));
  return sound.length < points.length ? splitAtGaps(sound, legsBetween(sound)) : splitAtGaps(points, legs);
}

/** A leg too long for its time is a detour round track that is missing from the map. */
function believableLegs(points: TimingPoint[], geography: Geography, topSpeedMph: number): (Path | null)[] {
  return geography.route(points.map((point) => geography.placeOf(point)!)).map((leg, i) => {
    const allowedMs = workingAt(reaching(points[i + 1]!)) - workingAt(leaving(points[i]!)) + MINUTE_MS;
    return leg && lengthMetres(leg) <= (topSpeedMph * METRES_PER_MILE * allowedMs) / HOUR_MS ? leg : null;
  });
}

function splitAtGaps(points: TimingPoint[], legs: (Path | null)[]): Course[] {
  const courses: Course[] = [];
  points.forEach((point, i) => {
    const leg = legs[i - 1];
    const course = courses.at(-1);
    if (leg && course) {
      course.points.push(point);
      course.metres.push(course.metres.at(-1)! + lengthMetres(leg));
      course.legs.push(leg);
    } else {
      courses.push({ points: [point], metres: [0], legs: [] });
    }
  });
  return courses.filter(({ legs }) => legs.length > 0);
}

/** The track that holds a stretch of a course, cut at bends. Its `metres` are those of the course. */
export function trackBetween(course: Course, fromMetres: number, toMetres: number): Path {
  const track = { lats: [] as number[], lons: [] as number[], metres: [] as number[] };
  for (let i = intervalAt(course.metres, fromMetres); i <= intervalAt(course.metres, toMetres); i++) {
    const leg = course.legs[i]!;
    const start = course.metres[i]!;
    const last = Math.min(intervalAt(leg.metres, toMetres - start) + 1, leg.metres.length - 1);
    for (
      let vertex = track.lats.length > 0 ? 1 : intervalAt(leg.metres, fromMetres - start);
      vertex <= last;
      vertex++
    ) {
      track.lats.push(leg.lats[vertex]!);
      track.lons.push(leg.lons[vertex]!);
      track.metres.push(start + leg.metres[vertex]!);
    }
  }
  return track;
}
