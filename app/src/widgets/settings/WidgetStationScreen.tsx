import type { Station } from '@train-times/core/api/stations';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppModel } from '../../model/app-model';
import { favouriteStations } from '../../stations/favourites';
import { SearchResults } from '../../stations/SearchResults';
import { StationList } from '../../stations/StationList';
import { StationRow } from '../../stations/StationRow';
import { useStationSearch } from '../../stations/use-station-search';
import { Screen } from '../../ui/Screen';
import { goBack, ScreenHeader } from '../../ui/ScreenHeader';
import { SearchField } from '../../ui/SearchField';

export const WidgetStationScreen = observer(function WidgetStationScreen() {
  const model = useAppModel();
  const [query, setQuery] = useState('');
  const matches = useStationSearch(query);

  function selectStation({ id }: Station): void {
    model.preferences.update({ widgetStationId: id });
    goBack();
  }

  const renderRow = (station: Station) => <StationRow station={station} onPress={selectStation} />;
  const sections = [
    { title: 'Favourites', stations: favouriteStations(model), renderRow },
    { title: 'Nearest', stations: model.whereabouts.nearby.map(({ station }) => station), renderRow },
  ];
  return (
    <Screen>
      <ScreenHeader title="Widget station" />
      <SearchField
        autoFocus
        label="Station name or code"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => matches?.[0] && selectStation(matches[0])}
      />
      {matches ? (
        <SearchResults stations={matches} renderRow={renderRow} />
      ) : (
        <StationList sections={sections} footer={null} />
      )}
      <SafeAreaView edges={['bottom']} />
    </Screen>
  );
});
