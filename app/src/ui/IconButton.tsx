import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import type { Colour } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  glyph: Glyph;
  onPress: () => void;
  colour?: Colour;
  isFilled?: boolean;
}

export function IconButton({ label, onPress, ...icon }: Props) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon {...icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
