import type { Station } from '@train-times/core/api/stations';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useAppModel } from '../model/app-model';
import { shareLink } from '../platform/share/share-link';
import { SettingsButton } from '../settings/SettingsButton';
import { FavouriteStar } from '../stations/FavouriteStar';
import { STATION_TYPES } from '../stations/station-types';
import { Badge } from '../ui/Badge';
import { Chip } from '../ui/Chip';
import { formatDistance } from '../ui/format-distance';
import { IconButton } from '../ui/IconButton';
import { dotted, preventWrap } from '../ui/phrases';
import { Text } from '../ui/Text';
import { useIsStacked } from '../ui/text-scale';
import { space } from '../ui/theme';
import type { BoardStore } from './board-store';

function shareBoard({ id, name }: Station, destination: Station | null): void {
  if (destination) shareLink(`Trains from ${name} to ${destination.name}`, `/station/${id}?to=${destination.id}`);
  else shareLink(`Trains from ${name}`, `/station/${id}`);
}

export const StationHeading = observer(function StationHeading({
  board,
  station,
}: {
  board: BoardStore;
  station: Station;
}) {
  const { units } = useAppModel().preferences.current;
  const { metresAway, walkMinutes, isNearest, isLocating, interchanges } = board;
  const isStacked = useIsStacked();
  const whereabouts =
    metresAway === null
      ? isNearest && (isLocating ? 'Finding you…' : 'Can’t find you')
      : dotted(formatDistance(metresAway, units), walkMinutes !== null && preventWrap(`${walkMinutes} min walk`));
  return (
    <>
      <View style={[styles.top, isStacked && styles.stackedTop]}>
        <View style={[styles.facts, !isStacked && styles.fill]}>
          <Badge label={STATION_TYPES[station.type].name} />
          <Text variant="detail" colour="muted">
            {whereabouts}
          </Text>
        </View>
        <View style={styles.actions}>
          <IconButton label="Share this board" glyph={Share} onPress={() => shareBoard(station, board.destination)} />
          <FavouriteStar station={station} />
          <SettingsButton />
        </View>
      </View>
      <View style={styles.title}>
        <Text role="heading" aria-level={1} variant="title" style={styles.name}>
          {station.name}
        </Text>
        {interchanges.map((other) => (
          <Chip
            key={other.id}
            label={interchanges.length > 1 ? other.name : STATION_TYPES[other.type].network}
            glyph={STATION_TYPES[other.type].glyph}
            onPress={() => board.showStation(other)}
          />
        ))}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.l, paddingBottom: 0 },
  stackedTop: { flexWrap: 'wrap-reverse' },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
  facts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    paddingHorizontal: space.l,
  },
  name: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
