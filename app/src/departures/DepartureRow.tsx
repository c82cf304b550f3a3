import { router } from 'expo-router';
import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { servicePath } from '../service/service-path';
import { ListRow } from '../ui/ListRow';
import { PlatformBadge } from '../ui/PlatformBadge';
import { Text } from '../ui/Text';
import { space, type Colour } from '../ui/theme';
import { useRoomForText } from '../ui/use-room-for-text';
import type { RailRow } from './rail-rows';
import { rowWords } from './row-words';
import { RowNotes } from './RowNotes';

interface Props extends RailRow {
  isLive: boolean;
  /** The destination filter's station. */
  toName: string | null;
}

export const DepartureRow = memo(function DepartureRow({ isLive, toName, ...row }: Props) {
  const { serviceId, scheduled, isCancelled, platform, formerPlatform } = row.departure;
  const words = rowWords(row, isLive, toName);
  const room = useRoomForText(190);
  const colour: Colour = isCancelled || row.mayHaveGone ? 'muted' : 'ink';
  const headline = { colour, style: [styles.wrapping, isCancelled && styles.struck] };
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
        <View style={[styles.body, room]}>
          <View style={styles.main}>
            <View style={styles.words}>
              <View style={styles.places}>
                {words.places.map(({ name, via }) => (
                  <Fragment key={name}>
                    <Text variant="strong" {...headline}>
                      {name}
                    </Text>
                    {via && (
                      <Text variant="detail" colour="muted" style={styles.wrapping}>
                        {via}
                      </Text>
                    )}
                  </Fragment>
                ))}
              </View>
              {words.arrival && <Text variant="label">{words.arrival}</Text>}
              <Text variant="detail" colour="muted">
                {words.train}
              </Text>
            </View>
            <PlatformBadge platform={isCancelled ? null : platform} formerPlatform={formerPlatform} />
          </View>
          <RowNotes words={words} />
        </View>
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.s },
  when: { minWidth: 78 },
  body: { gap: 2 },
  main: { flexDirection: 'row', gap: space.s },
  words: { flex: 1, gap: 2, paddingTop: 5 },
  places: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  wrapping: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
