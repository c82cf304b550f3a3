import { distanceMetres } from '@train-times/core/geometry/place';
import { toPlace } from '@train-times/core/map/projection';
import { blankWhereabouts, locate } from '@train-times/core/motion/motion';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useAppModel } from '../model/app-model';
import type { MovingTrain } from '../model/live-trains';
import { useNow } from '../model/use-now';
import { ListRow } from '../ui/ListRow';
import { spoken } from '../ui/phrases';
import { positionStatus } from '../ui/position-status';
import { Text } from '../ui/Text';
import { useIsStacked } from '../ui/text-scale';
import { countWords } from './map-words';
import { Sheet } from './Sheet';
import { StatusMark } from './StatusMark';
import type { TrackerStore } from './tracker-store';
import { markOf } from './train-marks';

/** The map's trains in words: for a screen reader, a keyboard, or a crowd too dense to tap. */
export const TrainList = observer(function TrainList({ store }: { store: TrackerStore }) {
  const { clock } = useAppModel();
  const middle = store.viewport ? toPlace(store.viewport) : store.shot.centre;
  const trains = store.trains
    .map((moving) => ({
      moving,
      metres: distanceMetres(middle, locate(moving.motion, clock.now(), blankWhereabouts())),
    }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ moving }) => moving);
  return (
    <Sheet
      title={countWords(trains.length)}
      subtitle="From the middle of the map out"
      onClose={() => store.toggleList()}
    >
      <FlatList
        data={trains}
        keyExtractor={({ train }) => train.runKey}
        renderItem={({ item }) => <TrainRow {...item} onPress={() => store.track(item.train.serviceId)} />}
        windowSize={3}
        style={styles.list}
      />
    </Sheet>
  );
});

function TrainRow({ train, motion, onPress }: MovingTrain & { onPress: () => void }) {
  const { stations, clock } = useAppModel();
  const now = useNow();
  const { tone, words } = positionStatus(train, now);
  const near = useMemo(() => {
    const place = locate(motion, clock.now(), blankWhereabouts());
    return stations.directory.nearest(place, 1, 'rail')[0]!.station.name;
  }, [stations, clock, motion]);
  return (
    <ListRow label={spoken(`Train to ${train.destinationName}`, words, `estimated near ${near}`)} onPress={onPress}>
      {!useIsStacked() && <StatusMark mark={markOf(train, now)} size={24} />}
      <View style={styles.words}>
        <Text variant="strong">{train.destinationName}</Text>
        <Text variant="detail" colour="muted">
          <Text variant="label" colour={tone}>
            {words}
          </Text>
          {` · Near ${near}`}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ list: { maxHeight: 290 }, words: { flex: 1 } });
