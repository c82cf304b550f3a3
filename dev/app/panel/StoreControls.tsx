import { Chip } from '@train-times/app/src/ui/Chip';
import { Text } from '@train-times/app/src/ui/Text';
import { space } from '@train-times/app/src/ui/theme';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DemoControls } from '../demo-controls';
import type { SandboxPurchases } from '../purchases/sandbox-purchases';

const STORES = [
  { store: 'apple', label: 'App Store' },
  { store: 'google', label: 'Google Play' },
] as const;

const PAYMENT_OUTCOMES = [
  { paymentOutcome: 'paid', label: 'Paid' },
  { paymentOutcome: 'pending', label: 'Pending' },
  { paymentOutcome: 'cancelled', label: 'Cancelled' },
  { paymentOutcome: 'forged', label: 'Forged' },
] as const;

const STATE_CHANGES = [
  { state: 'active', label: 'Approve' },
  { state: 'expired', label: 'Expire' },
  { state: 'refunded', label: 'Refund' },
] as const;

export interface PanelProps {
  controls: DemoControls;
  purchases: SandboxPurchases;
}

export const StoreControls = observer(function StoreControls({ controls, purchases }: PanelProps) {
  const { settings } = controls;
  return (
    <>
      <ChipGroup role="radiogroup" label="Store">
        {STORES.map(({ store, label }) => (
          <Chip
            key={store}
            role="radio"
            label={label}
            isOn={store === settings.store}
            onPress={() => controls.set({ store })}
          />
        ))}
      </ChipGroup>
      <ChipGroup role="radiogroup" label="Next payment">
        {PAYMENT_OUTCOMES.map(({ paymentOutcome, label }) => (
          <Chip
            key={paymentOutcome}
            role="radio"
            label={label}
            isOn={paymentOutcome === settings.paymentOutcome}
            onPress={() => controls.set({ paymentOutcome })}
          />
        ))}
      </ChipGroup>
      <ChipGroup role="group" label="Subscription">
        {STATE_CHANGES.map(({ state, label }) => (
          <Chip key={state} label={label} onPress={() => void purchases.setSubscriptionState(state)} />
        ))}
      </ChipGroup>
    </>
  );
});

function ChipGroup({ role, label, children }: { role: 'group' | 'radiogroup'; label: string; children: ReactNode }) {
  return (
    <>
      <Text variant="tag" colour="muted" style={styles.label}>
        {label}
      </Text>
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});
