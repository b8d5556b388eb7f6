// SKELETON
import type { Services } from '../../services/Services';
import type { AccountConnection, AccountResource } from '../accountConnection';

export interface PushDelivery extends AccountResource {}

export function startPushDelivery(
  _services: Services,
  _connection: AccountConnection,
): PushDelivery {
  return {
    close: async () => undefined,
    clearSyncedData: async () => undefined,
  };
}
