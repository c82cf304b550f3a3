import * as z from 'zod';
import type { PurchaseStatus } from './store-client.ts';

/** "Canceled" means that auto-renewal is off: access lasts until `expiryTime`. */
const ENTITLED_STATES = new Set([
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
]);

/** Never paid for, so the purchase that it would replace is still valid. */
const UNPAID_STATES = new Set(['SUBSCRIPTION_STATE_PENDING', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED']);

const lineItem = z.object({ productId: z.string(), expiryTime: z.iso.datetime().transform(Date.parse).optional() });

const subscriptionPurchase = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(lineItem).min(1),
  linkedPurchaseToken: z.string().optional(),
  outOfAppPurchaseContext: z.object({ expiredPurchaseToken: z.string().optional() }).optional(),
});

/** Parses a `SubscriptionPurchaseV2` resource. Throws if `resource` is not one. */
export function parseSubscriptionStatus(resource: unknown): PurchaseStatus {
  const purchase = subscriptionPurchase.parse(resource);
  // A deferred plan change has two items, of which the current one expires last.
  const item = purchase.lineItems.toSorted((a, b) => (b.expiryTime ?? 0) - (a.expiryTime ?? 0))[0]!;
  const isEntitled = ENTITLED_STATES.has(purchase.subscriptionState);
  const previousToken = purchase.linkedPurchaseToken ?? purchase.outOfAppPurchaseContext?.expiredPurchaseToken ?? null;
  return {
    productId: item.productId,
    expiresAt: isEntitled ? (item.expiryTime ?? null) : null,
    replacedExternalId: UNPAID_STATES.has(purchase.subscriptionState) ? null : previousToken,
    needsAcknowledgement: isEntitled && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
