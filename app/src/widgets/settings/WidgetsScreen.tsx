import type { Station } from '@train-times/core/api/stations';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { observer } from 'mobx-react-lite';
import { Platform, StyleSheet, View } from 'react-native';
import { useAppModel } from '../../model/app-model';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FeedCredit } from '../../ui/FeedCredit';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Page } from '../../ui/Page';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { listWidgetStations } from '../widget-stations';
import { WidgetPreviews } from './WidgetPreviews';

const INSTRUCTIONS = Platform.select({
  ios: 'To add one, touch and hold your Home Screen, tap Edit or +, and search for Train Times.',
  android: 'To add one, touch and hold your home screen, tap Widgets, and find Train Times.',
  default: 'You can add these to your home screen from the iPhone or Android app.',
});

const openStationPicker = () => router.navigate('/widget-station');

function WidgetSettings({ stations, defaultStation }: { stations: Station[]; defaultStation: Station }) {
  const swapHint =
    stations.length > 1 ? 'The arrows step through your favourites.' : 'Star more stations to swap between them.';
  return (
    <>
      <ListRow label={`Station, ${defaultStation.name}`} onPress={openStationPicker}>
        <View style={styles.station}>
          <Text variant="detail" colour="muted">
            Station
          </Text>
          <Text variant="strong">{defaultStation.name}</Text>
        </View>
        <Icon glyph={ChevronRight} colour="muted" />
      </ListRow>
      <Text variant="detail" colour="muted" style={styles.note}>
        {INSTRUCTIONS} {swapHint}
      </Text>
      <WidgetPreviews key={defaultStation.id} stations={stations} />
      <FeedCredit network={defaultStation.type} />
    </>
  );
}

export const WidgetsScreen = observer(function WidgetsScreen() {
  const stations = listWidgetStations(useAppModel());
  const [defaultStation] = stations;
  return (
    <Screen>
      <ScreenHeader title="Widgets" />
      <Page>
        {defaultStation ? (
          <WidgetSettings stations={stations} defaultStation={defaultStation} />
        ) : (
          <EmptyState
            glyph={LayoutGrid}
            title="Your next trains, at a glance"
            advice="Choose the station whose departures you want on your home screen."
          >
            <Button label="Choose a station" onPress={openStationPicker} />
          </EmptyState>
        )}
      </Page>
    </Screen>
  );
});

const styles = StyleSheet.create({
  station: { flex: 1 },
  note: { paddingHorizontal: space.l, paddingBottom: space.l },
});
