import { Stack } from 'expo-router';
import { FirstLaunch } from '../safety/FirstLaunch';
import { AppFrame } from '../shell/AppFrame';
import { ScreenFocusProvider } from '../shell/ScreenFocusProvider';

export { CrashScreen as ErrorBoundary } from '../shell/CrashScreen';

// A link straight to a service still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppFrame>
      <FirstLaunch>
        <Stack
          screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
          screenOptions={{ headerShown: false }}
        />
      </FirstLaunch>
    </AppFrame>
  );
}
