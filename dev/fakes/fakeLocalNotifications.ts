import { createBufferedEmitter } from '../../services/createBufferedEmitter';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationPayload,
  NotificationPermission,
  ScheduledNotification,
} from '../../services/device/LocalNotifications';
import {
  createChoiceControl,
  type ChoiceControl,
  type ControllableFake,
} from './FakeControl';

const IOS_PENDING_LIMIT = 64;

export interface FakeLocalNotifications
  extends LocalNotifications, ControllableFake {
  permission: ChoiceControl<NotificationPermission>;
  /** Returns the scheduled notifications, soonest first. */
  listScheduled(): ScheduledNotification[];
  displayedNotifications: LocalNotification[];
  tapNotification(payload: NotificationPayload): void;
}

function describeNotification({
  triggerAt,
  title,
  body,
}: ScheduledNotification): string {
  return `${new Date(triggerAt).toISOString()} ${title}: ${body}`;
}

export function createFakeLocalNotifications(): FakeLocalNotifications {
  const permission = createChoiceControl('Notification access', [
    'granted',
    'inexact',
    'denied',
  ]);
  const notificationsById = new Map<string, ScheduledNotification>();
  const displayedNotifications: LocalNotification[] = [];
  const tapEmitter = createBufferedEmitter<NotificationPayload>();

  const listScheduled = (): ScheduledNotification[] =>
    [...notificationsById.values()].sort(
      (left, right) => left.triggerAt - right.triggerAt,
    );

  const tapNextReminder = (): void => {
    const [notification] = listScheduled();
    if (notification) {
      tapEmitter.emitValue(notification.payload);
    }
  };

  const tapLatestBanner = (): void => {
    const notification = displayedNotifications.at(-1);
    if (notification) {
      tapEmitter.emitValue(notification.payload);
    }
  };

  const grantPermission = async (): Promise<void> =>
    permission.setValue('granted');

  return {
    permission,
    controls: [
      permission,
      {
        kind: 'action',
        label: 'Tap the next reminder',
        runAction: tapNextReminder,
      },
      {
        kind: 'log',
        label: 'Scheduled reminders',
        listLines: () => listScheduled().map(describeNotification),
      },
      {
        kind: 'action',
        label: 'Tap the latest banner',
        runAction: tapLatestBanner,
      },
      {
        kind: 'log',
        label: 'Banners',
        listLines: () =>
          displayedNotifications.map(({ title, body }) => `${title}: ${body}`),
      },
    ],
    displayedNotifications,
    listScheduled,
    tapNotification: tapEmitter.emitValue,
    getPermission: async () => permission.getValue(),
    requestPermission: async () => undefined,
    openNotificationSettings: grantPermission,
    openExactAlarmSettings: grantPermission,
    listScheduledIds: async () => [...notificationsById.keys()],
    async displayNotification(notification) {
      if (permission.getValue() !== 'denied') {
        displayedNotifications.push(notification);
      }
    },
    async scheduleNotification(notification) {
      notificationsById.set(notification.id, notification);
      if (notificationsById.size > IOS_PENDING_LIMIT) {
        throw new Error(
          `More than ${IOS_PENDING_LIMIT} notifications are pending`,
        );
      }
    },
    async cancelScheduledNotification(id) {
      notificationsById.delete(id);
    },
    cancelAllNotifications: async () => notificationsById.clear(),
    subscribeToTaps: tapEmitter.subscribe,
  };
}
