import type { Instant } from '@train-times/core/time/instant';
import type { Sourced } from '../railway/source.ts';

/** How to build one answer. */
export interface Recipe<T = unknown> {
  read(): Promise<Sourced<T>>;
  /** Makes the answer, but for `stale` and `generatedAt`. */
  present(value: T, now: Instant): object | Promise<object>;
  /** How long what `present` made holds good while `read` gives an equal value. */
  readonly reuseMs: number;
  /** Changes whenever there is news for `read`, and is far cheaper to call. Null where the source cannot tell. */
  getRevision?(): number | null;
}

/** Infers the type that `read` passes to `present`. */
export const defineRecipe = <T>(recipe: Recipe<T>): Recipe => recipe;
