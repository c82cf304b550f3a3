import { StyleSheet, View } from 'react-native';
import { spoken } from '../ui/phrases';
import { Text } from '../ui/Text';
import { useIsStacked } from '../ui/text-scale';
import { space, usePalette } from '../ui/theme';
import { useRoomForText } from '../ui/use-room-for-text';
import { passWords, type DiagramRow } from './diagram';
import { DiagramLine } from './DiagramLine';

export function PointRow({ row }: { row: DiagramRow }) {
  const { point, status, train, isBoardStation, notes = [] } = row;
  const { name, scheduled, isPass, isCancelled } = point;
  const { well } = usePalette();
  const room = useRoomForText(100);
  const isStacked = useIsStacked();
  const colour = isPass || isCancelled || point.actual !== null ? 'muted' : 'ink';
  const struck = isCancelled && styles.struck;
  const platform = isPass || isCancelled ? null : point.platform;
  const label = spoken(
    `${scheduled} ${name}`.trim(),
    isPass && 'pass',
    status.words,
    platform && `platform ${platform}`,
    ...notes,
  );
  const timeText = (
    <Text variant={isPass ? 'body' : 'strong'} colour={colour} style={[styles.time, struck]}>
      {scheduled || '–'}
    </Text>
  );
  const nameVariant = isPass ? 'detail' : isBoardStation ? 'strong' : 'body';
  const nameText = (
    <Text variant={nameVariant} colour={colour} style={[!isStacked && room, struck]}>
      {name}
    </Text>
  );
  return (
    <View
      accessible
      role="listitem"
      aria-label={train ? `${label}. Train: ${train.words}` : label}
      style={[styles.row, isBoardStation && { backgroundColor: well }]}
    >
      {!isStacked && timeText}
      <DiagramLine row={row} />
      <View style={styles.words}>
        <View style={styles.heading}>
          {isStacked ? timeText : nameText}
          <Text variant={isPass ? 'detail' : 'label'} colour={colour}>
            {isPass ? passWords(row) : platform && `Plat ${platform}`}
          </Text>
        </View>
        {isStacked && nameText}
        {!isPass && status.words !== '' && (
          <Text variant="detail" colour={status.tone}>
            {status.words}
          </Text>
        )}
        {notes.map((note) => (
          <Text key={note} variant="label">
            {note}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.l },
  time: { minWidth: 48, fontSize: 16, letterSpacing: -0.25, fontVariant: ['tabular-nums'] },
  words: { flex: 1, gap: 1, paddingVertical: 9 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  struck: { textDecorationLine: 'line-through' },
});
