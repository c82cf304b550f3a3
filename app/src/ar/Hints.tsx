import Compass from 'lucide-react-native/icons/compass';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { observer } from 'mobx-react-lite';
import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '../ui/Notice';
import { MAX_OVERLAY_SCALE, MaxTextScale } from '../ui/text-scale';
import { readableWidth, space } from '../ui/theme';
import type { ArStore } from './ar-store';

/** Goes with every view that has no trains in it, so that none can be taken for a clear line. */
const CAUTION = 'Trains can pass at any time.';

const CALIBRATE_HINT = {
  glyph: Compass,
  title: 'Calibrate compass',
  detail: 'Move the phone in a figure of eight, away from metal.',
};
const POOR_LOCATION_HINT = {
  glyph: LocateOff,
  title: 'Poor location',
  detail: 'Nearby things may be drawn in the wrong place. Precise location and open sky help.',
};

function getTrainsHint({ live, standpoint }: ArStore): ComponentProps<typeof Notice> | null {
  if (live.state === 'unavailable' || live.state === 'unknown') {
    return { glyph: WifiOff, title: 'Live data unavailable', detail: `Trying again. ${CAUTION}` };
  }
  if (live.state === 'loading' || !standpoint.fix) {
    const title = standpoint.fix ? 'Finding trains' : 'Finding where you are';
    return { glyph: Hourglass, tone: 'muted', title, detail: CAUTION };
  }
  if (live.trains.length > 0) return null;
  return { glyph: TriangleAlert, title: 'No departures to place just now', detail: CAUTION };
}

/** Whatever the user should know before trusting the view. It scrolls if large text makes it too tall. */
export const Hints = observer(function Hints({ store }: { store: ArStore }) {
  const hints = [
    getTrainsHint(store),
    store.instruments.needsCalibration ? CALIBRATE_HINT : null,
    store.standpoint.isPoor ? POOR_LOCATION_HINT : null,
  ].filter((hint) => hint !== null);
  if (hints.length === 0) return null;
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      style={[styles.hints, store.panel === 'lineUp' && styles.inert]}
      contentContainerStyle={styles.content}
    >
      <MaxTextScale value={MAX_OVERLAY_SCALE}>
        {hints.map((hint) => (
          <Notice key={hint.title} {...hint} />
        ))}
      </MaxTextScale>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  hints: { ...readableWidth, flexGrow: 0 },
  content: { gap: space.s, padding: space.s },
  inert: { pointerEvents: 'none' },
});
