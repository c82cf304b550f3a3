import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useIsStacked } from './text-scale';
import { space } from './theme';

interface Props {
  glyph: Glyph;
  title: string;
  /** What to do next. */
  advice: string;
  /** Buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({ glyph, title, advice, children }: Props) {
  return (
    <View style={[styles.state, useIsStacked() && styles.wide]}>
      <Icon glyph={glyph} colour="muted" size={36} />
      <Text role="heading" aria-level={2} variant="heading" style={styles.centred}>
        {title}
      </Text>
      <Text variant="prose" colour="muted" style={styles.centred}>
        {advice}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    width: '100%',
    maxWidth: 400,
    padding: space.xxl,
  },
  wide: { paddingHorizontal: space.l },
  centred: { maxWidth: '100%', textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: space.s, marginTop: space.s },
});
