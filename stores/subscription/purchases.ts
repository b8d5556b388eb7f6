// SKELETON
import type { Services } from '../../services/Services';
import type { AccountConnection, AccountResource } from '../accountConnection';

export interface Purchases extends AccountResource {}

export function startPurchases(
  _services: Services,
  _connection: AccountConnection,
): Purchases {
  return {
    close: async () => undefined,
    clearSyncedData: async () => undefined,
  };
}
