import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import type { Freshness } from '../model/freshness';
import { useNow } from '../model/use-now';
import { formatMoment } from './format-time';
import { Notice } from './Notice';
import { space } from './theme';

const CAUSES = {
  offline: { glyph: WifiOff, detail: 'No connection. This may have changed.' },
  stale: { glyph: CloudOff, detail: 'The live feed is down. This may have changed.' },
};

/** Says how old an answer is once it cannot be refreshed. Put it under the list, where its arrival moves no row. */
export function LastUpdated({ freshness, generatedAt }: { freshness: Freshness; generatedAt: string }) {
  const now = useNow();
  if (freshness === 'live' || freshness === 'waiting') return null;
  return (
    <View style={styles.dock}>
      <Notice {...CAUSES[freshness]} title={`Last updated ${formatMoment(Date.parse(generatedAt), now)}`} />
    </View>
  );
}

const styles = StyleSheet.create({ dock: { padding: space.s } });
