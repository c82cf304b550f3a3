import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { radius, space, usePalette } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  glyph?: Glyph;
  /** An Underground line's colour. */
  swatch?: string;
  /** A switch or a radio button shows `isOn`; a plain button has no state. */
  role?: 'button' | 'switch' | 'radio';
  isOn?: boolean;
  disabled?: boolean;
}

export function Chip({ label, glyph, swatch, role = 'button', isOn, ...props }: Props) {
  const palette = usePalette();
  const colour = isOn ? 'onInk' : 'ink';
  return (
    <Touchable {...props} label={label} role={role} aria-checked={isOn} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: isOn ? palette.ink : palette.well }]}>
        {glyph && <Icon glyph={glyph} colour={colour} size={16} />}
        {swatch && <View style={[styles.swatch, { backgroundColor: swatch }]} />}
        <Text variant="label" colour={colour} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center', paddingVertical: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.l,
  },
  swatch: { width: 10, height: 10, borderRadius: radius.round },
  label: { flexShrink: 1 },
});
