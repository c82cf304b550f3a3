import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { usePending } from './use-pending';

const CAUSES = {
  offline: { glyph: WifiOff, advice: 'Check your connection. This will load as soon as it is back.' },
  stale: { glyph: CloudOff, advice: 'The live feed is not answering. Check the screens at the station for now.' },
};

/** Stands in for live data when there is none to show, old or new. */
export function Unavailable({ cause, onRetry }: { cause: keyof typeof CAUSES; onRetry: () => Promise<void> }) {
  const [isTrying, retry] = usePending(onRetry);
  return (
    <EmptyState {...CAUSES[cause]} title="Live data unavailable">
      <Button label="Try again" isQuiet disabled={isTrying} onPress={retry} />
    </EmptyState>
  );
}
