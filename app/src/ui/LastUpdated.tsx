import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Freshness } from '../model/freshness';
import { useNow } from '../model/use-now';
import { formatMoment } from './format-time';
import { Notice } from './Notice';
import { space } from './theme';

/** An answer that comes sooner than this needs no apology. */
const PATIENCE_MS = 1500;

const CAUSES = {
  waiting: { glyph: RefreshCw, tone: 'muted', detail: 'Checking for changes.' },
  offline: { glyph: WifiOff, detail: 'No connection. Trying again.' },
  stale: { glyph: CloudOff, detail: 'No live data. Trying again.' },
} as const;

interface Props {
  freshness: Freshness;
  generatedAt: string;
}

/** Says how old an answer is while it is not live. Put it under the list, where its arrival moves no row. */
export function LastUpdated({ freshness, generatedAt }: Props) {
  return freshness !== 'live' && <Banner cause={freshness} generatedAt={generatedAt} />;
}

function Banner({ cause, generatedAt }: { cause: keyof typeof CAUSES; generatedAt: string }) {
  const now = useNow();
  const [isPatient, setIsPatient] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsPatient(false), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (cause === 'waiting' && isPatient) return null;
  return (
    <View style={styles.dock}>
      <Notice {...CAUSES[cause]} title={`Last updated ${formatMoment(Date.parse(generatedAt), now)}`} />
    </View>
  );
}

const styles = StyleSheet.create({ dock: { padding: space.s } });
