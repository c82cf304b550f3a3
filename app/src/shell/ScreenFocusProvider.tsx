import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { ScreenFocusContext } from '../platform/use-is-showing';

/** Every navigator wraps its screens in this, through `screenLayout`. */
export function ScreenFocusProvider({ children }: { children: ReactNode }) {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}
