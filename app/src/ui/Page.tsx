import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from './theme';

/** The scrolling body of a screen, clear of the home bar. */
export function Page({ children }: { children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  return <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>{children}</ScrollView>;
}
