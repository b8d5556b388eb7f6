import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { escapeHtml } from '../model/common/escapeHtml';
import { createBufferedEmitter } from '../services/createBufferedEmitter';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationPayload,
} from '../services/device/LocalNotifications';

const REMINDER_CHANNEL = {
  id: 'show-reminders',
  name: 'Show reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const ACTIVITY_CHANNEL = {
  ...REMINDER_CHANNEL,
  id: 'activity',
  name: 'Messages and requests',
};

const tapEmitter = createBufferedEmitter<NotificationPayload>();
let hasReadLaunchTap = false;

/** On Android the library parses a title and a body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

function buildNotification(
  { id, title, body, payload }: LocalNotification,
  channelId: string,
): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { ...payload },
    android: { channelId, smallIcon: 'ic_notification' },
    ios: { sound: 'default' },
  };
}

function emitTap(notification: Notification | undefined): void {
  const { kind, refId } = notification?.data ?? {};
  if (typeof kind === 'string' && typeof refId === 'string') {
    tapEmitter.emitValue({ kind: kind as NotificationPayload['kind'], refId });
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    emitTap(detail.notification);
  }
}

/** Android reports the tap that launched the app on request. iOS sends it as an ordinary event. */
async function emitLaunchTap(): Promise<void> {
  if (Platform.OS === 'android' && !hasReadLaunchTap) {
    hasReadLaunchTap = true;
    emitTap((await notifee.getInitialNotification())?.notification);
  }
}

/** Call this from the entry file: for an event in the background, Android mounts no component. */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

export const phoneLocalNotifications: LocalNotifications = {
  async getPermission() {
    const { authorizationStatus, android } =
      await notifee.getNotificationSettings();
    if (
      authorizationStatus < AuthorizationStatus.AUTHORIZED ||
      (await notifee.isChannelBlocked(REMINDER_CHANNEL.id))
    ) {
      return 'denied';
    }
    return android.alarm === AndroidNotificationSetting.DISABLED
      ? 'inexact'
      : 'granted';
  },

  async requestPermission() {
    await notifee.requestPermission();
  },

  openNotificationSettings: () => Linking.openSettings(),
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  listScheduledIds: () => notifee.getTriggerNotificationIds(),

  async displayNotification(notification) {
    await notifee.createChannel(ACTIVITY_CHANNEL);
    await notifee.displayNotification(
      buildNotification(notification, ACTIVITY_CHANNEL.id),
    );
  },

  async scheduleNotification({ triggerAt, ...notification }) {
    await notifee.createChannel(REMINDER_CHANNEL);
    // The library throws for a timestamp that has passed, as one can during a batch.
    if (triggerAt <= Date.now()) {
      return;
    }
    await notifee.createTriggerNotification(
      buildNotification(notification, REMINDER_CHANNEL.id),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerAt,
        // The library uses an inexact alarm without permission, and restores alarms after a reboot.
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancelScheduledNotification: id => notifee.cancelTriggerNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),

  subscribeToTaps(listener) {
    // If the launch tap is unreadable, the app opens on Home.
    emitLaunchTap().catch(() => undefined);
    return tapEmitter.subscribe(listener);
  },
};
