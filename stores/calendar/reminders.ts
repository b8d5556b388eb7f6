// SKELETON
import type { Services } from '../../services/Services';
import type { AccountConnection, AccountResource } from '../accountConnection';

export interface Reminders extends AccountResource {}

export function startReminders(
  _services: Services,
  _connection: AccountConnection,
): Reminders {
  return {
    close: async () => undefined,
    clearSyncedData: async () => undefined,
  };
}
