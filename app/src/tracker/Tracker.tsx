import { useLocalSearchParams, useNavigation } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { Suspense, useEffect, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppModel } from '../model/app-model';
import { useWatch } from '../model/use-watch';
import { useReducedMotion } from '../platform/reduced-motion';
import { lazyWithSkia } from '../platform/skia/lazy-with-skia';
import { MAX_OVERLAY_SCALE, MaxTextScale } from '../ui/text-scale';
import { space, TARGET_POINTS } from '../ui/theme';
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

/** The least height of map that stays uncovered, for the selected train. */
const MIN_CLEAR_POINTS = 64;

export default observer(function Tracker() {
  const model = useAppModel();
  const isMotionReduced = useReducedMotion();
  const [store] = useState(() => new TrackerStore(model, isMotionReduced));
  useEffect(() => store.connect(), [store]);
  useWatch(store.live);
  const { rig, onLayout } = useCamera(store);
  const { mapRef, headerRef, scaleRef, controlsRef, sheetRef, hiddenBoxes } = useFurniture();
  useServiceLink(store);
  const topInset = useSafeAreaInsets().top;

  function updateMaxFollowY({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const controlsTop = topInset + layout.y + layout.height - TARGET_POINTS;
    // A browser gives a hidden tab no size.
    if (layout.height > 0) rig.maxFollowY.set(controlsTop - MIN_CLEAR_POINTS / 2);
  }

  return (
    <View ref={mapRef} onLayout={onLayout} style={[styles.screen, { backgroundColor: useMapColours().land }]}>
      <Suspense>
        <MapCanvas store={store} rig={rig} hiddenBoxes={hiddenBoxes} />
      </Suspense>
      <View style={[styles.overlay, { marginTop: topInset }]}>
        <View ref={headerRef} style={styles.panel}>
          <MaxTextScale value={MAX_OVERLAY_SCALE}>
            <MapHeader store={store} />
          </MaxTextScale>
        </View>
        <View onLayout={updateMaxFollowY} style={[styles.instruments, !store.isListOpen && styles.clear]}>
          <View ref={scaleRef}>
            <MaxTextScale value={MAX_OVERLAY_SCALE}>
              <ScaleBar viewport={rig.viewport} />
            </MaxTextScale>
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
  clear: { minHeight: TARGET_POINTS + MIN_CLEAR_POINTS },
  instruments: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
