import type { Reminder } from '../../model/calendar/listReminders';
import type { ScheduleFormatter } from '../../model/calendar/ScheduleFormatter';
import { isDeepEqual } from '../../model/common/comparison';
import type {
  LocalNotifications,
  ScheduledNotification,
} from '../../services/device/LocalNotifications';

type ScheduleReminders = (
  reminders: readonly Reminder[],
  deviceTimeZone: string,
) => Promise<void>;

function buildNotification(
  { show, leadTimeHours, triggerAt }: Reminder,
  text: Pick<ScheduledNotification, 'title' | 'body'>,
): ScheduledNotification {
  return {
    ...text,
    id: `reminder:${show.id}:${leadTimeHours}`,
    triggerAt,
    payload: { kind: 'showReminder', refId: show.id },
  };
}

/**
 * Returns a function that makes `reminders` the only scheduled notifications. Its first call writes
 * all of them, because a force stop on Android clears alarms. Later calls write only what changed.
 */
export function createReminderScheduler(
  localNotifications: LocalNotifications,
  { describeReminder }: ScheduleFormatter,
): ScheduleReminders {
  const writtenById = new Map<string, ScheduledNotification>();
  let writtenTimeZone: string | undefined;

  return async (reminders, deviceTimeZone) => {
    // iOS stores a trigger as a local clock time, so another time zone shifts its instant.
    if (deviceTimeZone !== writtenTimeZone) {
      writtenById.clear();
      writtenTimeZone = deviceTimeZone;
    }
    const notifications = reminders.map(reminder =>
      buildNotification(reminder, describeReminder(reminder, deviceTimeZone)),
    );
    const expectedIds = new Set(notifications.map(({ id }) => id));
    const scheduledIds = new Set(await localNotifications.listScheduledIds());

    // Cancelling first keeps the count within the iOS limit throughout.
    for (const id of scheduledIds) {
      if (!expectedIds.has(id)) {
        await localNotifications.cancelScheduledNotification(id);
        writtenById.delete(id);
      }
    }
    for (const notification of notifications) {
      const { id } = notification;
      if (
        !scheduledIds.has(id) ||
        !isDeepEqual(writtenById.get(id), notification)
      ) {
        await localNotifications.scheduleNotification(notification);
        writtenById.set(id, notification);
      }
    }
  };
}
