import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';
import type { Freshness } from '../model/freshness';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { space } from './theme';
import { Touchable } from './Touchable';
import { usePending } from './use-pending';

const NOT_LIVE = { words: 'Not live', tone: 'warning' } as const;
const STATES = {
  live: { words: 'Live', tone: 'muted' },
  waiting: { words: 'Updating', tone: 'muted' },
  offline: NOT_LIVE,
  stale: NOT_LIVE,
} as const;

/** Says whether what is on screen is live, and refreshes it for anyone who cannot pull. */
export function RefreshButton({ freshness, onRefresh }: { freshness: Freshness; onRefresh: () => Promise<void> }) {
  const [isRefreshing, refresh] = usePending(onRefresh);
  const { words, tone } = STATES[freshness];
  return (
    <Touchable label={`${words}. Refresh`} onPress={refresh} style={styles.button}>
      <Text variant="tag" colour={tone}>
        {words}
      </Text>
      <View aria-hidden style={styles.icon}>
        {isRefreshing ? (
          <Spinner label="Refreshing" colour={tone} />
        ) : (
          <Icon glyph={RefreshCw} colour={tone} size={14} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  icon: { alignItems: 'center', width: 18 },
});
