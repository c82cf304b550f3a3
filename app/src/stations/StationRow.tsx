import type { Station } from '@train-times/core/api/stations';
import { undergroundLines } from '@train-times/data/underground-lines';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { dotted, spoken } from '../ui/phrases';
import { Text } from '../ui/Text';
import { radius, usePalette, type Tone } from '../ui/theme';
import { STATION_TYPES } from './station-types';

export interface StationRowProps {
  station: Station;
  onPress: (station: Station) => void;
  /** The second line. Without one, a row names its network or its lines. */
  detail?: string;
  status?: { tone: Tone; words: string };
  distance?: string;
  actions?: ReactNode;
}

function linesOf({ type, lines }: Station): string {
  const names = undergroundLines.filter(({ id }) => lines.includes(id)).map(({ name }) => name);
  return dotted(STATION_TYPES[type].network, names.join(', '));
}

export function StationRow({ station, onPress, detail, status, distance, actions }: StationRowProps) {
  const { id, name, type } = station;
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
        <Text variant="strong">{name}</Text>
        <Text variant="detail" colour="muted">
          {dotted(distance, detail ?? linesOf(station))}
          {status && ' · '}
          {status && (
            <Text variant="label" colour={status.tone}>
              {status.words}
            </Text>
          )}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', minWidth: 44, minHeight: 40, borderRadius: radius.m },
  words: { flex: 1, gap: 2 },
});
