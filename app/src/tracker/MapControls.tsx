import List from 'lucide-react-native/icons/list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { useAppModel } from '../model/app-model';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { radius, space } from '../ui/theme';
import { zoomBy, type CameraRig } from './camera/camera-rig';
import type { TrackerStore } from './tracker-store';

export const MapControls = observer(function MapControls({ store, rig }: { store: TrackerStore; rig: CameraRig }) {
  const isLocated = useAppModel().whereabouts.anchor !== null;
  const zoom = (levels: number) => {
    store.keepZoom();
    scheduleOnUI(zoomBy, rig, levels, null);
  };
  return (
    <View style={styles.controls}>
      <Card style={styles.group}>
        <IconButton label="Zoom in" glyph={Plus} onPress={() => zoom(1)} />
        <IconButton label="Zoom out" glyph={Minus} onPress={() => zoom(-1)} />
      </Card>
      <Card style={styles.group}>
        <IconButton label="List the trains" glyph={List} onPress={() => store.toggleList()} />
        {isLocated && <IconButton label="Show where I am" glyph={Navigation} onPress={() => store.aimAt('user')} />}
        <IconButton label="Recentre" glyph={MapPin} onPress={() => store.aimAt('station')} />
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: space.s },
  group: { flexDirection: 'row', padding: 0, borderRadius: radius.round },
});
