import Compass from 'lucide-react-native/icons/compass';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../ui/Notice';
import { readableWidth, space } from '../ui/theme';
import type { ArStore } from './ar-store';

/** Goes with every view that has no trains in it, so that none can be taken for a clear line. */
const CAUTION = 'Trains can pass at any time.';

const TrainsHint = observer(function TrainsHint({ store: { live, standpoint } }: { store: ArStore }) {
  if (live.state === 'unavailable' || live.state === 'unknown') {
    return <Notice glyph={WifiOff} title="Live data unavailable" detail={`Trying again. ${CAUTION}`} />;
  }
  if (live.state === 'loading' || !standpoint.fix) {
    const title = standpoint.fix ? 'Finding trains' : 'Finding where you are';
    return <Notice glyph={Hourglass} tone="muted" title={title} detail={CAUTION} />;
  }
  if (live.trains.length > 0) return null;
  return <Notice glyph={TriangleAlert} title="No departures to place just now" detail={CAUTION} />;
});

/** Whatever the user should know before trusting the view. */
export const Hints = observer(function Hints({ store }: { store: ArStore }) {
  return (
    <View style={styles.hints}>
      <TrainsHint store={store} />
      {store.instruments.needsCalibration && (
        <Notice
          glyph={Compass}
          title="Calibrate compass"
          detail="Move the phone in a figure of eight, away from metal."
        />
      )}
      {store.standpoint.isPoor && (
        <Notice
          glyph={LocateOff}
          title="Poor location"
          detail="Nearby things may be drawn in the wrong place. Precise location and open sky help."
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  hints: { ...readableWidth, gap: space.s, paddingTop: space.s, paddingHorizontal: space.s, pointerEvents: 'none' },
});
