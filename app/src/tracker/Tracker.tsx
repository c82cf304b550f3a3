import { useLocalSearchParams, useNavigation } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { Suspense, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppModel } from '../model/app-model';
import { useWatch } from '../model/use-watch';
import { lazyWithSkia } from '../platform/skia/lazy-with-skia';
import { MAX_OVERLAY_SCALE, MaxTextScale } from '../ui/Text';
import { space } from '../ui/theme';
import { useCamera } from './camera/use-camera';
import { useMapColours } from './map-colours';
import { MapControls } from './MapControls';
import { MapHeader } from './MapHeader';
import { ScaleBar } from './ScaleBar';
import { Selection } from './Selection';
import { TrackerStore } from './tracker-store';
import { TrainList } from './TrainList';
import { useFurniture } from './use-furniture';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would add a chunk: see spatial-chunk.ts.
const MapCanvas = lazyWithSkia(() => require('./MapCanvas') as typeof import('./MapCanvas'));

export default observer(function Tracker() {
  const model = useAppModel();
  const isMotionReduced = useReducedMotion();
  const [store] = useState(() => new TrackerStore(model, isMotionReduced));
  useEffect(() => store.connect(), [store]);
  useWatch(store.live);
  const { rig, onLayout } = useCamera(store);
  const { mapRef, headerRef, scaleRef, controlsRef, sheetRef, hiddenBoxes } = useFurniture();
  useServiceLink(store);

  return (
    <View ref={mapRef} onLayout={onLayout} style={[styles.screen, { backgroundColor: useMapColours().land }]}>
      <Suspense>
        <MapCanvas store={store} rig={rig} hiddenBoxes={hiddenBoxes} />
      </Suspense>
      <View style={[styles.overlay, { marginTop: useSafeAreaInsets().top }]}>
        <View ref={headerRef} style={styles.panel}>
          <MaxTextScale value={MAX_OVERLAY_SCALE}>
            <MapHeader store={store} />
          </MaxTextScale>
        </View>
        <View style={styles.instruments}>
          <View ref={scaleRef}>
            <ScaleBar viewport={rig.viewport} />
          </View>
          <View ref={controlsRef}>
            <MapControls store={store} rig={rig} />
          </View>
        </View>
        <View ref={sheetRef} style={[styles.panel, styles.sheet]}>
          {store.isListOpen ? (
            <TrainList store={store} />
          ) : (
            <MaxTextScale value={MAX_OVERLAY_SCALE}>
              <Selection store={store} />
            </MaxTextScale>
          )}
        </View>
      </View>
    </View>
  );
});

/** Obeys `/map?service=ID`, then drops it from the address so that the same link works a second time. */
function useServiceLink(store: TrackerStore): void {
  const [serviceId] = [useLocalSearchParams().service].flat();
  // `router.setParams` throws if the map mounts in the same commit as the root layout.
  const navigation = useNavigation<{ setParams(params: object): void }>();
  useEffect(() => {
    if (!serviceId) return;
    store.track(serviceId);
    navigation.setParams({ service: undefined });
  }, [store, serviceId, navigation]);
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  overlay: { flex: 1, gap: space.s, padding: space.m, pointerEvents: 'box-none' },
  panel: { width: '100%', maxWidth: 420 },
  sheet: { flexShrink: 1 },
  instruments: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
