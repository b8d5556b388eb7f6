import { useStore } from 'zustand';
import type { ReminderStatus } from '../../stores/calendar/reminders';
import { useAccount } from '../AccountContext';
import { useServices } from '../AppContext';

export interface ReminderControls {
  status: ReminderStatus;
  requestUpdate(): Promise<void>;
  /** Opens the system page for the permission that `status` lacks. */
  openPhoneSettings(): Promise<void>;
}

export function useReminders(): ReminderControls {
  const { localNotifications } = useServices();
  const { statusStore, requestUpdate } = useAccount().reminders;
  const { status } = useStore(statusStore);

  const openPhoneSettings = async (): Promise<void> => {
    await (status === 'inexact'
      ? localNotifications.openExactAlarmSettings()
      : localNotifications.openNotificationSettings());
    await requestUpdate();
  };
  return { status, requestUpdate, openPhoneSettings };
}
