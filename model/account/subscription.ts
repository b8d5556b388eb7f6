import { DAY_MS } from '../common/isoDate';
import type { StoreName, SubscriptionPlan } from '../subscription/purchase';

export const TRIAL_DURATION_MS = 30 * DAY_MS;

/** How long after expiry the server still applies changes made before it. */
const LATE_SYNC_PERIOD_MS = 30 * DAY_MS;

export const SUBSCRIPTION_STATES = ['trial', 'active', 'expired'] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

/** A user's entitlement. Its id is the user's id, and only the server writes it. */
export interface Subscription {
  id: string;
  /** The state when the record was published. `getSubscriptionState` gives the current one. */
  state: SubscriptionState;
  plan: SubscriptionPlan | null;
  store: StoreName | null;
  /** When the store charges next, as an ISO 8601 instant. Null if it will not. */
  renewsAt: string | null;
  /** The end of access, as an ISO 8601 instant. */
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

export function getSubscriptionState(
  subscription: Subscription,
  now: number,
): SubscriptionState {
  return isSubscriptionExpired(subscription, now)
    ? 'expired'
    : subscription.state;
}

/** A partial day counts as a day. */
export function countDaysLeft(
  { expiresAt }: Subscription,
  now: number,
): number {
  return Math.ceil((Date.parse(expiresAt) - now) / DAY_MS);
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
