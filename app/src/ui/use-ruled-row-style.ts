import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { space, usePalette } from './theme';

/** The style of a compact, full-width row under a hairline. */
export function useRuledRowStyle(): StyleProp<ViewStyle> {
  return [styles.row, { borderColor: usePalette().hairline }];
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
