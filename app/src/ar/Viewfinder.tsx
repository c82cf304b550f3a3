import type { Attitude } from '@train-times/core/ar/attitude';
import { declinationDeg } from '@train-times/core/ar/declination';
import { observer } from 'mobx-react-lite';
import { Suspense, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppModel } from '../model/app-model';
import { palettes, space } from '../ui/theme';
import type { ArStore } from './ar-store';
import { CompassStrip } from './CompassStrip';
import { Ground } from './ground/Ground';
import { Hints } from './Hints';
import { Labels } from './labels/Labels';
import { Measurements } from './measurements';
import { NoCompass } from './Obstacles';
import { Foot } from './panels/Foot';
import { LineUpGestures } from './panels/LineUp';
import { TopBand } from './TopBand';
import { useFrames } from './use-frames';
import type { LineUp } from './use-line-up';
import { WalkingShade } from './WalkingShade';

interface Props {
  store: ArStore;
  lineUp: LineUp;
}

function useAttitude(onFirstReading: () => void) {
  const attitude = useSharedValue<Attitude | null>(null);
  useAnimatedReaction(
    () => attitude.get() !== null,
    (hasReading, hadReading) => {
      if (hasReading && !hadReading) scheduleOnRN(onFirstReading);
    },
  );
  return attitude;
}

const Controls = observer(function Controls({ store, lineUp, measurements }: Props & { measurements: Measurements }) {
  if (store.instruments.compass === 'missing') return <NoCompass />;
  if (store.isWalking) return <WalkingShade />;
  return (
    <>
      <Hints store={store} />
      <View testID="label-area" onLayout={(event) => measurements.measure('area', event)} style={styles.area} />
      <View style={styles.foot}>
        <Foot store={store} lineUp={lineUp} />
      </View>
    </>
  );
});

/** The camera's picture and the layers over it. The camera, sensors and frame loop run for as long as it is mounted. */
export const Viewfinder = observer(function Viewfinder({ store, lineUp }: Props) {
  const { services, clock } = useAppModel();
  const { instruments, station } = store;
  const [measurements] = useState(() => new Measurements());
  const attitude = useAttitude(instruments.noteCompassReading);
  const frames = useFrames(store, measurements, attitude, lineUp.alignment);
  const declination = useMemo(() => (station ? declinationDeg(station, clock.now()) : 0), [station, clock]);

  return (
    <View testID="viewfinder" onLayout={(event) => measurements.measure('view', event)} style={styles.view}>
      <Suspense>
        <services.camera.Preview onReport={instruments.takeCameraReport} />
        <services.attitude.Sensor
          attitude={attitude}
          declinationDeg={declination}
          onAccuracy={instruments.takeCompassAccuracy}
        />
      </Suspense>
      <Ground store={store} frames={frames} />
      {!store.isWalking && <Labels store={store} frames={frames} measurements={measurements} />}
      {store.panel === 'lineUp' && <LineUpGestures lineUp={lineUp} frames={frames} />}
      <TopBand>{instruments.compass !== 'missing' && <CompassStrip store={store} frames={frames} />}</TopBand>
      <Controls store={store} lineUp={lineUp} measurements={measurements} />
    </View>
  );
});

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden', backgroundColor: palettes.dark.ground },
  area: { flex: 1, marginHorizontal: space.xs, pointerEvents: 'none' },
  foot: { maxHeight: '60%', gap: space.s, padding: space.s, paddingTop: 0, pointerEvents: 'box-none' },
});
