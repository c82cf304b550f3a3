import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Canvas, Picture, useTypeface, type SkTypeface } from '@shopify/react-native-skia';
import type { Box, Point } from '@train-times/core/map/plane';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppModel } from '../model/app-model';
import { useWatch } from '../model/use-watch';
import { useFontScale } from '../ui/font-scale';
import type { CameraRig } from './camera/camera-rig';
import { Cartographer } from './drawing/cartographer';
import { Lettering } from './drawing/lettering';
import { useScene } from './drawing/scene';
import { useFrames } from './drawing/use-frames';
import { useMapColours } from './map-colours';
import { MapSurface } from './MapSurface';
import type { TrackerStore } from './tracker-store';

interface Props {
  store: TrackerStore;
  rig: CameraRig;
  hiddenBoxes: () => Box[];
}

/** The drawn map. Everything that imports Skia is behind this file. */
export default memo(function MapCanvas(props: Props) {
  const regular = useTypeface(Inter_400Regular);
  const strong = useTypeface(Inter_600SemiBold);
  return regular && strong && <LetteredCanvas {...props} regular={regular} strong={strong} />;
});

function LetteredCanvas({
  store,
  rig,
  hiddenBoxes,
  regular,
  strong,
}: Props & Record<'regular' | 'strong', SkTypeface>) {
  const model = useAppModel();
  const colours = useMapColours();
  const fontScale = useFontScale();
  const scene = useScene();
  const cartographer = useMemo(() => {
    const lettering = new Lettering(regular, strong, fontScale, colours);
    return new Cartographer({ model, store, viewport: rig.viewport, scene, colours, lettering, hiddenBoxes });
  }, [model, store, rig, hiddenBoxes, scene, colours, regular, strong, fontScale]);
  useWatch(cartographer);

  const picture = useFrames(rig, scene);
  const drawing = useMemo(() => <Picture picture={picture} />, [picture]);
  const subjectsAt = useCallback((tap: Point) => cartographer.subjectsAt(tap), [cartographer]);
  return (
    <MapSurface store={store} rig={rig} subjectsAt={subjectsAt}>
      <Canvas style={styles.canvas}>{drawing}</Canvas>
    </MapSurface>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
