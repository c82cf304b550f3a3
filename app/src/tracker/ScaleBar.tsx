import { metresPerPoint } from '@train-times/core/map/projection';
import { scaleStep } from '@train-times/core/map/scale';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppModel } from '../model/app-model';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import type { CameraRig } from './camera/camera-rig';
import { useMapColours } from './map-colours';

/** The longer would not fit beside the buttons on the narrowest phones. */
const ROOM_POINTS = { narrow: 54, wide: 90 };

/** The bar's length follows the camera on the UI thread. React hears only when the words change. */
export const ScaleBar = observer(function ScaleBar({ viewport }: Pick<CameraRig, 'viewport'>) {
  const { units } = useAppModel().preferences.current;
  const { ink, land } = useMapColours();
  const roomPoints = ROOM_POINTS[useWindowDimensions().width < 360 ? 'narrow' : 'wide'];
  const [words, setWords] = useState('');
  const scale = useDerivedValue(() => {
    const metres = metresPerPoint(viewport.get(), viewport.get().zoom);
    const step = scaleStep(roomPoints * metres, units);
    return { words: step.words, points: Math.min(roomPoints, Math.round(step.metres / metres)) };
  });
  const length = useAnimatedStyle(() => ({ width: scale.get().points }));
  useAnimatedReaction(
    () => scale.get().words,
    (next, last) => {
      if (next !== last) scheduleOnRN(setWords, next);
    },
  );
  return (
    <View accessible role="img" aria-label={`Scale: ${words}`} style={[styles.scale, { backgroundColor: `${land}D9` }]}>
      <Text variant="tag">{words}</Text>
      <Animated.View style={[styles.bar, { borderColor: ink }, length]} />
    </View>
  );
});

const styles = StyleSheet.create({
  scale: { padding: space.xs, borderRadius: space.xs },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
