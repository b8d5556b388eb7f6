import type { NotificationContent } from '../../model/notifications/notification';

export interface PushMessage extends NotificationContent {
  /** The id of the notification record. */
  id: string;
}

export interface Push {
  /** Starts receiving the messages of the account that the session `token` belongs to. */
  register(token: string): void;
  unregister(): void;
  /** Returns a function that unsubscribes. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
