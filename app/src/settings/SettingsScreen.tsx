import { LegalSection } from '../pro/LegalSection';
import { ProSection } from '../pro/ProSection';
import { Page } from '../ui/Page';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { WidgetsSection } from '../widgets/settings/WidgetsSection';
import { CreditsSection } from './CreditsSection';
import { FavouritesSection } from './FavouritesSection';
import { SafetySection } from './SafetySection';
import { UnitsSection } from './UnitsSection';

export function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <Page>
        <ProSection />
        <UnitsSection />
        <FavouritesSection />
        <WidgetsSection />
        <SafetySection />
        <LegalSection />
        <CreditsSection />
      </Page>
    </Screen>
  );
}
