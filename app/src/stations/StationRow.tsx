import type { Station } from '@train-times/core/api/stations';
import { undergroundLines } from '@train-times/data/underground-lines';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { dotted, spoken } from '../ui/phrases';
import { Text } from '../ui/Text';
import { radius, space, usePalette, type Tone } from '../ui/theme';
import { useRoomForText } from '../ui/use-room-for-text';
import { STATION_TYPES } from './station-types';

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
  return (
    <ListRow label={label} onPress={() => onPress(station)} actions={actions}>
      <View style={[styles.mark, { backgroundColor: usePalette().well }]}>
        {type === 'rail' ? (
          <Text variant="tag" maxFontSizeMultiplier={1.2}>
            {id}
          </Text>
        ) : (
          <Icon glyph={STATION_TYPES[type].glyph} />
        )}
      </View>
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant="strong" style={room}>
            {name}
          </Text>
          <Text variant="detail" colour="muted">
            {distance}
          </Text>
        </View>
        {secondLine && (
          <Text variant="detail" colour="muted">
            {secondLine}
            {status && ' · '}
            {status && (
              <Text variant="label" colour={status.tone}>
                {status.words}
              </Text>
            )}
          </Text>
        )}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', minWidth: 44, minHeight: 32, borderRadius: radius.s },
  words: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
});
