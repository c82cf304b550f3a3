import { useEffect, useState, type ReactNode } from 'react';
import type { Services } from '../platform/services';
import { useIsForeground } from '../platform/use-is-foreground';
import { AppModelContext, createAppModel, wakeAppModel } from './app-model';

export function AppModelProvider({ services, children }: { services: Services; children: ReactNode }) {
  const [model] = useState(() => createAppModel(services));
  const isForeground = useIsForeground();
  useEffect(() => (isForeground ? wakeAppModel(model) : undefined), [model, isForeground]);
  return <AppModelContext value={model}>{children}</AppModelContext>;
}
