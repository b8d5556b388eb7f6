import type {
  PurchaseClaim,
  StoreName,
} from '../../model/subscription/purchase';
import { hasErrorCode, type ApiClient } from './ApiClient';

/** Resolves to the stores whose purchases the server can verify. */
export async function requestStoreNames(api: ApiClient): Promise<StoreName[]> {
  const { stores } = await api.sendRequest<{ stores: StoreName[] }>({
    url: '/subscription/stores',
  });
  return stores;
}

/** Resolves to true if `claim` activates the account, and to false if its subscription has ended. */
export async function requestPurchaseClaim(
  api: ApiClient,
  claim: PurchaseClaim,
): Promise<boolean> {
  try {
    await api.sendRequest({
      method: 'post',
      url: '/subscription/purchases',
      data: claim,
    });
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'purchase_inactive')) {
      return false;
    }
    throw error;
  }
}
