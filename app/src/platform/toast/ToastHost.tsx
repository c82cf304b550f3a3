import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Toaster } from 'sonner-native';
import { textStyles } from '../../ui/Text';
import { usePalette, useScheme } from '../../ui/theme';

// The typeface is already semibold, so the library's default weight would embolden it twice.
const titleStyle = StyleSheet.flatten([textStyles.detail, textStyles.label, { fontWeight: 'normal' as const }]);

/** Renders toasts above `children`. It is also the gesture root for toasts, the map and AR. */
export function ToastHost({ children }: { children: ReactNode }) {
  const descriptionStyle = { ...textStyles.detail, color: usePalette().ink };
  return (
    <GestureHandlerRootView>
      {children}
      <Toaster theme={useScheme()} toastOptions={{ titleStyle, descriptionStyle }} />
    </GestureHandlerRootView>
  );
}
