import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, usePalette } from './theme';
import { Touchable } from './Touchable';

interface Props {
  /** The row as one sentence, for a screen reader. */
  label: string;
  onPress: () => void;
  /** Laid out from left to right. */
  children: ReactNode;
  /** Icon buttons at the end, which are tapped apart from the row. */
  actions?: ReactNode;
}

/** A full-width row under a hairline. */
export function ListRow({ actions, ...props }: Props) {
  return (
    <View style={[styles.row, { borderColor: usePalette().hairline }]}>
      <Touchable {...props} style={styles.content} />
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs, borderTopWidth: StyleSheet.hairlineWidth },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 56,
    padding: space.m,
    paddingLeft: space.l,
  },
});
