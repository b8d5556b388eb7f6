import type { z } from 'zod';
import type { AccountDetails } from '../account/credentials';
import type { Subscription } from '../account/subscription';
import { userFieldsSchema, type User } from '../account/user';
import { bandFieldsSchema, type Band } from '../bands/band';
import { bandMemberFieldsSchema, type BandMember } from '../bands/bandMember';
import {
  availabilityFieldsSchema,
  type Availability,
} from '../calendar/availability';
import type { Chat } from '../chats/chat';
import { readMarkerFieldsSchema, type ReadMarker } from '../chats/readMarker';
import {
  CONTACT_COMPUTED_DEFAULTS,
  contactFieldsSchema,
  type Contact,
} from '../directory/contact';
import { venueFieldsSchema, type Venue } from '../directory/venue';
import type { FillRequest } from '../fill/fillRequest';
import { invoiceFieldsSchema, type Invoice } from '../invoices/invoice';
import {
  invoiceSettingsFieldsSchema,
  type InvoiceSettings,
} from '../invoices/invoiceSettings';
import {
  joinRequestFieldsSchema,
  type JoinRequest,
} from '../lineup/joinRequest';
import {
  LINEUP_MEMBER_COMPUTED_DEFAULTS,
  lineupMemberFieldsSchema,
  type LineupMember,
} from '../lineup/lineupMember';
import { payoutFieldsSchema, type Payout } from '../lineup/payout';
import {
  MONEY_ENTRY_COMPUTED_DEFAULTS,
  moneyEntryFieldsSchema,
  type MoneyEntry,
} from '../money/moneyEntry';
import { blockFieldsSchema, type Block } from '../network/block';
import { connectionFieldsSchema, type Connection } from '../network/connection';
import type { Musician } from '../network/musician';
import {
  notificationFieldsSchema,
  type Notification,
} from '../notifications/notification';
import {
  itineraryItemFieldsSchema,
  type ItineraryItem,
} from '../shows/itineraryItem';
import {
  SHOW_COMPUTED_DEFAULTS,
  showFieldsSchema,
  type Show,
} from '../shows/show';
import {
  SETLIST_ENTRY_COMPUTED_DEFAULTS,
  setlistEntryFieldsSchema,
  type SetlistEntry,
} from '../songs/setlistEntry';
import { songFieldsSchema, type Song } from '../songs/song';
import { taxPaymentFieldsSchema, type TaxPayment } from '../tax/taxPayment';
import { taxSettingsFieldsSchema, type TaxSettings } from '../tax/taxSettings';

/** Every synced record, by its `type` on the wire. */
export interface RecordMap {
  account: AccountDetails;
  subscription: Subscription;
  musician: Musician;
  chat: Chat;
  fillRequest: FillRequest;
  user: User;
  contact: Contact;
  venue: Venue;
  song: Song;
  show: Show;
  lineupMember: LineupMember;
  itineraryItem: ItineraryItem;
  setlistEntry: SetlistEntry;
  invoice: Invoice;
  payout: Payout;
  moneyEntry: MoneyEntry;
  availability: Availability;
  connection: Connection;
  block: Block;
  band: Band;
  bandMember: BandMember;
  joinRequest: JoinRequest;
  invoiceSettings: InvoiceSettings;
  taxSettings: TaxSettings;
  taxPayment: TaxPayment;
  readMarker: ReadMarker;
  notification: Notification;
}

/** The fields that a mutation may set, per type. A type is listed after those that it refers to. */
export const EDITABLE_SCHEMAS = {
  user: userFieldsSchema,
  contact: contactFieldsSchema,
  venue: venueFieldsSchema,
  song: songFieldsSchema,
  show: showFieldsSchema,
  lineupMember: lineupMemberFieldsSchema,
  itineraryItem: itineraryItemFieldsSchema,
  setlistEntry: setlistEntryFieldsSchema,
  invoice: invoiceFieldsSchema,
  payout: payoutFieldsSchema,
  moneyEntry: moneyEntryFieldsSchema,
  availability: availabilityFieldsSchema,
  connection: connectionFieldsSchema,
  block: blockFieldsSchema,
  band: bandFieldsSchema,
  bandMember: bandMemberFieldsSchema,
  joinRequest: joinRequestFieldsSchema,
  invoiceSettings: invoiceSettingsFieldsSchema,
  taxSettings: taxSettingsFieldsSchema,
  taxPayment: taxPaymentFieldsSchema,
  readMarker: readMarkerFieldsSchema,
  notification: notificationFieldsSchema,
};

export type RecordType = keyof RecordMap;
export type AnyRecord = RecordMap[RecordType];
export type EditableType = keyof typeof EDITABLE_SCHEMAS;
export type EditableRecord = RecordMap[EditableType];
export type EditableFields<Type extends EditableType> = z.output<
  (typeof EDITABLE_SCHEMAS)[Type]
>;

export const EDITABLE_TYPES = Object.keys(EDITABLE_SCHEMAS) as EditableType[];

/** The types that only the server writes. */
const READ_ONLY_TYPES: RecordType[] = [
  'account',
  'subscription',
  'fillRequest',
  'chat',
  'musician',
];

export const RECORD_TYPES: RecordType[] = [
  ...READ_ONLY_TYPES,
  ...EDITABLE_TYPES,
];

/** The initial values of the fields that a mutation cannot set. */
export const COMPUTED_DEFAULTS: Partial<Record<EditableType, object>> = {
  contact: CONTACT_COMPUTED_DEFAULTS,
  show: SHOW_COMPUTED_DEFAULTS,
  lineupMember: LINEUP_MEMBER_COMPUTED_DEFAULTS,
  setlistEntry: SETLIST_ENTRY_COMPUTED_DEFAULTS,
  moneyEntry: MONEY_ENTRY_COMPUTED_DEFAULTS,
};

/** Returns a key that identifies a record among all types. */
export function getRecordKey(type: RecordType, id: string): string {
  return `${type}/${id}`;
}

/** Returns the `showId` field of `record`, if it has one. */
export function getLinkedShowId(
  record: object | undefined,
): string | undefined {
  const showId = (record as { showId?: unknown } | undefined)?.showId;
  return typeof showId === 'string' ? showId : undefined;
}
