import type { PlansAnswer } from '@train-times/core/api/plans';
import { observer } from 'mobx-react-lite';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { CheckoutStore } from '../checkout-store';
import { getLegalLinks } from '../legal-links';
import { announceOutcome } from '../messages';

interface Props {
  checkout: CheckoutStore | null;
  plans: PlansAnswer | null;
}

export const PaywallLinks = observer(function PaywallLinks({ checkout, plans }: Props) {
  return (
    <View style={styles.links}>
      {checkout && (
        <TextButton
          label={checkout.operation === 'restore' ? 'Restoring…' : 'Restore'}
          disabled={checkout.operation !== null}
          onPress={() => void checkout.restorePurchases().then((outcome) => announceOutcome(checkout, outcome))}
        />
      )}
      {getLegalLinks(plans).map(({ label, onPress }) => (
        <TextButton key={label} role="link" label={label} onPress={onPress} />
      ))}
    </View>
  );
});

function TextButton(props: ComponentProps<typeof Touchable>) {
  return (
    <Touchable {...props} style={styles.button}>
      <Text variant="label" style={styles.label}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xl,
    paddingHorizontal: space.l,
  },
  button: { justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
