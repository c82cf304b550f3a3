import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Ticket from 'lucide-react-native/icons/ticket';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useAppModel } from '../model/app-model';
import { useNow } from '../model/use-now';
import { toast } from '../platform/toast/toast';
import { LinkRow } from '../settings/LinkRow';
import { Notice } from '../ui/Notice';
import { SectionHeading } from '../ui/SectionHeading';
import { space } from '../ui/theme';
import type { CheckoutStore } from './checkout-store';
import { DelayNotice } from './DelayNotice';
import { describePeriod } from './describe-period';
import { announceOutcome, STORE_LABELS } from './messages';
import { openPaywall } from './open-paywall';

/** The subscription's section of Settings. */
export const ProSection = observer(function ProSection() {
  const { entitlement, checkout } = useAppModel();
  const now = useNow();
  const expiresAt = entitlement.isPro ? entitlement.current?.expiresAt : null;
  return (
    <>
      <SectionHeading title="Pro" />
      {expiresAt && (
        <View style={styles.notice}>
          <Notice
            glyph={BadgeCheck}
            tone="good"
            title="Pro is on"
            detail={describePeriod(Date.parse(expiresAt), now)}
          />
        </View>
      )}
      {checkout?.delayReason && (
        <View style={styles.notice}>
          <DelayNotice checkout={checkout} />
        </View>
      )}
      {!entitlement.isPro && <LinkRow label="Get Pro" glyph={Ticket} onPress={() => openPaywall()} />}
      {checkout && <StoreRows checkout={checkout} />}
    </>
  );
});

const StoreRows = observer(function StoreRows({ checkout }: { checkout: CheckoutStore }) {
  const { purchases, operation } = checkout;

  function restorePurchases() {
    if (!operation) void checkout.restorePurchases().then((outcome) => announceOutcome(checkout, outcome));
  }

  function manageSubscription() {
    const advice = `Open ${STORE_LABELS[purchases.store].name} to manage your subscription.`;
    purchases.openSubscriptionSettings().catch(() => toast(advice));
  }

  return (
    <>
      <LinkRow
        label={operation === 'restore' ? 'Restoring…' : 'Restore purchases'}
        glyph={RotateCcw}
        onPress={restorePurchases}
      />
      <LinkRow label="Manage subscription" glyph={CreditCard} onPress={manageSubscription} />
    </>
  );
});

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.l, paddingBottom: space.m } });
