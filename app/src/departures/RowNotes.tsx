import Footprints from 'lucide-react-native/icons/footprints';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import type { RowWords } from './row-words';

export type Notes = Pick<RowWords, 'warnings' | 'reason' | 'badges' | 'leave'>;

/** What only some rows have to say, most urgent first. */
export function RowNotes({ words: { warnings, reason, badges, leave } }: { words: Notes }) {
  return (
    <>
      {warnings.map(({ tone, words }) => (
        <Text key={words} variant="label" colour={tone}>
          {words}
        </Text>
      ))}
      {reason && <Text variant="detail">{reason}</Text>}
      {(badges.length > 0 || leave) && (
        <View style={styles.marks}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
          {leave && (
            <View style={styles.leave}>
              <Icon glyph={Footprints} size={14} />
              <Text variant="detail" style={styles.shrinking}>
                {leave}
              </Text>
            </View>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s, rowGap: space.xs, marginTop: 2 },
  shrinking: { flexShrink: 1 },
  leave: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
