import type { BoardKind } from '@train-times/core/api/departures';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { space, usePalette } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { BoardStore } from './board-store';

const NAMES: Record<BoardKind, string> = { departures: 'Next trains', arrivals: 'Arrivals', later: 'Later' };

export const BoardKinds = observer(function BoardKinds({ board }: { board: BoardStore }) {
  const { ink } = usePalette();
  if (board.kinds.length < 2) {
    return (
      <Text variant="label" colour="muted">
        {NAMES.departures}
      </Text>
    );
  }
  return (
    <View role="radiogroup" aria-label="Board" style={styles.kinds}>
      {board.kinds.map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          label={NAMES[kind]}
          aria-checked={kind === board.kind}
          onPress={() => board.showKind(kind)}
          style={[styles.kind, kind === board.kind && { borderBottomColor: ink }]}
        >
          <Text variant="label" colour={kind === board.kind ? 'ink' : 'muted'}>
            {NAMES[kind]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  kinds: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
  kind: {
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
