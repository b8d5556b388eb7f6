import type { Notification } from '../../model/notifications/notification';
import type { RecordSet } from '../../model/sync/RecordSet';
import { getUserRoom } from '../realtime/rooms';
import type { ServerContext } from '../ServerContext';

function listNewNotifications(records: RecordSet): Notification[] {
  return records.listAll('notification').filter(({ id, createdAt }) => {
    const edit = records.getEdit('notification', id);
    return (
      edit &&
      (edit.original as Notification | undefined)?.createdAt !== createdAt
    );
  });
}

/** Emits `notification:new` for each notification that a committed transaction created in `records`. */
export function deliverNotifications(
  context: ServerContext,
  records: RecordSet,
): void {
  for (const notification of listNewNotifications(records)) {
    context.sockets
      .to(getUserRoom(notification.ownerId))
      .emit('notification:new', notification);
  }
}
