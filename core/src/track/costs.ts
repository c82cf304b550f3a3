// A route costs its length in whole metres, plus these: how far round a train would go to avoid each thing.

/** For each degree of curve. Main lines are straight: this sends Victoria to Gatwick by Clapham, not Tulse Hill. */
export const BEND_COST = 8;

export const REVERSING_AT_CALL_COST = 1500;

/** Leaving a call on another line than the one it came in on, by a link that the track data lacks. */
export const CHANGING_LINE_COST = 6000;

/** Finite, because a few trains must, as those to Looe do, and a triangle far away is no real alternative. */
export const REVERSING_AT_JUNCTION_COST = 50_000;

/** For each metre from a berth to its place: enough to take a train into Inverness, not round the curve outside. */
export const OFFSET_COST = 15;

/** Dearer than any route, and small enough for an Int32Array to hold sums of it. */
export const UNREACHABLE_COST = 2 ** 29;
