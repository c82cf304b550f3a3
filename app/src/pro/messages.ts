import type { StoreName } from '@train-times/core/api/entitlement';
import { toast } from '../platform/toast/toast';
import type { CheckoutOutcome, CheckoutStore } from './checkout-store';

export const STORE_LABELS: Record<StoreName, { name: string; account: string }> = {
  apple: { name: 'the App Store', account: 'Apple Account' },
  google: { name: 'Google Play', account: 'Google account' },
};

export const DELAY_MESSAGES = {
  pending: {
    title: 'Your payment is pending',
    detail: 'Pro starts as soon as it is approved. There is no need to buy again.',
  },
  unconfirmed: {
    title: 'We can’t confirm your purchase yet',
    detail: 'It is safe, and we’ll keep trying. There is no need to buy again.',
  },
};

/** "pending" and "unconfirmed" get no toast, because `DelayNotice` shows them for as long as they last. */
export function announceOutcome({ purchases }: CheckoutStore, outcome: CheckoutOutcome): void {
  const { name, account } = STORE_LABELS[purchases.store];
  // At the foot of the screen it would cover Accept on the safety notice that AR opens with.
  if (outcome === 'accepted') toast.success('Pro is on. Thank you!', { position: 'top-center' });
  if (outcome === 'cancelled') toast('Purchase cancelled. You have not been charged.');
  if (outcome === 'nothingToRestore') toast(`This ${account} has no Pro subscription to restore.`);
  if (outcome === 'refused') toast.error(`That purchase was not accepted. Check your subscriptions in ${name}.`);
  if (outcome === 'storeFailed') toast.error(`That didn’t go through with ${name}. Please try again.`);
}
