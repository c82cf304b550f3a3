import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from './theme';

const NAME_WIDTHS = ['45%', '32%', '52%', '38%', '28%'] as const;

/** The outline of a list whose first answer is on its way. */
export function LoadingRows({ label }: { label: string }) {
  const { well: backgroundColor, hairline: borderColor } = usePalette();
  return (
    <View accessible role="progressbar" aria-label={label}>
      {NAME_WIDTHS.map((width, index) => (
        <View key={width} style={[styles.row, { borderColor, opacity: 1 - index / NAME_WIDTHS.length }]}>
          <View style={[styles.bar, { backgroundColor }]} />
          <View style={[styles.bar, { backgroundColor, width }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.xl,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  bar: { width: 68, height: 24, borderRadius: radius.s },
});
