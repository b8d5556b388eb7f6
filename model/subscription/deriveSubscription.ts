import type { Subscription } from '../account/subscription';
import { DAY_MS } from '../common/isoDate';
import type { StoreName, SubscriptionPlan } from './purchase';

/** Covers the time until a renewal reaches the server, and then a phone that has no signal. */
const RENEWAL_GRACE_MS = 3 * DAY_MS;

/** The access that one purchase gives. */
export interface Entitlement {
  store: StoreName;
  plan: SubscriptionPlan;
  /** The end of the paid period, or the time of revocation, in epoch milliseconds. */
  expiresAt: number;
  isRenewing: boolean;
}

function getAccessEnd({ expiresAt, isRenewing }: Entitlement): number {
  return isRenewing ? expiresAt + RENEWAL_GRACE_MS : expiresAt;
}

/** Returns a user's subscription at `now`. Access lasts until the trial and every entitlement have ended. */
export function deriveSubscription(
  trialEndsAt: number,
  entitlements: readonly Entitlement[],
  now: number,
): Omit<Subscription, 'id'> {
  const accessEnd = Math.max(trialEndsAt, ...entitlements.map(getAccessEnd));
  const expiresAt = new Date(accessEnd).toISOString();
  const current = entitlements
    .filter(entitlement => getAccessEnd(entitlement) > now)
    .sort((left, right) => getAccessEnd(right) - getAccessEnd(left))
    .at(0);
  if (!current) {
    const state = trialEndsAt > now ? 'trial' : 'expired';
    return { state, plan: null, store: null, renewsAt: null, expiresAt };
  }
  const { plan, store, isRenewing } = current;
  const renewsAt = isRenewing
    ? new Date(current.expiresAt).toISOString()
    : null;
  return { state: 'active', plan, store, renewsAt, expiresAt };
}
