import type { Station } from '@train-times/core/api/stations';
import { railClock } from '@train-times/core/time/rail-time';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import type { Freshness } from '../model/freshness';
import { FeedCredit } from '../ui/FeedCredit';
import { LastUpdated } from '../ui/LastUpdated';
import { List, type ListProps } from '../ui/List';
import { Notice } from '../ui/Notice';
import { PullToRefresh } from '../ui/PullToRefresh';
import { space } from '../ui/theme';
import type { BoardStore } from './board-store';
import { BoardHeader } from './BoardHeader';
import { EmptyBoard } from './EmptyBoard';

interface Props<Row> extends Pick<ListProps<Row>, 'data' | 'keyExtractor' | 'renderItem' | 'getItemType'> {
  board: BoardStore;
  station: Station;
  freshness: Freshness;
}

/** What every board has around its rows: the header, pull to refresh, the empty states, the credit and the data's age. */
export const BoardList = observer(function BoardList<Row>({ board, station, freshness, ...rows }: Props<Row>) {
  const { answer, path } = board;
  return (
    <>
      <List
        {...rows}
        subject={path}
        refreshControl={<PullToRefresh onRefresh={() => board.live.refresh()} />}
        ListHeaderComponent={<BoardHeader board={board} station={station} freshness={freshness} />}
        ListEmptyComponent={<EmptyBoard board={board} freshness={freshness} />}
        ListFooterComponent={
          <View style={styles.footer}>
            {answer?.listedUntil !== undefined && rows.data.length > 0 && (
              <Notice
                glyph={Info}
                tone="muted"
                title={`Trains after ${railClock(Date.parse(answer.listedUntil))} are not listed yet`}
              />
            )}
            <FeedCredit network={station.type} />
          </View>
        }
      />
      {answer && <LastUpdated freshness={freshness} generatedAt={answer.generatedAt} />}
    </>
  );
});

const styles = StyleSheet.create({ footer: { padding: space.s } });
