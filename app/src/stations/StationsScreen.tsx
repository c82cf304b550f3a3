import type { Station } from '@train-times/core/api/stations';
import { parseHeadcode } from '@train-times/core/api/trains';
import { distanceMetres } from '@train-times/core/geometry/place';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { chooseBoard } from '../departures/choose-board';
import { useAppModel } from '../model/app-model';
import { formatDistance } from '../ui/format-distance';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { TabHeader } from '../ui/TabHeader';
import { FavouriteRow } from './FavouriteRow';
import { favouriteStations } from './favourites';
import { FavouriteStar } from './FavouriteStar';
import { LocationPrompt } from './LocationPrompt';
import { SearchResults, StationList } from './StationList';
import { StationRow } from './StationRow';
import { TrainResults } from './TrainResults';
import { useStationSearch } from './use-station-search';

export const StationsScreen = observer(function StationsScreen() {
  const { preferences } = useAppModel();
  const [text, setText] = useState('');
  const open = (station: Station) => {
    chooseBoard(preferences, station.id);
    Keyboard.dismiss();
    router.navigate('/');
    setText('');
  };
  return (
    <Screen>
      <TabHeader title="Stations" />
      <SearchField label="Name, code or headcode" value={text} onChangeText={setText} />
      <Choices text={text} onOpen={open} />
    </Screen>
  );
});

const Choices = observer(function Choices({ text, onOpen }: { text: string; onOpen: (station: Station) => void }) {
  const model = useAppModel();
  const { nearby, fix } = model.whereabouts;
  const { units } = model.preferences.current;
  const matches = useStationSearch(text);
  const headcode = parseHeadcode(text);

  const rowOf = (station: Station) => ({ station, onPress: onOpen, actions: <FavouriteStar station={station} /> });
  const renderRow = (station: Station) => (
    <StationRow {...rowOf(station)} distance={fix ? formatDistance(distanceMetres(fix, station), units) : undefined} />
  );

  if (headcode) return <StationList sections={[]} footer={<TrainResults headcode={headcode} />} />;
  if (matches) return <SearchResults stations={matches} renderRow={renderRow} />;
  return (
    <StationList
      sections={[
        {
          title: 'Favourites',
          stations: favouriteStations(model),
          renderRow: (station) => <FavouriteRow {...rowOf(station)} />,
        },
        { title: 'Nearest', stations: nearby.map(({ station }) => station), renderRow },
      ]}
      footer={nearby.length === 0 ? <LocationPrompt /> : null}
    />
  );
});
