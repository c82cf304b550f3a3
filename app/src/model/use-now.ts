import { SECOND_MS, type Instant } from '@train-times/core/time/instant';
import { useCallback, useSyncExternalStore } from 'react';
import { useIsShowing } from '../platform/use-is-showing';
import { useAppModel } from './app-model';

const TICK_MS = 5 * SECOND_MS;

/** The corrected time, for words that age. It moves on every few seconds while the screen can be seen. */
export function useNow(): Instant {
  const { clock } = useAppModel();
  const isShowing = useIsShowing();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = isShowing ? setInterval(onTick, SECOND_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isShowing],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / TICK_MS) * TICK_MS);
}
