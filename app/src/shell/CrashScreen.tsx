import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { Screen } from '../ui/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <Page>
        <EmptyState glyph={TriangleAlert} title="Something went wrong" advice="Your stations and settings are safe.">
          <Button label="Try again" onPress={() => void retry()} />
        </EmptyState>
      </Page>
    </Screen>
  );
}
