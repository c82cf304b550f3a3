import { reloadAppAsync } from 'expo';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { Screen } from '../ui/Screen';

/** Error boundary for the map and AR. A browser fetches their chunk on first use, and only a reload retries it. */
export function ChunkFailure() {
  return (
    <Screen>
      <Page>
        <EmptyState
          glyph={WifiOff}
          title="Live data unavailable"
          advice="This screen did not load. Check your connection, then reload."
        >
          <Button label="Reload" isQuiet onPress={() => void reloadAppAsync()} />
        </EmptyState>
      </Page>
    </Screen>
  );
}
