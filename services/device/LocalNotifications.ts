import type { NotificationKind } from '../../model/notifications/notification';

/** What a tap on a notification opens. For `showReminder`, `refId` is a show id. */
export interface NotificationPayload {
  kind: NotificationKind | 'showReminder';
  refId: string;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  payload: NotificationPayload;
}

export interface ScheduledNotification extends LocalNotification {
  /** Epoch milliseconds. */
  triggerAt: number;
}

/** With `inexact`, Android allows notifications but not exact alarms, so one can be an hour late. */
export type NotificationPermission = 'granted' | 'inexact' | 'denied';

export interface LocalNotifications {
  /** Resolves to `denied` before the first request too. */
  getPermission(): Promise<NotificationPermission>;
  /** Prompts if the system still allows it. */
  requestPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Displays `notification` now, in place of any that has the same id. */
  displayNotification(notification: LocalNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces any scheduled notification that has the same id. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelScheduledNotification(id: string): Promise<void>;
  /** Removes the scheduled notifications and the displayed ones. */
  cancelAllNotifications(): Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (payload: NotificationPayload) => void): () => void;
}
