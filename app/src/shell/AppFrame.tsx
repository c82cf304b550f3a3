import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { toast, Toaster } from 'sonner-native';
import { useAppModel } from '../model/app-model';
import { scaleTextStyle } from '../ui/font-scale';
import { textStyles } from '../ui/Text';
import { palettes, useScheme, type Palette } from '../ui/theme';
import { useTypeface } from '../ui/typeface';

function navigationColours({ ground, ink, hairline, bad }: Palette) {
  return { primary: ink, text: ink, background: ground, card: ground, border: hairline, notification: bad };
}

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: navigationColours(palettes.light) },
  dark: { ...DarkTheme, colors: navigationColours(palettes.dark) },
};

function getToastOptions({ ink }: Palette) {
  return {
    // The typeface is already semibold, so the library's default weight would embolden it twice.
    titleStyle: StyleSheet.flatten(scaleTextStyle([textStyles.detail, textStyles.label, { fontWeight: 'normal' }])),
    descriptionStyle: StyleSheet.flatten(scaleTextStyle([textStyles.detail, { color: ink }])),
  };
}

/** What surrounds every screen: the theme, the typeface, gestures and toasts. */
export const AppFrame = observer(function AppFrame({ children }: { children: ReactNode }) {
  const scheme = useScheme();
  const canDrawText = useTypeface();
  const { isUnsaved } = useAppModel().preferences;

  useEffect(() => {
    if (isUnsaved) toast.error('Your change is not saved yet. Free some storage to keep it.');
  }, [isUnsaved]);

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
        <StatusBar style="auto" />
        <View role="main" style={{ flex: 1 }}>
          {canDrawText && children}
        </View>
        <Toaster theme={scheme} toastOptions={getToastOptions(palettes[scheme])} />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
});
