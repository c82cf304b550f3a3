import CircleDot from 'lucide-react-native/icons/circle-dot';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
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

/** A column of buttons, which lies down as a row to make room for a card. */
export const MapControls = observer(function MapControls({ store, rig }: { store: TrackerStore; rig: CameraRig }) {
  const isLocated = useAppModel().whereabouts.anchor !== null;
  const direction = store.isListOpen || store.selectedServiceId !== null ? styles.row : null;
  const zoom = (levels: number) => {
    store.keepZoom();
    scheduleOnUI(zoomBy, rig, levels, null);
  };
  return (
    <View style={[styles.controls, direction]}>
      <Card style={[styles.group, direction]}>
        <IconButton label="Zoom in" glyph={Plus} onPress={() => zoom(1)} />
        <IconButton label="Zoom out" glyph={Minus} onPress={() => zoom(-1)} />
      </Card>
      <Card style={[styles.group, direction]}>
        {!direction && <IconButton label="List the trains" glyph={List} onPress={() => store.toggleList()} />}
        {isLocated && <IconButton label="Show where I am" glyph={LocateFixed} onPress={() => store.aimAt('user')} />}
        <IconButton label="Recentre" glyph={CircleDot} onPress={() => store.aimAt('station')} />
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { gap: space.s },
  group: { padding: 0, borderRadius: radius.round },
  row: { flexDirection: 'row' },
});
