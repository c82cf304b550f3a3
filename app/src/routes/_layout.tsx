import { Stack } from 'expo-router';
import { FirstLaunch } from '../safety/FirstLaunch';
import { AppFrame } from '../shell/AppFrame';

export { CrashScreen as ErrorBoundary } from '../shell/CrashScreen';

// A link straight to a service still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppFrame>
      <FirstLaunch>
        <Stack screenOptions={{ headerShown: false }} />
      </FirstLaunch>
    </AppFrame>
  );
}
