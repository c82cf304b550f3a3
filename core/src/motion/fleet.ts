import { intervalAt } from '../geometry/path.ts';
import type { Place } from '../geometry/place.ts';
import type { Instant } from '../time/instant.ts';
import { blankWhereabouts, placeAlong, type Motion } from './motion.ts';

/** Turns a place into the flat coordinates in which the caller draws. */
export type Projection = (place: Place) => { readonly x: number; readonly y: number };

/** Spells in which a train keeps one speed on one straight. Each train's follow on, and cover all time. */
type Spells<Series> = Readonly<Record<'start' | 'lengthMs' | 'x' | 'y' | 'xPerMs' | 'yPerMs' | 'bearingDeg', Series>>;

/** Many trains' motions in a few typed arrays, which cross to a worklet in one copy each. */
export interface Fleet {
  /** Where each train was last placed, in the order of the motions. */
  readonly xs: Float64Array;
  readonly ys: Float64Array;
  readonly bearingsDeg: Float64Array;
  readonly spells: Spells<Float64Array>;
  readonly currentSpells: Int32Array;
}

/** Does the searching, projecting and trigonometry once, which leaves two multiplications a train for each frame. */
export function packFleet(motions: readonly Motion[], project: Projection): Fleet {
  const spells: Spells<number[]> = { start: [], lengthMs: [], x: [], y: [], xPerMs: [], yPerMs: [], bearingDeg: [] };
  const firstSpells = motions.map((motion) => addSpells(spells, motion, project));
  return {
    xs: new Float64Array(firstSpells.map((spell) => spells.x[spell]!)),
    ys: new Float64Array(firstSpells.map((spell) => spells.y[spell]!)),
    bearingsDeg: new Float64Array(firstSpells.map((spell) => spells.bearingDeg[spell]!)),
    spells: {
      start: new Float64Array(spells.start),
      lengthMs: new Float64Array(spells.lengthMs),
      x: new Float64Array(spells.x),
      y: new Float64Array(spells.y),
      xPerMs: new Float64Array(spells.xPerMs),
      yPerMs: new Float64Array(spells.yPerMs),
      bearingDeg: new Float64Array(spells.bearingDeg),
    },
    currentSpells: new Int32Array(firstSpells),
  };
}

/** Brings the fleet's `xs`, `ys` and `bearingsDeg` to an instant. */
export function placeFleet({ xs, ys, bearingsDeg, spells, currentSpells }: Fleet, now: Instant): void {
  'worklet';
  const { start, lengthMs, x, y, xPerMs, yPerMs, bearingDeg } = spells;
  for (let train = 0, count = xs.length; train < count; train++) {
    let spell = currentSpells[train]!;
    let elapsedMs = now - start[spell]!;
    if (elapsedMs < 0 || elapsedMs >= lengthMs[spell]!) {
      while (now < start[spell]!) spell--;
      while (now - start[spell]! >= lengthMs[spell]!) spell++;
      elapsedMs = now - start[spell]!;
      currentSpells[train] = spell;
      bearingsDeg[train] = bearingDeg[spell]!;
    }
    xs[train] = x[spell]! + xPerMs[spell]! * elapsedMs;
    ys[train] = y[spell]! + yPerMs[spell]! * elapsedMs;
  }
}

/** Cuts a motion at every keyframe and every bend. Returns the index of its first spell. */
function addSpells(spells: Spells<number[]>, { path, times, metres }: Motion, project: Projection): number {
  const firstSpell = spells.start.length;
  const at = placeAlong(path, metres[0]!, blankWhereabouts());
  let { x, y } = project(at);
  let time = 0;

  const moveTo = (toMetres: number, toTime: Instant) => {
    const { metres: fromMetres, bearingDeg: fromBearingDeg } = at;
    const to = project(placeAlong(path, toMetres, at));
    if (toTime > time) {
      spells.start.push(time);
      spells.lengthMs.push(toTime - time);
      spells.x.push(x);
      spells.y.push(y);
      spells.xPerMs.push((to.x - x) / (toTime - time));
      spells.yPerMs.push((to.y - y) / (toTime - time));
      // A bend takes the bearing of the straight after it, so the end nearer the path's start has this spell's.
      spells.bearingDeg.push(toMetres < fromMetres ? at.bearingDeg : fromBearingDeg);
      time = toTime;
    }
    ({ x, y } = to);
  };

  moveTo(metres[0]!, times[0]!);
  for (let key = 1; key < times.length; key++) {
    const from = metres[key - 1]!;
    const to = metres[key]!;
    const msPerMetre = (times[key]! - times[key - 1]!) / (to - from);
    const firstBend = intervalAt(path.metres, Math.min(from, to)) + 1;
    const bends = path.metres.slice(firstBend, intervalAt(path.metres, Math.max(from, to)) + 1);
    for (const bend of to < from ? bends.reverse() : bends) moveTo(bend, times[key - 1]! + (bend - from) * msPerMetre);
    moveTo(to, times[key]!);
  }
  moveTo(at.metres, Infinity);
  return firstSpell;
}
