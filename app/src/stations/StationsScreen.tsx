import type { Station } from '@train-times/core/api/stations';
import { parseHeadcode } from '@train-times/core/api/trains';
import { distanceMetres } from '@train-times/core/geometry/place';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { chooseBoard } from '../departures/choose-board';
import { useAppModel } from '../model/app-model';
import { formatDistance } from '../ui/format-distance';
import { Screen } from '../ui/Screen';
import { SearchField, UNDER_A_KEYBOARD } from '../ui/SearchField';
import { TabHeader } from '../ui/TabHeader';
import { FavouriteRow } from './FavouriteRow';
import { favouriteStations } from './favourites';
import { FavouriteStar } from './FavouriteStar';
import { LocationPrompt } from './LocationPrompt';
import { SearchResults } from './SearchResults';
import { StationList } from './StationList';
import { StationRow } from './StationRow';
import { TrainResults } from './TrainResults';
import { useStationSearch } from './use-station-search';

export const StationsScreen = observer(function StationsScreen() {
  const model = useAppModel();
  const { nearby, fix } = model.whereabouts;
  const { units } = model.preferences.current;
  const [text, setText] = useState('');
  const matches = useStationSearch(text);
  const headcode = parseHeadcode(text);

  const open = (station: Station) => {
    chooseBoard(model.preferences, station.id);
    Keyboard.dismiss();
    router.navigate('/');
    setText('');
  };
  const rowOf = (station: Station) => ({ station, onPress: open, actions: <FavouriteStar station={station} /> });
  const renderFavourite = (station: Station) => <FavouriteRow {...rowOf(station)} />;
  const renderRow = (station: Station) => (
    <StationRow {...rowOf(station)} distance={fix ? formatDistance(distanceMetres(fix, station), units) : undefined} />
  );

  return (
    <Screen>
      <TabHeader title="Stations" />
      <SearchField
        label="Name, code or headcode"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => !headcode && matches?.[0] && open(matches[0])}
      />
      {headcode && (
        <ScrollView {...UNDER_A_KEYBOARD}>
          <TrainResults headcode={headcode} />
        </ScrollView>
      )}
      {!headcode && matches && <SearchResults stations={matches} renderRow={renderRow} />}
      {!matches && (
        <StationList
          sections={[
            { title: 'Favourites', stations: favouriteStations(model), renderRow: renderFavourite },
            { title: 'Nearest', stations: nearby.map(({ station }) => station), renderRow },
          ]}
          footer={nearby.length === 0 ? <LocationPrompt /> : null}
        />
      )}
    </Screen>
  );
});
