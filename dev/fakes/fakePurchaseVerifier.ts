import { DAY_MS } from '../../model/common/isoDate';
import type { SubscriptionPlan } from '../../model/subscription/purchase';
import {
  InvalidPurchaseError,
  type PurchaseVerifier,
  type VerifiedPurchase,
} from '../../server/subscription/PurchaseVerifier';

const TOKEN_PATTERN = /^fake\.(monthly|annual)\.([\w-]+)\.(\d+)$/;
const PERIODS_MS: Record<SubscriptionPlan, number> = {
  monthly: 31 * DAY_MS,
  annual: 365 * DAY_MS,
};

export function buildFakeToken(
  plan: SubscriptionPlan,
  accountId: string,
  purchasedAt: number,
): string {
  return `fake.${plan}.${accountId}.${purchasedAt}`;
}

async function decodeToken(token: string): Promise<VerifiedPurchase> {
  const match = token.match(TOKEN_PATTERN);
  if (!match) {
    throw new InvalidPurchaseError('token was not built by buildFakeToken');
  }
  const [, planName, accountId, purchasedAt] = match;
  const plan = planName as SubscriptionPlan;
  return {
    store: 'appStore',
    id: token,
    plan,
    accountId,
    expiresAt: Number(purchasedAt) + PERIODS_MS[plan],
    isRenewing: true,
    replacedId: null,
  };
}

/** Accepts the fake store's tokens, each for one period. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  verifyToken: decodeToken,
  fetchPurchase: decodeToken,
};
