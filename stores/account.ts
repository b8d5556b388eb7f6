import type { AuthResponse } from '../model/account/credentials';
import type { SessionEndReason } from '../services/api/ApiClient';
import type { StoreServices } from '../services/Services';
import { removeKeys } from '../services/storage/jsonStorage';
import {
  openAccountConnection,
  type AccountConnection,
  type AccountResource,
} from './accountConnection';
import { startCalendarSync, type CalendarSync } from './calendar/calendarSync';
import { startReminders, type Reminders } from './calendar/reminders';
import { startChats, type Chats } from './chats/chats';
import { startPushDelivery } from './push/pushDelivery';
import { startReceipts, type Receipts } from './receipts/receipts';
import { startPurchases, type Purchases } from './subscription/purchases';

interface AccountFeatures {
  calendarSync: CalendarSync;
  reminders: Reminders;
  receipts: Receipts;
  purchases: Purchases;
  pushDelivery: AccountResource;
  chats: Chats;
}

/** Everything that belongs to the signed-in user. */
export interface Account extends AccountConnection, AccountFeatures {
  /** After `clearSyncedData`, removes everything else that the account has on the device. */
  clearUnsentData(): Promise<void>;
}

export async function openAccount(
  services: StoreServices,
  session: AuthResponse,
  onUnauthenticated: (reason: SessionEndReason) => void,
): Promise<Account> {
  const connection = await openAccountConnection(
    services,
    session,
    onUnauthenticated,
  );
  const features: AccountFeatures = {
    calendarSync: startCalendarSync(services, connection),
    reminders: startReminders(services, connection),
    receipts: startReceipts(services, connection),
    purchases: startPurchases(services, connection),
    chats: startChats(connection),
    pushDelivery: startPushDelivery(services.push, session.token),
  };
  const resources: AccountResource[] = [connection, ...Object.values(features)];

  return {
    ...connection,
    ...features,
    async close() {
      await Promise.all(resources.map(resource => resource.close()));
    },
    async clearSyncedData() {
      await Promise.all([
        ...resources.map(resource => resource.clearSyncedData()),
        services.sharing.deleteSharedFiles(),
      ]);
    },
    async clearUnsentData() {
      const { storage } = connection;
      await removeKeys(storage, await storage.getAllKeys());
      await features.receipts.deleteUnsentImages();
    },
  };
}
