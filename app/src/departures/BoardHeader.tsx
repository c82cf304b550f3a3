import type { Station } from '@train-times/core/api/stations';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import type { Freshness } from '../model/freshness';
import { RefreshButton } from '../ui/RefreshButton';
import { space } from '../ui/theme';
import type { BoardStore } from './board-store';
import { BoardKinds } from './BoardKinds';
import { DestinationFilter } from './DestinationFilter';
import { NearestToggle } from './NearestToggle';
import { StationHeading } from './StationHeading';
import { StationMessages } from './StationMessages';

interface Props {
  board: BoardStore;
  station: Station;
  freshness: Freshness;
}

export const BoardHeader = observer(function BoardHeader({ board, station, freshness }: Props) {
  const messages = board.answer?.messages ?? [];
  return (
    <>
      <StationHeading board={board} station={station} />
      <View style={styles.controls}>
        <DestinationFilter board={board} station={station} />
        <NearestToggle board={board} />
      </View>
      <View style={styles.strip}>
        <BoardKinds board={board} />
        <RefreshButton freshness={freshness} onRefresh={() => board.live.refresh()} />
      </View>
      {messages.length > 0 && <StationMessages key={station.id} messages={messages} />}
    </>
  );
});

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, paddingHorizontal: space.l, paddingTop: space.s },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    paddingHorizontal: space.l,
  },
});
