import type { Frame } from '@train-times/core/ar/frame';
import { nearbyTrack } from '@train-times/core/ar/nearby-track';
import { svgPathOf, type Shape } from '@train-times/core/ar/outline';
import { trackShapes } from '@train-times/core/ar/track-shapes';
import { stretchShape, trainShapes } from '@train-times/core/ar/train-shapes';
import type { Place } from '@train-times/core/geometry/place';
import type { Motion } from '@train-times/core/motion/motion';
import { loadTrackLines } from '@train-times/data/track-lines';
import { observer } from 'mobx-react-lite';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { palettes, type Tone } from '../../ui/theme';
import type { ArStore } from '../ar-store';
import type { Frames } from '../use-frames';
import { Drawing, Outlines } from './Drawing';
import type { Paint } from './drawing-types';

const SLEEPER_SPACING_METRES = 2;
/** The bright colours show best on a photograph, whichever theme the app is in. */
const LIGHTS = palettes.dark;
/** Not the train's own colour: green on the rails would read as a clear line. */
const DOUBT = '#7CC4FF';

const PAINTS = {
  bed: { fill: LIGHTS.ink, fillOpacity: 0.16 },
  sleeper: { fill: LIGHTS.ink, fillOpacity: 0.5 },
  rail: { fill: LIGHTS.ink, fillOpacity: 1, stroke: LIGHTS.ink },
  stretch: { fill: DOUBT, fillOpacity: 0.35, stroke: DOUBT },
  // The real railway must show through a drawn train.
  body: { fillOpacity: 0.6, stroke: LIGHTS.ink },
  window: { fill: LIGHTS.ground, fillOpacity: 0.55 },
};

interface Placed {
  frames: Frames;
  origin: Place;
}

/** `shapesIn` is a worklet. */
function Layer({ frames, shapesIn, ...paint }: Paint & { frames: Frames; shapesIn: (frame: Frame) => Shape[] }) {
  const path = useDerivedValue(() => {
    const frame = frames.get();
    return frame ? svgPathOf(frame.eye, shapesIn(frame)) : '';
  });
  return <Outlines path={path} {...paint} />;
}

const always = (shapes: Shape[]) => () => {
  'worklet';
  return shapes;
};

const Track = memo(function Track({ frames, origin }: Placed) {
  const { beds, sleepers, rails } = trackShapes(nearbyTrack(loadTrackLines(), origin), SLEEPER_SPACING_METRES);
  return (
    <>
      <Layer frames={frames} shapesIn={always(beds)} {...PAINTS.bed} />
      <Layer frames={frames} shapesIn={always(sleepers)} {...PAINTS.sleeper} />
      <Layer frames={frames} shapesIn={always(rails)} {...PAINTS.rail} />
    </>
  );
});

const Stretch = memo(function Stretch({ frames, origin, motion }: Placed & { motion: Motion }) {
  const stretch = ({ at }: Frame) => {
    'worklet';
    return [stretchShape(origin, motion, at)];
  };
  return <Layer frames={frames} shapesIn={stretch} {...PAINTS.stretch} />;
});

const Train = memo(function Train({ frames, origin, motion, tone }: Placed & { motion: Motion; tone: Tone }) {
  const part = (name: 'body' | 'windows') => (frame: Frame) => {
    'worklet';
    return trainShapes(name, origin, motion, frame.at, frame.eye.position);
  };
  return (
    <>
      <Layer frames={frames} shapesIn={part('body')} fill={LIGHTS[tone]} {...PAINTS.body} />
      <Layer frames={frames} shapesIn={part('windows')} {...PAINTS.window} />
    </>
  );
});

/** The nearby track, with each train at its estimate and the stretch that it is probably on. */
export const Ground = observer(function Ground({ store, frames }: { store: ArStore; frames: Frames }) {
  const { standpoint, trains, beacons } = store;
  if (!standpoint.origin) return null;
  const placed = { frames, origin: standpoint.origin };
  return (
    <View aria-hidden testID="ground" style={styles.layer}>
      <Drawing>
        <Track {...placed} />
        {trains.map(({ train, motion }) => (
          <Stretch key={train.runKey} {...placed} motion={motion} />
        ))}
        {trains.map(({ train, motion }) => {
          const tone = beacons.find(({ id }) => id === train.runKey)?.tone;
          return tone && <Train key={train.runKey} {...placed} motion={motion} tone={tone} />;
        })}
      </Drawing>
    </View>
  );
});

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
