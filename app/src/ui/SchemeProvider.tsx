import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SchemeContext } from './theme';

/** Subscribes to the system's colour scheme once, instead of once for each text and icon. */
export function SchemeProvider({ children }: { children: ReactNode }) {
  return <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>{children}</SchemeContext>;
}
