import type {
  StoreName,
  SubscriptionPlan,
} from '../model/subscription/purchase';

export const PLAN_LABELS: Record<SubscriptionPlan, string> = {
  monthly: 'Monthly',
  annual: 'Annual',
};

export const STORE_LABELS: Record<StoreName, string> = {
  appStore: 'App Store',
  googlePlay: 'Google Play',
};

/** Returns `$4.99 a month`. `price` is the store's own text. */
export function formatPlanPrice(plan: SubscriptionPlan, price: string): string {
  return `${price} a ${plan === 'monthly' ? 'month' : 'year'}`;
}
