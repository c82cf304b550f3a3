import { Chip } from '@train-times/app/src/ui/Chip';
import { IconButton } from '@train-times/app/src/ui/IconButton';
import { Text } from '@train-times/app/src/ui/Text';
import { readableWidth, space, usePalette } from '@train-times/app/src/ui/theme';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { PlacePicker } from './PlacePicker';
import { StoreControls, type PanelProps } from './StoreControls';

const TURN_DEG = 15;

export default observer(function DemoPanel({ controls, purchases }: PanelProps) {
  const { ground, hairline } = usePalette();
  const { headingDeg, isOffline } = controls.settings;
  const isStorePage = controls.panelPage === 'store';
  return (
    <View style={[styles.panel, { backgroundColor: ground, borderColor: hairline }]}>
      {isStorePage ? <StoreControls controls={controls} purchases={purchases} /> : <PlacePicker controls={controls} />}
      <View style={styles.row}>
        <IconButton label="Turn left" glyph={RotateCcw} onPress={() => controls.turn(-TURN_DEG)} />
        <Text variant="label">Heading {Math.round(headingDeg) % 360}°</Text>
        <IconButton label="Turn right" glyph={RotateCw} onPress={() => controls.turn(TURN_DEG)} />
        <View style={styles.gap} />
        <Chip
          role="switch"
          label="Store"
          isOn={isStorePage}
          onPress={() => controls.showPanelPage(isStorePage ? 'location' : 'store')}
        />
        <Chip
          role="switch"
          label="Offline"
          glyph={WifiOff}
          isOn={isOffline}
          onPress={() => controls.set({ isOffline: !isOffline })}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { ...readableWidth, padding: space.m, borderBottomWidth: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  gap: { flex: 1 },
});
