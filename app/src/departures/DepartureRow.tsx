import { router } from 'expo-router';
import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { servicePath } from '../service/service-path';
import { ListRow } from '../ui/ListRow';
import { PlatformBadge } from '../ui/PlatformBadge';
import { Text } from '../ui/Text';
import { space, type Colour } from '../ui/theme';
import type { RailRow } from './rail-rows';
import { rowWords } from './row-words';
import { RowNotes } from './RowNotes';
import { TrainColumns } from './TrainColumns';

interface Props extends RailRow {
  isLive: boolean;
  /** The destination filter's station. */
  toName: string | null;
}

export const DepartureRow = memo(function DepartureRow({ isLive, toName, ...row }: Props) {
  const { serviceId, scheduled, isCancelled, platform, formerPlatform } = row.departure;
  const words = rowWords(row, isLive, toName);
  const colour: Colour = isCancelled || row.mayHaveGone ? 'muted' : 'ink';
  const headline = { colour, style: [styles.wrapping, isCancelled && styles.struck] };
  return (
    <ListRow label={words.label} onPress={() => router.navigate(servicePath(serviceId))}>
      <TrainColumns
        time={
          <>
            <Text variant="time" {...headline}>
              {scheduled}
            </Text>
            <Text variant="label" colour={words.status.tone}>
              {words.status.words}
            </Text>
          </>
        }
        platform={<PlatformBadge platform={isCancelled ? null : platform} formerPlatform={formerPlatform} />}
        notes={<RowNotes words={words} />}
      >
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
      </TrainColumns>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  places: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  wrapping: { flexShrink: 1, maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
