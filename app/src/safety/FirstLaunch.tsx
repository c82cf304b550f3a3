import { toIso } from '@train-times/core/time/instant';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppModel } from '../model/app-model';
import { SafetyNotice } from './SafetyNotice';

/** Holds back every screen until the safety notice is accepted. The address is left alone, so a link opens after it. */
export const FirstLaunch = observer(function FirstLaunch({ children }: { children: ReactNode }) {
  const { preferences, whereabouts, clock } = useAppModel();
  const accept = () => {
    preferences.update({ safetyAcceptedAt: toIso(clock.now()) });
    void whereabouts.requestPermission();
  };
  return preferences.current.safetyAcceptedAt === null ? <SafetyNotice onAccept={accept} /> : children;
});
