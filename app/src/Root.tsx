import { ExpoRoot } from 'expo-router';
import { AppModelProvider } from './model/AppModelProvider';
import type { Services } from './platform/services';

const routes = require.context('./routes');

export function Root({ services }: { services: Services }) {
  return (
    <AppModelProvider services={services}>
      <ExpoRoot context={routes} />
    </AppModelProvider>
  );
}
