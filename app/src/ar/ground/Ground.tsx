import { nearbyTrack } from '@train-times/core/ar/nearby-track';
import { svgPathOf, type Shape } from '@train-times/core/ar/outline';
import { trackShapes } from '@train-times/core/ar/track-shapes';
import { coachShapes, stretchShape } from '@train-times/core/ar/train-shapes';
import type { Place } from '@train-times/core/geometry/place';
import type { Motion } from '@train-times/core/motion/motion';
import { loadTrackLines } from '@train-times/data/track-lines';
import { observer } from 'mobx-react-lite';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { palettes } from '../../ui/theme';
import type { ArStore } from '../ar-store';
import type { Frames } from '../use-frames';
import { Drawing, Outlines } from './Drawing';
import type { OutlinesProps } from './drawing-types';

const SLEEPER_SPACING_METRES = 2;
/** The bright colours show best on a photograph, whichever theme the app is in. */
const LIGHTS = palettes.dark;
/** Not the train's own colour: green on the rails would read as a clear line. */
const DOUBT = '#7CC4FF';

interface Placed {
  frames: Frames;
  origin: Place;
}

function Fixed({
  frames,
  shapes,
  ...paint
}: { frames: Frames; shapes: Shape[] } & Pick<OutlinesProps, 'fillOpacity' | 'strokeWidth'>) {
  const path = useDerivedValue(() => {
    const frame = frames.get();
    return frame ? svgPathOf(frame.eye, shapes) : '';
  });
  return <Outlines path={path} colour={LIGHTS.ink} {...paint} />;
}

const Track = memo(function Track({ frames, origin }: Placed) {
  const { beds, sleepers, rails } = useMemo(
    () => trackShapes(nearbyTrack(loadTrackLines(), origin), SLEEPER_SPACING_METRES),
    [origin],
  );
  return (
    <>
      <Fixed frames={frames} shapes={beds} fillOpacity={0.16} strokeWidth={0} />
      <Fixed frames={frames} shapes={sleepers} fillOpacity={0.5} strokeWidth={0} />
      <Fixed frames={frames} shapes={rails} fillOpacity={1} strokeWidth={1} />
    </>
  );
});

const Train = memo(function Train({ frames, origin, motion, colour }: Placed & { motion: Motion; colour: string }) {
  const stretch = useDerivedValue(() => {
    const frame = frames.get();
    return frame ? svgPathOf(frame.eye, [stretchShape(origin, motion, frame.at)]) : '';
  });
  const coaches = useDerivedValue(() => {
    const frame = frames.get();
    return frame ? svgPathOf(frame.eye, coachShapes(origin, motion, frame.at, frame.eye.position)) : '';
  });
  return (
    <>
      <Outlines path={stretch} colour={DOUBT} fillOpacity={0.35} strokeWidth={1.5} />
      <Outlines path={coaches} colour={colour} fillOpacity={0.45} strokeWidth={1.25} />
    </>
  );
});

/** The nearby track, with each train at its estimate and the stretch that it is probably on. */
export const Ground = observer(function Ground({ store, frames }: { store: ArStore; frames: Frames }) {
  const { origin } = store.standpoint;
  if (!origin) return null;
  return (
    <View aria-hidden testID="ground" style={styles.layer}>
      <Drawing>
        <Track frames={frames} origin={origin} />
        {store.trains.map(({ train: { runKey }, motion }) => {
          const tone = store.beacons.find(({ id }) => id === runKey)?.tone;
          return tone && <Train key={runKey} frames={frames} origin={origin} motion={motion} colour={LIGHTS[tone]} />;
        })}
      </Drawing>
    </View>
  );
});

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
