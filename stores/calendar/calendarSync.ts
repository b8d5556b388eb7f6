// SKELETON
import type { Services } from '../../services/Services';
import type { AccountConnection, AccountResource } from '../accountConnection';

export interface CalendarSync extends AccountResource {}

export function startCalendarSync(
  _services: Services,
  _connection: AccountConnection,
): CalendarSync {
  return {
    close: async () => undefined,
    clearSyncedData: async () => undefined,
  };
}
