import { StyleSheet, View } from 'react-native';
import { radius } from '../ui/theme';
import { useLineColour } from './line-colour';

/** A stroke of a line's colour: across a column, or down a row. */
export function LineBar({ lineId }: { lineId: string }) {
  return <View style={[styles.bar, { backgroundColor: useLineColour(lineId) }]} />;
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', minWidth: 4, minHeight: 4, borderRadius: radius.round },
});
