import { OFFLINE_GRACE_MS } from '@train-times/core/subscriptions/pro-deadline';
import type { Instant } from '@train-times/core/time/instant';

function formatDate(instant: Instant): string {
  return new Date(instant).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'Europe/London',
  });
}

/** Describes the period of an entitlement that still grants Pro at `now`. */
export function describePeriod(expiresAt: Instant, now: Instant): string {
  return now < expiresAt
    ? `The current period ends on ${formatDate(expiresAt)}.`
    : `We can’t confirm your renewal yet. Pro stays on until ${formatDate(expiresAt + OFFLINE_GRACE_MS)}.`;
}
