import { useEffect } from 'react';
import { useIsShowing } from '../platform/use-is-showing';

/** Keeps a store up to date for as long as its screen can be seen. */
export function useWatch(store: { watch(): () => void }): void {
  const isShowing = useIsShowing();
  useEffect(() => (isShowing ? store.watch() : undefined), [store, isShowing]);
}
