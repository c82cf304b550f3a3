import type { TrainMarker } from '@train-times/core/api/positions';
import type { Station } from '@train-times/core/api/stations';
import type { Point } from '@train-times/core/map/plane';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { panBy, type CameraRig } from './camera/camera-rig';
import { useFocalPoint } from './camera/focal-point';
import { mapGestures } from './camera/map-gestures';
import { useWheelAndKeys } from './camera/use-wheel-and-keys';
import type { TrackerStore } from './tracker-store';

/** About as much of the foot of the map as a train's card covers. */
const CARD_POINTS = 300;

interface Props {
  store: TrackerStore;
  rig: CameraRig;
  subjectsAt: (tap: Point) => (TrainMarker | Station)[];
  children: ReactNode;
}

/** Takes the touches, wheel and keys meant for the map, and says in words where it is looking. */
export const MapSurface = observer(function MapSurface({ store, rig, subjectsAt, children }: Props) {
  const surface = useRef<View>(null);
  const listeners = useMemo(() => ({ onPan: () => store.releaseCamera(), onZoom: () => store.keepZoom() }), [store]);
  const getFocalPoint = useFocalPoint(surface);
  const gestures = useMemo(
    () => mapGestures(rig, getFocalPoint, listeners, (tap) => openTapped(subjectsAt(tap), tap, store, rig)),
    [store, rig, getFocalPoint, listeners, subjectsAt],
  );
  useWheelAndKeys(surface, rig, listeners);

  return (
    <View ref={surface} accessible role="img" aria-label={store.viewWords} tabIndex={0} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </GestureDetector>
    </View>
  );
});

function openTapped(subjects: (TrainMarker | Station)[], tap: Point, store: TrackerStore, rig: CameraRig): void {
  const trains = subjects.filter((subject) => 'runKey' in subject);
  const station = subjects.find((subject) => 'id' in subject);
  if (station && trains.length === 0) {
    router.push(`/station/${station.id}`);
    return;
  }
  // Trains at one platform lie on top of each other. Their ids give them an order that each tap steps through.
  const pile = trains.sort((a, b) => a.runKey.localeCompare(b.runKey));
  const next = pile[(pile.findIndex(({ runKey }) => runKey === store.selected?.train.runKey) + 1) % pile.length];
  store.select(next?.serviceId ?? null);

  const underCardPoints = tap.y - Math.max(CARD_POINTS / 2, rig.viewport.get().height - CARD_POINTS);
  if (next && underCardPoints > 0) scheduleOnUI(panBy, rig, { x: 0, y: -underCardPoints });
}
