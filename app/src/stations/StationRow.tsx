import type { Station } from '@train-times/core/api/stations';
import { undergroundLines } from '@train-times/data/underground-lines';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../ui/font-scale';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { dotted, preventWrap, spoken } from '../ui/phrases';
import { Text } from '../ui/Text';
import { useIsStacked } from '../ui/text-scale';
import { radius, space, usePalette, type Tone } from '../ui/theme';
import { useRoomForText } from '../ui/use-room-for-text';
import { STATION_TYPES } from './station-types';

const MARK_POINTS = 44;

export interface StationRowProps {
  station: Station;
  onPress: (station: Station) => void;
  /** The second line. Without one, an Underground station names its lines. */
  detail?: string;
  status?: { tone: Tone; words: string };
  distance?: string;
  actions?: ReactNode;
}

function linesOf({ lines }: Station): string {
  return undergroundLines
    .filter(({ id }) => lines.includes(id))
    .map(({ name }) => name)
    .join(', ');
}

export function StationRow({ station, onPress, detail, status, distance, actions }: StationRowProps) {
  const { id, name, type } = station;
  const room = useRoomForText(110);
  const secondLine = detail ?? (type === 'underground' && dotted(STATION_TYPES[type].name, linesOf(station)));
  const label = spoken(name, STATION_TYPES[type].network, distance, detail, status?.words);
  const isStacked = useIsStacked();
  const mark = (
    <View style={[styles.mark, { backgroundColor: usePalette().well, minWidth: MARK_POINTS * useFontScale() }]}>
      {type === 'rail' ? <Text variant="tag">{id}</Text> : <Icon glyph={STATION_TYPES[type].glyph} />}
    </View>
  );
  const distanceText = (
    <Text variant="detail" colour="muted">
      {distance}
    </Text>
  );
  // With large text the name needs the whole width, so the code and the buttons share a last line.
  const placedActions = isStacked ? <View style={styles.cornerActions}>{actions}</View> : actions;
  return (
    <ListRow label={label} onPress={() => onPress(station)} actions={placedActions}>
      {!isStacked && mark}
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant="strong" style={[room, styles.name]}>
            {name}
          </Text>
          {!isStacked && distanceText}
        </View>
        {secondLine && (
          <Text variant="detail" colour="muted">
            {secondLine}
            {status && ' · '}
            {status && (
              <Text variant="label" colour={status.tone}>
                {preventWrap(status.words)}
              </Text>
            )}
          </Text>
        )}
        {isStacked && (
          <View style={styles.lastLine}>
            {mark}
            {distanceText}
          </View>
        )}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', minHeight: 32, borderRadius: radius.s },
  name: { maxWidth: '100%' },
  lastLine: { flexDirection: 'row', alignItems: 'center', gap: space.s, marginTop: space.xs },
  cornerActions: { position: 'absolute', right: space.xs, bottom: space.s, flexDirection: 'row' },
  words: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
});
