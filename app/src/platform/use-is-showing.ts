import { createContext, use } from 'react';
import { useIsForeground } from './use-is-foreground';

/** Whether the enclosing screen has the router's focus. False outside the router. */
export const ScreenFocusContext = createContext(false);

/** Whether the user can see this screen. Polling, sensors and the camera run only then. */
export function useIsShowing(): boolean {
  const isFocused = use(ScreenFocusContext);
  return useIsForeground() && isFocused;
}
