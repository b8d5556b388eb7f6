// SKELETON
import type { Services } from '../../services/Services';
import type { AccountConnection, AccountResource } from '../accountConnection';

export interface Receipts extends AccountResource {}

export function startReceipts(
  _services: Services,
  _connection: AccountConnection,
): Receipts {
  return {
    close: async () => undefined,
    clearSyncedData: async () => undefined,
  };
}
