import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { getSpaceKeyProps } from './keyboard';
import { TARGET_POINTS } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: big enough for a thumb, labelled, and visibly pressed. */
export function Touchable({ label, role = 'button', style, ...props }: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...getSpaceKeyProps(role)}
      {...props}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET_POINTS, minHeight: TARGET_POINTS },
  dimmed: { opacity: 0.55 },
});
