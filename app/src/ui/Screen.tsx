import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { readableWidth, usePalette } from './theme';

/** A page of readable width, clear of the status bar. */
export function Screen({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.fill, { backgroundColor: usePalette().ground, paddingTop: useSafeAreaInsets().top }]}>
      <View style={[styles.fill, readableWidth]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
