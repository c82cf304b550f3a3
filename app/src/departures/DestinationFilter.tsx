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
import { useIsStacked } from '../ui/text-scale';
import { radius, space, usePalette } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useRoomForText } from '../ui/use-room-for-text';
import type { BoardStore } from './board-store';

/** What the margins, the arrow and the three buttons take of the window's width. */
const CONTROLS_POINTS = 210;
const LETTER_POINTS = 10;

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
  const well = [styles.filter, { backgroundColor: usePalette().well }];
  const maxWordLength = Math.max(...label.split(/[ -]/).map((word) => word.length));
  const isStacked = useIsStacked(CONTROLS_POINTS + maxWordLength * LETTER_POINTS);
  const hasRoomForArrow = !useIsStacked();
  const buttons = destination && (
    <>
      <IconButton label="Return journey" glyph={ArrowUpDown} onPress={() => board.showReturnJourney()} />
      <IconButton label="Clear destination" glyph={X} onPress={() => board.clearDestination()} />
    </>
  );
  return (
    <>
      <View style={[well, useRoomForText(170), isStacked && styles.fullWidth]}>
        <Touchable label={label} onPress={pick} style={styles.choice}>
          {hasRoomForArrow && <Icon glyph={ArrowRight} colour={colour} size={18} />}
          <Text variant="strong" colour={colour} style={styles.name}>
            {destination?.name ?? label}
          </Text>
        </Touchable>
        {!isStacked && buttons}
      </View>
      {isStacked && buttons && <View style={well}>{buttons}</View>}
    </>
  );
});

const styles = StyleSheet.create({
  filter: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.m },
  fullWidth: { flexBasis: '100%' },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    paddingVertical: space.xs,
  },
  name: { flex: 1, minWidth: 0 },
});
