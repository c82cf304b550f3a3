import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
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

// On the web, a button's own label must repeat all its text in order. A row's sentence stands for its columns instead.
const isNamedByContent = Platform.OS === 'web';

/** A full-width row under a hairline. */
export function ListRow({ label, onPress, children, actions }: Props) {
  return (
    <View style={[styles.row, { borderColor: usePalette().hairline }]}>
      <Touchable
        label={label}
        aria-label={isNamedByContent ? undefined : label}
        onPress={onPress}
        style={styles.button}
      >
        <View {...(isNamedByContent && { role: 'group', 'aria-label': label })} style={styles.content}>
          {children}
        </View>
      </Touchable>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs, borderTopWidth: StyleSheet.hairlineWidth },
  button: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 56,
    padding: space.m,
    paddingLeft: space.l,
  },
});
