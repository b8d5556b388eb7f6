// SKELETON
import type { Services } from '../../services/Services';
import type { AccountConnection, AccountResource } from '../accountConnection';

export interface Chats extends AccountResource {}

export function startChats(
  _services: Services,
  _connection: AccountConnection,
): Chats {
  return {
    close: async () => undefined,
    clearSyncedData: async () => undefined,
  };
}
