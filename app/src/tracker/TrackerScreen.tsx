import { lazy, Suspense } from 'react';

const Tracker = lazy(async () => ({ default: (await import('../shell/spatial-chunk')).Tracker }));

/** The map's code and geography load only when it is first opened. */
export function TrackerScreen() {
  return (
    <Suspense>
      <Tracker />
    </Suspense>
  );
}
