import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { Screen } from '../ui/Screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <Page>
        <EmptyState glyph={Signpost} title="This link leads nowhere" advice="Check it, or start from the departures.">
          <Button label="See departures" onPress={() => router.replace('/')} />
        </EmptyState>
      </Page>
    </Screen>
  );
}
