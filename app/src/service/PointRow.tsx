import type { CallingPoint } from '@train-times/core/api/service';
import { StyleSheet, View } from 'react-native';
import { spoken } from '../ui/phrases';
import { Text } from '../ui/Text';
import { space, usePalette } from '../ui/theme';
import { DiagramLine, type DiagramLineProps } from './DiagramLine';
import { pointStatus } from './progress';

interface Props extends DiagramLineProps {
  point: CallingPoint;
  /** The station whose board the user came from. */
  isBoardStation: boolean;
  notes: string[];
}

export function PointRow({ point, isBoardStation, notes, ...line }: Props) {
  const { name, scheduled, platform, isPass, isCancelled } = point;
  const { well } = usePalette();
  const status = pointStatus(point);
  const colour = isPass || isCancelled || point.actual !== null ? 'muted' : 'ink';
  const isQuiet = isPass || (point.actual !== null && status.tone === 'good');
  const hasPlatform = platform !== null && !isPass && !isCancelled;
  const label = spoken(
    `${scheduled} ${name}`,
    isPass && 'pass',
    status.words,
    hasPlatform && `platform ${platform}`,
    ...notes,
  );
  return (
    <View
      accessible
      role="listitem"
      aria-label={line.train ? `${label}. Train: ${line.train.words}` : label}
      style={[styles.row, isBoardStation && { backgroundColor: well }]}
    >
      <Text variant={isPass ? 'body' : 'strong'} colour={colour} style={[styles.time, isCancelled && styles.struck]}>
        {scheduled}
      </Text>
      <DiagramLine {...line} isPass={isPass} />
      <View style={[styles.words, isPass && styles.passWords]}>
        <View style={styles.heading}>
          <Text
            variant={isPass ? 'detail' : isBoardStation ? 'strong' : 'body'}
            colour={colour}
            style={[styles.name, isCancelled && styles.struck]}
          >
            {name}
          </Text>
          {(isPass || hasPlatform) && (
            <Text variant={isPass ? 'detail' : 'label'} colour={colour}>
              {hasPlatform ? `Plat ${platform}` : 'pass'}
            </Text>
          )}
        </View>
        <Text variant="detail" colour={isQuiet ? 'muted' : status.tone}>
          {status.words}
        </Text>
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
  words: { flex: 1, gap: 1, paddingVertical: 10 },
  passWords: { gap: 0, paddingVertical: space.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  struck: { textDecorationLine: 'line-through' },
});
