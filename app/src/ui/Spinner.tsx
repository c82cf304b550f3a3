import Hourglass from 'lucide-react-native/icons/hourglass';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../platform/reduced-motion';
import { Icon } from './Icon';
import { usePalette, type Colour } from './theme';

/** An activity indicator, or with reduced motion a static hourglass. */
export function Spinner({ label, colour }: { label: string; colour: Colour }) {
  const palette = usePalette();
  if (!useReducedMotion()) return <ActivityIndicator aria-label={label} color={palette[colour]} />;
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.centred}>
      <Icon glyph={Hourglass} colour={colour} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
