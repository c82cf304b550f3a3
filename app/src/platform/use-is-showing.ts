import { useIsFocused } from 'expo-router';
import { useIsForeground } from './use-is-foreground';

/** Whether the user can see this screen. Polling, sensors and the camera run only then. */
export function useIsShowing(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
