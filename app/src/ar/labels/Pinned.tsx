import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { palettes, radius } from '../../ui/theme';
import type { Measurements } from '../measurements';
import type { Frames } from '../use-frames';

const PIN_POINTS = 12;
const STEM_POINTS = 100;
const SHUFFLE = { duration: 160 };

interface Props {
  id: string;
  frames: Frames;
  measurements: Measurements;
  colour: string;
  hasLabel: boolean;
  children: ReactNode;
}

/** A pin that stays on its place in the picture, with a label over it on a stem when there is room. */
export const Pinned = observer(function Pinned({ id, frames, measurements, colour, hasLabel, children }: Props) {
  /** From the pin down to the label's top. Only this is eased, so that a label never trails behind its pin. */
  const drop = useSharedValue(0);
  useAnimatedReaction(
    () => {
      const { point, label } = frames.get()?.sightings[id] ?? {};
      return point && label ? Math.round(label.y - point.y) : null;
    },
    (wanted, before) => {
      if (wanted !== null && wanted !== before) drop.set(before === null ? wanted : withTiming(wanted, SHUFFLE));
    },
  );

  const pinStyle = useAnimatedStyle(() => {
    const { point, label } = frames.get()?.sightings[id] ?? {};
    if (!point) return { opacity: 0 };
    return { opacity: 1, transform: [{ translateX: point.x }, { translateY: point.y }, { scale: label ? 1 : 0.6 }] };
  });
  const stemStyle = useAnimatedStyle(() => {
    const { point, label } = frames.get()?.sightings[id] ?? {};
    if (!point || !label) return { opacity: 0 };
    const reach = drop.get() + label.height / 2;
    return {
      opacity: 1,
      transform: [
        { translateX: point.x },
        { translateY: point.y + reach / 2 },
        { scaleY: Math.abs(reach) / STEM_POINTS },
      ],
    };
  });
  const labelStyle = useAnimatedStyle(() => {
    const { point, label } = frames.get()?.sightings[id] ?? {};
    if (!point || !label) return { opacity: 0 };
    return { opacity: 1, transform: [{ translateX: label.x }, { translateY: point.y + drop.get() }] };
  });

  // A label is first laid out unseen, to learn how much room it needs.
  const isLaidOut = hasLabel || !measurements.labelSizes[id];
  return (
    <>
      <Animated.View style={[styles.stem, stemStyle]} />
      <Animated.View testID={`pin-${id}`} style={[styles.pin, { backgroundColor: colour }, pinStyle]} />
      {isLaidOut && (
        <Animated.View onLayout={(event) => measurements.measureLabel(id, event)} style={[styles.label, labelStyle]}>
          {children}
        </Animated.View>
      )}
    </>
  );
});

const centredOnOrigin = (width: number, height: number) =>
  ({ position: 'absolute', left: -width / 2, top: -height / 2, width, height, pointerEvents: 'none' }) as const;

const styles = StyleSheet.create({
  stem: { ...centredOnOrigin(1.5, STEM_POINTS), backgroundColor: palettes.dark.ink },
  pin: {
    ...centredOnOrigin(PIN_POINTS, PIN_POINTS),
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palettes.dark.ink,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.45)',
  },
  label: { position: 'absolute', left: 0, top: 0, zIndex: 1, maxWidth: '96%' },
});
