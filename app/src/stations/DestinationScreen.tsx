import { departuresAnswer } from '@train-times/core/api/departures';
import type { Station } from '@train-times/core/api/stations';
import { stopsMeant } from '@train-times/core/stations/stops-meant';
import { useLocalSearchParams } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { apiPath } from '../model/api';
import { useAppModel } from '../model/app-model';
import { useLiveAnswer } from '../model/use-live-answer';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { goBack, ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { favouriteStations } from './favourites';
import { SearchResults } from './SearchResults';
import { StationList } from './StationList';
import { StationRow } from './StationRow';
import { useStationSearch } from './use-station-search';

/** `/destination?from=ECR`: picks the station that a board is filtered by. */
export const DestinationScreen = observer(function DestinationScreen() {
  const from = useAppModel().stations.directory.find(String(useLocalSearchParams().from));
  return from ? <Picker from={from} /> : <NotFoundScreen />;
});

const Picker = observer(function Picker({ from }: { from: Station }) {
  const model = useAppModel();
  const [text, setText] = useState('');
  const canBeDestination = (to: Station) => to !== from && stopsMeant(model.stations.directory, from, to).length > 0;
  const matches = useStationSearch(text, from.type)?.filter(canBeDestination);
  const { answer } = useLiveAnswer(apiPath('/departures', { station: from.id }), departuresAnswer);

  const terminusIds = new Set(answer?.departures.flatMap(({ destinations }) => destinations.map(({ id }) => id)));
  const termini = model.stations.directory.all.filter(({ id }) => terminusIds.has(id));
  const choose = ({ id }: Station) => {
    model.preferences.update({ destinationFilterId: id });
    goBack();
  };
  const renderRow = (station: Station) => <StationRow station={station} onPress={choose} />;

  return (
    <Screen>
      <ScreenHeader title={`From ${from.name} to…`} />
      <SearchField
        label="Station name or code"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => matches?.[0] && choose(matches[0])}
        autoFocus
      />
      {matches ? (
        <SearchResults stations={matches} renderRow={renderRow} />
      ) : (
        <StationList
          sections={[
            { title: 'Favourites', stations: favouriteStations(model).filter(canBeDestination), renderRow },
            { title: 'Where the next trains end', stations: termini.filter(canBeDestination), renderRow },
          ]}
          footer={
            <EmptyState
              glyph={Signpost}
              title="Any stop will do"
              advice="Search for it to see only the trains that call there."
            />
          }
        />
      )}
      <SafeAreaView edges={['bottom']} />
    </Screen>
  );
});
