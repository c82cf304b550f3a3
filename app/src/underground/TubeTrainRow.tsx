import { describePlatform } from '@train-times/core/railway/train-status';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { arrivalWords, leaveWords } from '../departures/departure-words';
import { RowNotes, type Notes } from '../departures/RowNotes';
import { servicePath } from '../service/service-path';
import { ListRow } from '../ui/ListRow';
import { spoken } from '../ui/phrases';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { useRoomForText } from '../ui/use-room-for-text';
import type { TubeGroup, TubeRow } from './board-items';
import { LineBar } from './LineBar';
import { inMinutes, NOT_PUBLISHED, trainSentence } from './tube-words';

interface Props {
  row: TubeRow;
  group: TubeGroup;
  leaveInMinutes: number | null;
  isLive: boolean;
  /** The destination filter's station. */
  toName: string | null;
}

function notesOf({ row, leaveInMinutes, toName }: Props): Notes {
  const { journey } = row.departure;
  const isInDoubt = journey?.isCallUncertain && !row.isArrivalOnly;
  return {
    warnings: isInDoubt && toName ? [{ tone: 'warning', words: `May not call at ${toName}` }] : [],
    reason: null,
    badges: journey?.isFirstToArrive ? [{ label: 'First to arrive', tone: 'good' }] : [],
    leave: leaveInMinutes === null ? null : leaveWords(leaveInMinutes),
  };
}

function Headline({ row: { isArrivalOnly, minutes, departure } }: { row: TubeRow }) {
  const via = departure.destinations[0]?.via;
  return (
    <Text variant="strong">
      {isArrivalOnly ? `Arrives ${inMinutes(minutes)}` : departure.destinationName}
      <Text variant="detail">{isArrivalOnly ? `, ${NOT_PUBLISHED}` : via && ` ${via}`}</Text>
    </Text>
  );
}

export function TubeTrainRow(props: Props) {
  const { row, group, isLive } = props;
  const { departure, minutes } = row;
  const notes = notesOf(props);
  const arrival = departure.journey && arrivalWords(departure.journey);
  const location = isLive && row === group.rows[0] && row.location;
  const label = spoken(
    trainSentence(row),
    row.isArrivalOnly ? null : row.direction,
    describePlatform(departure),
    notes.warnings[0]?.words,
    notes.badges[0]?.label,
    arrival,
    notes.leave,
    location,
  );
  return (
    <ListRow label={label} onPress={() => router.navigate(servicePath(departure.serviceId))}>
      <LineBar lineId={row.lineId} />
      <View style={styles.columns}>
        {!row.isArrivalOnly && (
          <Text variant="time" colour={isLive ? 'ink' : 'muted'} style={styles.when}>
            {minutes === 0 ? 'Due' : minutes}
            {minutes > 0 && (
              <Text variant="label" colour="muted">
                {' min'}
              </Text>
            )}
          </Text>
        )}
        <View style={[styles.words, useRoomForText(130)]}>
          <Headline row={row} />
          {arrival && <Text variant="label">{arrival}</Text>}
          {location && (
            <Text variant="detail" colour="muted">
              {location}
            </Text>
          )}
          <RowNotes words={notes} />
        </View>
        {group.platform === null && (
          <Text variant="label" colour="muted">
            {departure.platform === null ? '–' : `Plat ${departure.platform}`}
          </Text>
        )}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
  when: { minWidth: 62 },
  words: { gap: 2 },
});
