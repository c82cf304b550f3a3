import { reloadAppAsync } from 'expo';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** A browser fetches the map when it is first opened, and only a reload makes it try again. The other tabs still work. */
export function MapFailure() {
  return (
    <Screen>
      <EmptyState
        glyph={WifiOff}
        title="Live data unavailable"
        advice="The map did not load. Check your connection, then reload."
      >
        <Button label="Reload" isQuiet onPress={() => void reloadAppAsync()} />
      </EmptyState>
    </Screen>
  );
}
