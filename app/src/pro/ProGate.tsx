import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactNode } from 'react';
import { useAppModel } from '../model/app-model';
import type { ProFeature } from './features';
import Paywall from './paywall/Paywall';

interface Props {
  feature?: ProFeature;
  /** What a free user sees. Defaults to the paywall. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** The only check between a free user and a Pro feature. `children` are not mounted without Pro. */
export const ProGate = observer(function ProGate({ feature, fallback, children }: Props) {
  if (useAppModel().entitlement.isPro) return children;
  return fallback ?? <Paywall feature={feature} />;
});

/** Gates a route. The paywall keeps the route's URL, so a purchase reveals exactly what a tap or a link asked for. */
export function requirePro(feature: ProFeature, Screen: ComponentType): ComponentType {
  return function ProRoute() {
    return (
      <ProGate feature={feature}>
        <Screen />
      </ProGate>
    );
  };
}
