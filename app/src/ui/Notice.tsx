import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useIsStacked } from './text-scale';
import { radius, space, usePalette, type Tone } from './theme';

interface Props {
  glyph: Glyph;
  title: string;
  detail?: string;
  tone?: Tone;
}

/** A strip that qualifies what is on screen without replacing it. */
export function Notice({ glyph, title, detail, tone = 'warning' }: Props) {
  return (
    <View role="status" aria-live="polite" style={[styles.notice, { backgroundColor: usePalette()[`${tone}Wash`] }]}>
      {!useIsStacked() && <Icon glyph={glyph} colour={tone} size={18} />}
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {detail !== undefined && <Text variant="detail">{detail}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.m, padding: space.m, borderRadius: radius.m },
  words: { flex: 1, gap: 2 },
});
