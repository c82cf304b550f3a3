import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ScreenFocusProvider } from './ScreenFocusProvider';

/** In a browser a hidden tab stays in the document, where its controls would still take the keyboard's focus. */
export function TabScene({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <View {...(Platform.OS === 'web' && { inert: !isFocused })} style={styles.scene}>
      <ScreenFocusProvider>{children}</ScreenFocusProvider>
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
