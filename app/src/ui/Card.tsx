import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, usePalette } from './theme';

/** A surface that floats over the map or the camera. */
export function Card({ style, ...props }: ViewProps) {
  const { raised, hairline } = usePalette();
  return <View {...props} style={[styles.card, { backgroundColor: raised, borderColor: hairline }, style]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.l,
    borderRadius: radius.l,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: '0 2px 12px rgba(0, 0, 0, 0.14)',
  },
});
