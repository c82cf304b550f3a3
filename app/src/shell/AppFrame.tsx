import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppModel } from '../model/app-model';
import { toast } from '../platform/toast/toast';
import { ToastHost } from '../platform/toast/ToastHost';
import { palettes, useScheme, type Palette } from '../ui/theme';
import { useTypeface } from '../ui/typeface';

function navigationColours({ ground, ink, hairline, bad }: Palette) {
  return { primary: ink, text: ink, background: ground, card: ground, border: hairline, notification: bad };
}

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: navigationColours(palettes.light) },
  dark: { ...DarkTheme, colors: navigationColours(palettes.dark) },
};

/** What surrounds every screen: the theme, the typeface, gestures and toasts. */
export const AppFrame = observer(function AppFrame({ children }: { children: ReactNode }) {
  const scheme = useScheme();
  const canDrawText = useTypeface();
  const { isUnsaved } = useAppModel().preferences;

  useEffect(() => {
    if (isUnsaved) toast.error('Your change is not saved yet. Free some storage to keep it.');
  }, [isUnsaved]);

  return (
    <ToastHost>
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
        <StatusBar style="auto" />
        <View role="main" style={{ flex: 1 }}>
          {canDrawText && children}
        </View>
      </ThemeProvider>
    </ToastHost>
  );
});
