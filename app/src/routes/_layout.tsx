import { Stack } from 'expo-router';
import { useReducedMotion } from '../platform/reduced-motion';
import { FirstLaunch } from '../safety/FirstLaunch';
import { AppFrame } from '../shell/AppFrame';
import { ScreenFocusProvider } from '../shell/ScreenFocusProvider';

export { CrashScreen as ErrorBoundary } from '../shell/CrashScreen';

// A link straight to a service still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <AppFrame>
      <FirstLaunch>
        <Stack
          screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
          screenOptions={{ headerShown: false, animation }}
        />
      </FirstLaunch>
    </AppFrame>
  );
}
