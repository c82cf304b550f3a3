import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { countWords } from './map-words';
import type { TrackerStore } from './tracker-store';

function summaryOf({ station, live, trains }: TrackerStore): string {
  if (!station) return 'Pick one to see its trains';
  if (live.isUnavailable) return 'No trains shown';
  if (trains.length > 0) return `${countWords(trains.length)} · estimated positions`;
  return live.isLoading ? 'Finding trains' : 'No trains to show. Others may be running.';
}

/** Says whose trains these are, and how far to trust them. */
export const MapHeader = observer(function MapHeader({ store }: { store: TrackerStore }) {
  const { station, live, showsAllTrains } = store;
  return (
    <Card style={styles.header}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text role="heading" aria-level={1} variant="strong">
            {showsAllTrains ? 'Great Britain' : (station?.name ?? 'No station yet')}
          </Text>
          <Text variant="detail" colour="muted">
            {summaryOf(store)}
          </Text>
        </View>
        {!station && <Chip label="Choose a station" glyph={Search} onPress={() => router.navigate('/stations')} />}
        {live.offersAllTrains && (
          <Chip role="switch" label="All trains" isOn={showsAllTrains} onPress={() => store.toggleAllTrains()} />
        )}
      </View>
      {live.isUnavailable && (
        <Notice glyph={WifiOff} title="Live data unavailable" detail="Trains will return as soon as it is back." />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { gap: space.s, padding: space.s },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    paddingLeft: space.s,
    paddingRight: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
