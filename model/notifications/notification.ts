import { z } from 'zod';
import type { OwnedRecord } from '../common/ownedRecord';

/** Each comment names the record that `refId` refers to. */
export type NotificationKind =
  // show
  | 'showInvitation'
  | 'showChanged'
  | 'showCancelled'
  | 'lineupRequest'
  | 'lineupAnswer'
  | 'lineupWithdrawal'
  | 'lineupRemoval'
  // joinRequest
  | 'joinRequest'
  // payout
  | 'payoutPaid'
  | 'payoutReversed'
  // connection
  | 'connectionRequest'
  | 'connectionAccepted'
  // band
  | 'bandInvitation'
  | 'bandAnswer'
  // chat
  | 'chatMessage'
  // fillRequest
  | 'fillRequest'
  | 'fillAnswer'
  // gearPost
  | 'gearPost'
  | 'gearReply';

export const notificationFieldsSchema = z.object({ read: z.boolean() });

export interface NotificationContent {
  kind: NotificationKind;
  refId: string;
  title: string;
  body: string;
}

/** `ownerId` is the recipient, who may change only `read`. */
export interface Notification extends OwnedRecord, NotificationContent {
  /** The user who caused it, or null for a timer or a web page. It is deleted with their account. */
  senderId: string | null;
  read: boolean;
  /** ISO 8601 instant. */
  createdAt: string;
}
