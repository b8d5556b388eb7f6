import type { RejectionCode } from '../../model/sync/protocol';
import type {
  EditableType,
  RecordMap,
  RecordType,
} from '../../model/sync/recordTypes';

/** The table that holds each editable record type. */
export const RECORD_TABLE_NAMES = {
  user: 'users',
  contact: 'contacts',
  venue: 'venues',
  song: 'songs',
  show: 'shows',
  lineupMember: 'lineupMembers',
  itineraryItem: 'itineraryItems',
  setlistEntry: 'setlistEntries',
  invoice: 'invoices',
  payout: 'payouts',
  moneyEntry: 'moneyEntries',
  availability: 'availabilities',
  connection: 'connections',
  block: 'blocks',
  band: 'bands',
  bandMember: 'bandMembers',
  joinRequest: 'joinRequests',
  invoiceSettings: 'invoiceSettings',
  taxSettings: 'taxSettings',
  taxPayment: 'taxPayments',
  readMarker: 'readMarkers',
  notification: 'notifications',
} as const satisfies Record<EditableType, string>;

export interface RowMetadata {
  /** The `updatedAt` of the mutation that last set each field. */
  fieldUpdatedAt: Record<string, number>;
  deletedAt: number | null;
}

/** Query these tables freely, but write them only through a RecordTransaction, which publishes. */
type RecordRowTables = {
  [Type in EditableType as (typeof RECORD_TABLE_NAMES)[Type]]: RecordMap[Type] &
    RowMetadata;
};

export interface SyncTables extends RecordRowTables {
  syncEpoch: { value: string };
  syncCounters: { userId: string; version: number };
  syncRecords: {
    userId: string;
    type: RecordType;
    id: string;
    version: number;
    data: object | null;
  };
  processedMutations: {
    userId: string;
    id: string;
    rejectionCode: RejectionCode | null;
    rejectionMessage: string | null;
  };
}
