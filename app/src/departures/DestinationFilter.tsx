import type { Station } from '@train-times/core/api/stations';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { radius, space, usePalette } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useRoomForText } from '../ui/use-room-for-text';
import type { BoardStore } from './board-store';

export const DestinationFilter = observer(function DestinationFilter({
  board,
  station,
}: {
  board: BoardStore;
  station: Station;
}) {
  const { destination } = board;
  const label = destination ? `To ${destination.name}` : 'Where to?';
  const colour = destination ? 'ink' : 'muted';
  const pick = () => {
    if (board.kind === 'arrivals') board.showKind('departures');
    router.navigate(`/destination?from=${station.id}`);
  };
  return (
    <View style={[styles.filter, useRoomForText(170), { backgroundColor: usePalette().well }]}>
      <Touchable label={label} onPress={pick} style={[styles.choice, useRoomForText(110)]}>
        <Icon glyph={ArrowRight} colour={colour} size={18} />
        <Text variant="strong" colour={colour} style={styles.name}>
          {destination?.name ?? label}
        </Text>
      </Touchable>
      {destination && (
        <>
          <IconButton label="Return journey" glyph={ArrowUpDown} onPress={() => board.showReturnJourney()} />
          <IconButton label="Clear destination" glyph={X} onPress={() => board.clearDestination()} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  filter: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', borderRadius: radius.m },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    paddingVertical: space.xs,
  },
  name: { flex: 1, minWidth: 0 },
});
