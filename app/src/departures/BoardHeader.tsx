import type { Station } from '@train-times/core/api/stations';
import Navigation from 'lucide-react-native/icons/navigation';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import type { Freshness } from '../model/freshness';
import { STATION_TYPES } from '../stations/station-types';
import { Chip } from '../ui/Chip';
import { RefreshButton } from '../ui/RefreshButton';
import { space } from '../ui/theme';
import type { BoardStore } from './board-store';
import { BoardKinds } from './BoardKinds';
import { DestinationFilter } from './DestinationFilter';
import { followNearest } from './follow-nearest';
import { StationHeading } from './StationHeading';
import { StationMessages } from './StationMessages';

interface Props {
  board: BoardStore;
  station: Station;
  freshness: Freshness;
}

export const BoardHeader = observer(function BoardHeader({ board, station, freshness }: Props) {
  const { interchanges, isNearest } = board;
  const messages = board.answer?.messages ?? [];
  return (
    <>
      <StationHeading board={board} station={station} />
      <View style={styles.controls}>
        <DestinationFilter board={board} station={station} />
        <View style={styles.chips}>
          <Chip
            role="switch"
            label="Nearest"
            glyph={Navigation}
            isOn={isNearest}
            onPress={() => (isNearest ? board.stayHere() : void followNearest(board))}
          />
          {interchanges.map((other) => (
            <Chip
              key={other.id}
              label={interchanges.length > 1 ? other.name : STATION_TYPES[other.type].network}
              glyph={STATION_TYPES[other.type].glyph}
              onPress={() => board.showStation(other)}
            />
          ))}
        </View>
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
  controls: { gap: space.xs, paddingHorizontal: space.l, paddingTop: space.m },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    paddingHorizontal: space.l,
  },
});
