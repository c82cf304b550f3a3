import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useAppModel } from '../model/app-model';
import { useReducedMotion } from '../platform/reduced-motion';
import { useIsShowing } from '../platform/use-is-showing';
import { ArStore } from './ar-store';
import { NoCamera, NoLocation } from './Obstacles';
import { TopBand } from './TopBand';
import { useLineUp } from './use-line-up';
import { Viewfinder } from './Viewfinder';

export default observer(function ArView() {
  const model = useAppModel();
  const isMotionReduced = useReducedMotion();
  const [store] = useState(() => new ArStore(model, isMotionReduced));
  const lineUp = useLineUp();
  const isShowing = useIsShowing();
  const { permission } = model.whereabouts;
  const { camera } = store.instruments;

  const isRunning = isShowing && permission === 'granted';
  useEffect(() => (isRunning ? store.watch() : undefined), [store, isRunning]);

  if (!isShowing || permission === null) return null;
  if (isRunning && typeof camera !== 'string') return <Viewfinder store={store} lineUp={lineUp} />;
  return (
    <>
      <TopBand />
      {typeof camera === 'string' ? (
        <NoCamera cause={camera} onRetry={() => store.instruments.restart()} />
      ) : (
        <NoLocation />
      )}
    </>
  );
});
