import { lazy, Suspense, useState } from 'react';
import { useAppModel } from '../model/app-model';
import { SafetyNotice } from '../safety/SafetyNotice';

const ArView = lazy(async () => ({ default: (await import('../shell/spatial-chunk')).ArView }));

/** A tab stays mounted, so the notice is shown once each time that the app is launched. */
export function ArScreen() {
  const { attitude } = useAppModel().services;
  const [isAccepted, setIsAccepted] = useState(false);

  function accept() {
    attitude.requestPermission();
    setIsAccepted(true);
  }

  if (!isAccepted) return <SafetyNotice onAccept={accept} />;
  return (
    <Suspense>
      <ArView />
    </Suspense>
  );
}
