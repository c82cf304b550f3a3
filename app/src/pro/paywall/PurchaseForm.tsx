import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveAnswer } from '../../model/live-answer';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { usePending } from '../../ui/use-pending';
import type { CheckoutStore } from '../checkout-store';
import { DelayNotice } from '../DelayNotice';
import { announceOutcome, STORE_LABELS } from '../messages';
import type { Catalogue } from '../use-catalogue';
import { PlanPicker } from './PlanPicker';

/** The loaded form's height at the default text size, reserved so that the layout does not shift. */
const FORM_HEIGHT = 216;

interface Props {
  checkout: CheckoutStore;
  catalogue: LiveAnswer<Catalogue>;
}

export const PurchaseForm = observer(function PurchaseForm({ checkout, catalogue }: Props) {
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const offers = catalogue.answer?.offers ?? [];
  const selected = offers.find(({ productId }) => productId === selectedProductId) ?? offers[0];

  function buyProduct(productId: string) {
    void checkout.buyProduct(productId).then((outcome) => announceOutcome(checkout, outcome));
  }

  return (
    <View style={styles.form}>
      <DelayNotice checkout={checkout} />
      {selected ? (
        <>
          <PlanPicker offers={offers} selected={selected} onSelect={setSelectedProductId} />
          <Button
            label={checkout.operation === 'purchase' ? 'Subscribing…' : 'Subscribe'}
            disabled={checkout.operation !== null || checkout.delayReason === 'unconfirmed'}
            onPress={() => buyProduct(selected.productId)}
          />
          <Text variant="detail" colour="muted" style={styles.terms}>
            Renews automatically at {selected.displayPrice} a {selected.period} unless you cancel in{' '}
            {STORE_LABELS[checkout.purchases.store].name} at least 24 hours before. Departures and stations stay free.
          </Text>
        </>
      ) : (
        <MissingPrices catalogue={catalogue} />
      )}
    </View>
  );
});

const MissingPrices = observer(function MissingPrices({ catalogue }: Pick<Props, 'catalogue'>) {
  const [isRetrying, retry] = usePending(() => catalogue.refresh());
  if (!catalogue.answer && !catalogue.failure) return <Spinner label="Loading prices" colour="muted" />;
  return (
    <>
      <Notice
        glyph={CloudOff}
        title="Prices are unavailable"
        detail="Check your connection, and that you are signed in to the store."
      />
      <Button label="Try again" isQuiet disabled={isRetrying} onPress={retry} />
    </>
  );
});

const styles = StyleSheet.create({
  form: { justifyContent: 'center', gap: space.m, minHeight: FORM_HEIGHT },
  terms: { textAlign: 'center' },
});
