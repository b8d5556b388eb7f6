import type { Notification } from '../../model/notifications/notification';
import type { RecordSet } from '../../model/sync/RecordSet';
import { getPushRoom, getUserRoom } from '../realtime/rooms';
import type { ServerContext } from '../ServerContext';
import { sendEmailAlerts } from './sendEmailAlerts';

function listNewNotifications(records: RecordSet): Notification[] {
  return records.listAll('notification').filter(({ id, createdAt }) => {
    const edit = records.getEdit('notification', id);
    return (
      edit &&
      (edit.original as Notification | undefined)?.createdAt !== createdAt
    );
  });
}

/** Delivers the notifications that a committed transaction created in `records`, as `notification:new` and by email. */
export function deliverNotifications(
  context: ServerContext,
  records: RecordSet,
): void {
  const notifications = listNewNotifications(records);
  for (const notification of notifications) {
    context.sockets
      .to([
        getUserRoom(notification.ownerId),
        getPushRoom(notification.ownerId),
      ])
      .emit('notification:new', notification);
  }
  context.backgroundTasks.addTask(sendEmailAlerts(context, notifications));
}
