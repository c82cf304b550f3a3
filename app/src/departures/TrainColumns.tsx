import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsStacked } from '../ui/text-scale';
import { space } from '../ui/theme';
import { useRoomForText } from '../ui/use-room-for-text';

const MIN_COLUMNS_POINTS = 300;

interface Props {
  time: ReactNode;
  platform: ReactNode;
  /** The destination and its details. */
  children: ReactNode;
  notes?: ReactNode;
}

/** Time, destination and platform from left to right. With large text, the destination goes under the other two. */
export function TrainColumns({ time, platform, children, notes }: Props) {
  const bodyWidth = useRoomForText(160);
  if (useIsStacked(MIN_COLUMNS_POINTS)) {
    return (
      <View style={styles.lines}>
        <View style={styles.row}>
          <View style={styles.fill}>{time}</View>
          {platform}
        </View>
        {children}
        {notes}
      </View>
    );
  }
  return (
    <View style={styles.columns}>
      <View style={styles.time}>{time}</View>
      <View style={[styles.body, bodyWidth]}>
        <View style={styles.row}>
          <View style={styles.destination}>{children}</View>
          {platform}
        </View>
        {notes}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.s },
  lines: { width: '100%', gap: 2 },
  body: { gap: 2 },
  row: { flexDirection: 'row', gap: space.s },
  fill: { flex: 1 },
  time: { minWidth: 78 },
  destination: { flex: 1, gap: 2, paddingTop: 5 },
});
