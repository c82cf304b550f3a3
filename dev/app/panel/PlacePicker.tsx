import { Chip } from '@train-times/app/src/ui/Chip';
import { SearchField } from '@train-times/app/src/ui/SearchField';
import { space } from '@train-times/app/src/ui/theme';
import { StationSearch } from '@train-times/core/stations/search';
import { stationTable } from '@train-times/data/stations';
import Locate from 'lucide-react-native/icons/locate';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DemoControls } from '../demo-controls';
import { viewpointAt } from './viewpoint';

const SUGGESTED_IDS = ['ECR', 'KGX', 'LEW', 'RHD', 'YRK', '940GZZLUOXC'];
const suggestions = stationTable.stations.filter(({ id }) => SUGGESTED_IDS.includes(id));
const search = new StationSearch(stationTable.stations);

export const PlacePicker = observer(function PlacePicker({ controls }: { controls: DemoControls }) {
  const [text, setText] = useState('');
  const stations = text.trim() ? search.find(text).slice(0, suggestions.length) : suggestions;
  return (
    <View style={styles.picker}>
      <SearchField label="Stand at a station" value={text} onChangeText={setText} />
      <View style={styles.choices}>
        {stations.map((station) => (
          <Chip
            key={station.id}
            label={station.type === 'rail' ? station.name : `${station.name} Underground`}
            onPress={() => controls.set(viewpointAt(station))}
          />
        ))}
        <Chip label="Use this device" glyph={Locate} onPress={() => controls.set({ place: null })} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  picker: { gap: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});
