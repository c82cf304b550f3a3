import { Page } from '../ui/Page';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SafetyText } from './SafetyText';

export function SafetyScreen() {
  return (
    <Screen>
      <ScreenHeader title="Safety notice" />
      <Page>
        <SafetyText />
      </Page>
    </Screen>
  );
}
