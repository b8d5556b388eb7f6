import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  listReminders,
  type Reminder,
} from '../../model/calendar/listReminders';
import type { NotificationPermission } from '../../services/device/LocalNotifications';
import type { StoreServices } from '../../services/Services';
import { readJson, writeJson } from '../../services/storage/jsonStorage';
import type { AccountResource } from '../accountConnection';
import { createReminderScheduler } from './createReminderScheduler';
import { watchSchedule, type LocalAccount } from './watchSchedule';

// Android reports "never asked" as a denial, so the app records that it asked.
const HAS_REQUESTED_KEY = 'hasRequestedNotificationPermission';

export type ReminderStatus = NotificationPermission | 'notRequested' | 'failed';

export interface Reminders extends AccountResource {
  statusStore: StoreApi<{ status: ReminderStatus }>;
  /** Resolves once the scheduled notifications match the shows, or `status` says why not. */
  requestUpdate(): Promise<void>;
}

/** Keeps local notifications scheduled for the account's upcoming shows. */
export function startReminders(
  {
    localNotifications,
    clock,
    isForeground,
    scheduleFormatter,
  }: Pick<
    StoreServices,
    'localNotifications' | 'clock' | 'isForeground' | 'scheduleFormatter'
  >,
  { userId, storage, recordStore }: LocalAccount,
): Reminders {
  const statusStore: Reminders['statusStore'] = createStore(() => ({
    status: 'notRequested',
  }));
  const scheduleReminders = createReminderScheduler(
    localNotifications,
    scheduleFormatter,
  );

  const listCurrentReminders = (): Reminder[] =>
    listReminders(recordStore.getState().tables, userId, clock.getNow());

  /** Prompts once, for the first upcoming show. Resolves to whether the app has ever prompted. */
  const requestPermissionAtFirstUse = async (): Promise<boolean> => {
    if (await readJson<boolean>(storage, HAS_REQUESTED_KEY)) {
      return true;
    }
    if (!isForeground.getValue() || listCurrentReminders().length === 0) {
      return false;
    }
    await localNotifications.requestPermission();
    await writeJson(storage, HAS_REQUESTED_KEY, true);
    return true;
  };

  const { requestUpdate, close } = watchSchedule({
    recordStore,
    isForeground,
    async runUpdate() {
      if (await requestPermissionAtFirstUse()) {
        const permission = await localNotifications.getPermission();
        await scheduleReminders(
          permission === 'denied' ? [] : listCurrentReminders(),
          clock.getTimeZone(),
        );
        statusStore.setState({ status: permission });
      } else {
        // An account whose session was revoked can have left its reminders on this device.
        await scheduleReminders([], clock.getTimeZone());
      }
    },
    onError: () => statusStore.setState({ status: 'failed' }),
  });

  return {
    statusStore,
    requestUpdate,
    close,
    clearSyncedData: () => localNotifications.cancelAllNotifications(),
  };
}
