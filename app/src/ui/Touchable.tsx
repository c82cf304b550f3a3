import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET_POINTS } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: big enough for a thumb, labelled, and visibly pressed. */
export function Touchable({ label, style, ...props }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET_POINTS, minHeight: TARGET_POINTS },
  dimmed: { opacity: 0.55 },
});
