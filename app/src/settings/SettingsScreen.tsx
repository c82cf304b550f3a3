import { Page } from '../ui/Page';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { CreditsSection } from './CreditsSection';
import { FavouritesSection } from './FavouritesSection';
import { SafetySection } from './SafetySection';
import { UnitsSection } from './UnitsSection';

export function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <Page>
        <UnitsSection />
        <FavouritesSection />
        <SafetySection />
        <CreditsSection />
      </Page>
    </Screen>
  );
}
