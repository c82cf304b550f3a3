import type { Entitlement } from '../api/entitlement.ts';
import { DAY_MS, type Instant } from '../time/instant.ts';

/** How long after `expiresAt` a cached entitlement stays valid when the server cannot confirm a renewal. */
export const OFFLINE_GRACE_MS = 3 * DAY_MS;

/** Returns the instant at which a cached `entitlement` stops granting Pro, or null if it grants none. */
export function getProDeadline(entitlement: Entitlement | null): Instant | null {
  if (!entitlement?.isPro || entitlement.expiresAt === null) return null;
  return Date.parse(entitlement.expiresAt) + OFFLINE_GRACE_MS;
}

export function isProAt(entitlement: Entitlement | null, now: Instant): boolean {
  const deadline = getProDeadline(entitlement);
  return deadline !== null && now < deadline;
}
