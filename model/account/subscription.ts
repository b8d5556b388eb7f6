import { DAY_MS } from '../common/isoDate';

export const TRIAL_DURATION_MS = 30 * DAY_MS;

/** How long after expiry the server still applies changes made before it. */
const LATE_SYNC_PERIOD_MS = 30 * DAY_MS;

export type SubscriptionPlan = 'monthly' | 'annual';
export type SubscriptionState = 'trial' | 'active' | 'expired';

/** A user's entitlement. Its id is the user's id, and only the server writes it. */
export interface Subscription {
  id: string;
  /** The state when the record was published. `isSubscriptionExpired` gives the current one. */
  state: SubscriptionState;
  plan: SubscriptionPlan | null;
  /** ISO 8601 instant. */
  expiresAt: string;
}

export function isSubscriptionExpired(
  subscription: Subscription,
  now: number,
): boolean {
  return (
    subscription.state === 'expired' ||
    Date.parse(subscription.expiresAt) <= now
  );
}

/** Returns whether a change made at `updatedAt` may be applied at `now`. */
export function isChangeCovered(
  expiresAt: number,
  updatedAt: number,
  now: number,
): boolean {
  return (
    now < expiresAt ||
    (updatedAt < expiresAt && now < expiresAt + LATE_SYNC_PERIOD_MS)
  );
}
