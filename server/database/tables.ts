import type { Kysely } from 'kysely';
import type { AuthTables } from '../auth/tables';
import type { ChatTables } from '../chats/tables';
import type { FillTables } from '../fill/tables';
import type { GearTables } from '../gear/tables';
import type { InvitationTables } from '../invitations/tables';
import type { InvoiceTables } from '../invoices/tables';
import type { MailTables } from '../mail/tables';
import type { ModerationTables } from '../moderation/tables';
import type { ReceiptTables } from '../receipts/tables';
import type { SubscriptionTables } from '../subscription/tables';
import type { SyncTables } from '../sync/tables';

/** Names are camelCase here and snake_case in SQL. A `timestamptz` is an ISO 8601 string. */
export type Tables = AuthTables &
  ModerationTables &
  GearTables &
  FillTables &
  ChatTables &
  ReceiptTables &
  InvoiceTables &
  InvitationTables &
  MailTables &
  SubscriptionTables &
  SyncTables;

/** The connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;
