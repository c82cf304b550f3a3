import type { TrainMarker, TrainPosition } from '@train-times/core/api/positions';
import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Radio from 'lucide-react-native/icons/radio';
import Route from 'lucide-react-native/icons/route';
import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppModel } from '../model/app-model';
import { useNow } from '../model/use-now';
import { reportWords } from '../service/progress';
import { servicePath } from '../service/service-path';
import { Badge } from '../ui/Badge';
import { Chip } from '../ui/Chip';
import { formatDistance } from '../ui/format-distance';
import { Icon, type Glyph } from '../ui/Icon';
import { dotted } from '../ui/phrases';
import { positionStatus } from '../ui/position-status';
import { Text } from '../ui/Text';
import { useIsStacked } from '../ui/text-scale';
import { space } from '../ui/theme';
import { callWords } from './map-words';
import { Sheet } from './Sheet';
import { StatusMark } from './StatusMark';
import type { TrackerStore } from './tracker-store';
import { markOf } from './train-marks';

const MIN_UNSCROLLED_POINTS = 280;

export const TrainCard = observer(function TrainCard({ store, train }: { store: TrackerStore; train: TrainMarker }) {
  const now = useNow();
  const { tone, words } = positionStatus(train, now);
  const mark = markOf(train, now);
  const detail = store.live.detailOf(train.runKey);
  const facts = detail && <Facts detail={detail} isStale={mark === 'stale'} />;
  // With large text the card scrolls, and buttons at its end would be out of sight.
  const hasButtonsFirst = useIsStacked(MIN_UNSCROLLED_POINTS);
  return (
    <Sheet
      title={train.destinationName}
      subtitle={dotted(train.headcode, detail?.operator)}
      emblem={<StatusMark mark={mark} size={32} />}
      onClose={() => store.select(null)}
    >
      <ScrollView contentContainerStyle={styles.body}>
        <View style={styles.row}>
          <Badge label={words} tone={tone} />
          <Badge label="Estimated" />
          {detail?.isLive === false && <Badge label="No longer live" tone="warning" />}
        </View>
        {!hasButtonsFirst && facts}
        <View style={styles.row}>
          <Chip
            role="switch"
            label="Keep in view"
            glyph={LocateFixed}
            isOn={store.isFollowing}
            onPress={() => store.toggleFollowing()}
          />
          <Chip label="Service details" glyph={Route} onPress={() => router.push(servicePath(train.serviceId))} />
        </View>
        {hasButtonsFirst && facts}
      </ScrollView>
    </Sheet>
  );
});

const Facts = observer(function Facts({ detail, isStale }: { detail: TrainPosition; isStale: boolean }) {
  const { stations, preferences } = useAppModel();
  const now = useNow();
  const { call, lastReport, uncertaintyMetres } = detail;
  const station = call && stations.directory.find(call.stationId);
  const doubt = isStale
    ? 'Shown at its last report. It may have moved on.'
    : `Probably within ${formatDistance(uncertaintyMetres, preferences.current.units)} of here`;
  return (
    <View style={styles.facts}>
      {station && <Fact glyph={MapPin} words={callWords(call, station.name)} />}
      <Fact glyph={Radio} words={lastReport ? reportWords(lastReport, now) : 'No report of this train yet'} />
      <Fact glyph={MoveHorizontal} words={doubt} />
    </View>
  );
});

function Fact({ glyph, words }: { glyph: Glyph; words: string }) {
  return (
    <View style={styles.fact}>
      <Icon glyph={glyph} colour="muted" size={16} />
      <Text variant="detail" style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.m },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, rowGap: space.xs },
  facts: { gap: space.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1 },
});
