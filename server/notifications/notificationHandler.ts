import type { Notification } from '../../model/notifications/notification';
import { assertAllowed, type RecordHandler } from '../sync/RecordHandler';

export const notificationHandler: RecordHandler<Notification> = {
  async authorizeUpsert({ previous, next }) {
    assertAllowed(previous, 'Only the server creates notifications.');
    return next;
  },
};
