import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { radius, space, usePalette } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  glyph?: Glyph;
  /** A screen has one main button; the others are quiet. */
  isQuiet?: boolean;
  disabled?: boolean;
}

export function Button({ label, glyph, isQuiet = false, ...props }: Props) {
  const palette = usePalette();
  const colour = isQuiet ? 'ink' : 'onInk';
  return (
    <Touchable
      {...props}
      label={label}
      style={[styles.button, { backgroundColor: isQuiet ? palette.well : palette.ink }]}
    >
      {glyph && <Icon glyph={glyph} colour={colour} />}
      <Text variant="strong" colour={colour} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    minHeight: 50,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.m,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
