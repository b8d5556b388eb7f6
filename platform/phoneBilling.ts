import { Platform } from 'react-native';
import { PRODUCT_IDS } from '../model/subscription/purchase';
import type {
  Billing,
  BillingState,
  PlanPrices,
} from '../services/device/Billing';
import NativeBilling from './specs/NativeBilling';

async function getPrices(): Promise<PlanPrices> {
  const productIds = Object.values(PRODUCT_IDS);
  const prices = await NativeBilling.getPrices(productIds);
  // Both stores omit an unknown product without an error.
  const missingId = productIds.find(productId => !prices[productId]);
  if (missingId) {
    throw new Error(`The store returned no price for ${missingId}`);
  }
  return {
    monthly: prices[PRODUCT_IDS.monthly],
    annual: prices[PRODUCT_IDS.annual],
  };
}

async function getState(): Promise<BillingState> {
  return { purchases: await NativeBilling.listPurchases() };
}

export const phoneBilling: Billing = {
  store: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
  getPrices,
  getState,
  purchase: (plan, accountId) =>
    NativeBilling.purchaseProduct(PRODUCT_IDS[plan], accountId),
  async restore() {
    await NativeBilling.syncPurchases();
    return getState();
  },
  finishPurchase: purchaseId => NativeBilling.finishPurchase(purchaseId),
  addChangeListener(listener) {
    const subscription = NativeBilling.onPurchasesChanged(listener);
    return () => subscription.remove();
  },
};
