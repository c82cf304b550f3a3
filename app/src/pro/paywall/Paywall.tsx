import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useAppModel } from '../../model/app-model';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Screen } from '../../ui/Screen';
import { goBack } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { PRO_FEATURES, type ProFeature } from '../features';
import { useCatalogue } from '../use-catalogue';
import { BenefitList } from './BenefitList';
import { Illustration } from './Illustration';
import { PaywallLinks } from './PaywallLinks';
import { PurchaseForm } from './PurchaseForm';

/** `feature` is what the user asked for, if anything. It sets the headline. */
export default observer(function Paywall({ feature }: { feature?: ProFeature }) {
  const { checkout } = useAppModel();
  const catalogue = useCatalogue();
  return (
    <Screen>
      <View style={styles.header}>
        <Text role="heading" aria-level={1} variant="strong" style={styles.title}>
          Train Times Pro
        </Text>
        <IconButton label="Close" glyph={X} onPress={goBack} />
      </View>
      <Page>
        <View style={styles.body}>
          <Illustration />
          <Text role="heading" aria-level={2} variant="title">
            {feature ? PRO_FEATURES[feature].headline : 'See the whole railway'}
          </Text>
          <BenefitList firstFeature={feature} />
          {checkout ? <PurchaseForm checkout={checkout} catalogue={catalogue} /> : <BrowserNotice />}
        </View>
        <PaywallLinks checkout={checkout} plans={catalogue.answer} />
      </Page>
    </Screen>
  );
});

function BrowserNotice() {
  const detail = 'It works in Train Times for iPhone and Android. Departures and stations are free here.';
  return <Notice glyph={Smartphone} tone="muted" title="Pro is bought in the phone app" detail={detail} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.l, paddingRight: space.xs },
  title: { flex: 1 },
  body: { flexGrow: 1, justifyContent: 'center', gap: space.l, paddingHorizontal: space.l },
});
