const isMotionReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;

/** The same as Reanimated's hook, which would bring that library into the start-up bundle. */
export function useReducedMotion(): boolean {
  return isMotionReduced;
}
