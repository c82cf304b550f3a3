import Navigation from 'lucide-react-native/icons/navigation';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useIsStacked } from '../ui/text-scale';
import { radius, space, usePalette } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { BoardStore } from './board-store';
import { followNearest } from './follow-nearest';

/** It gives up its word when a destination needs the room. */
export const NearestToggle = observer(function NearestToggle({ board }: { board: BoardStore }) {
  const { isNearest, destination } = board;
  const { ink, well } = usePalette();
  const hasLabel = useIsStacked() || !destination;
  const colour = isNearest ? 'onInk' : 'ink';
  return (
    <Touchable
      role="switch"
      label="Nearest"
      aria-checked={isNearest}
      onPress={() => (isNearest ? board.stayHere() : void followNearest(board))}
      style={[styles.toggle, { backgroundColor: isNearest ? ink : well }]}
    >
      <Icon glyph={Navigation} colour={colour} size={16} isFilled={isNearest} />
      {hasLabel && (
        <Text variant="label" colour={colour}>
          Nearest
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    borderRadius: radius.m,
  },
});
