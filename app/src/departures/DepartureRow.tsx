import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { servicePath } from '../service/service-path';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { PlatformBadge } from '../ui/PlatformBadge';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import type { RailRow } from './rail-rows';
import { rowWords } from './row-words';

interface Props extends RailRow {
  isLive: boolean;
  /** The destination filter's station. */
  toName: string | null;
}

/** With less room than this beside the time, as when text is large, the rest of the row goes under it. */
const NARROWEST_BODY_POINTS = 190;

export const DepartureRow = memo(function DepartureRow({ isLive, toName, ...row }: Props) {
  const { serviceId, scheduled, isCancelled, platform, formerPlatform, reason } = row.departure;
  const words = rowWords(row, isLive, toName);
  const flexBasis = NARROWEST_BODY_POINTS * useWindowDimensions().fontScale;
  const headline = {
    colour: isCancelled || row.mayHaveGone ? 'muted' : 'ink',
    style: isCancelled && styles.struck,
  } as const;
  return (
    <ListRow label={words.label} onPress={() => router.navigate(servicePath(serviceId))}>
      <View style={styles.columns}>
        <View style={styles.when}>
          <Text variant="time" {...headline}>
            {scheduled}
          </Text>
          <Text variant="label" colour={words.status.tone}>
            {words.status.words}
          </Text>
        </View>
        <View style={[styles.body, { flexBasis }]}>
          <View style={styles.words}>
            <Text variant="strong" {...headline}>
              {words.place}
            </Text>
            {words.via !== '' && <Text variant="detail">{words.via}</Text>}
            {words.arrival && <Text variant="label">{words.arrival}</Text>}
            <Text variant="detail" colour="muted">
              {words.train}
            </Text>
            {words.warnings.map((warning) => (
              <Text key={warning.words} variant="label" colour={warning.tone}>
                {warning.words}
              </Text>
            ))}
            {reason !== null && <Text variant="detail">{reason}</Text>}
            {(words.badges.length > 0 || words.leave) && (
              <View style={styles.marks}>
                {words.badges.map((badge) => (
                  <Badge key={badge.label} {...badge} />
                ))}
                {words.leave && (
                  <View style={styles.leave}>
                    <Icon glyph={Footprints} size={14} />
                    <Text variant="detail">{words.leave}</Text>
                  </View>
                )}
              </View>
            )}
          </View>
          <PlatformBadge platform={isCancelled ? null : platform} formerPlatform={formerPlatform} />
        </View>
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.m },
  when: { minWidth: 74 },
  body: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: space.m },
  words: { flex: 1, gap: 2, paddingTop: 5 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s, rowGap: space.xs, marginTop: 2 },
  leave: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  struck: { textDecorationLine: 'line-through' },
});
