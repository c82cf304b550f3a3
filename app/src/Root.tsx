import { ExpoRoot } from 'expo-router';
import { LaunchBoard } from './departures/LaunchBoard';
import { AppModelProvider } from './model/AppModelProvider';
import type { Services } from './platform/services';
import { SchemeProvider } from './ui/SchemeProvider';

const routes = require.context('./routes');

/** A component of its own, so that expo-router is not evaluated until it renders. */
function Router() {
  return <ExpoRoot context={routes} />;
}

export function Root({ services }: { services: Services }) {
  return (
    <AppModelProvider services={services}>
      <SchemeProvider>
        <LaunchBoard>
          <Router />
        </LaunchBoard>
      </SchemeProvider>
    </AppModelProvider>
  );
}
