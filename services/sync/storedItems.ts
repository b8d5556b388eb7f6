/**
 * The form of a record on disk. Money entries are most of an account, so they are stored as
 * rows without field names, which are a third of the size and open twice as fast.
 * The column order is part of the storage format.
 */
import type { MoneyEntry } from '../../model/money/moneyEntry';
import type { SyncRecord } from '../../model/sync/protocol';

type EntryRow = [
  id: string,
  ownerId: string,
  updatedAt: number,
  kind: MoneyEntry['kind'],
  amountCents: number,
  date: string,
  category: MoneyEntry['category'],
  showId: string | null,
  venueId: string | null,
  venueName: string | null,
  note: string,
  autoCategorized: boolean,
  isAwaitingPayment: boolean,
  payeeName: string | null,
  travelType: MoneyEntry['travelType'],
  miles: number | null,
  receiptId: string | null,
  importId: string | null,
  isGenerated: boolean,
];

export type StoredItem = EntryRow | SyncRecord;

function encodeEntry(entry: MoneyEntry): EntryRow {
  return [
    entry.id,
    entry.ownerId,
    entry.updatedAt,
    entry.kind,
    entry.amountCents,
    entry.date,
    entry.category,
    entry.showId,
    entry.venueId,
    entry.venueName,
    entry.note,
    entry.autoCategorized,
    entry.isAwaitingPayment,
    entry.payeeName,
    entry.travelType,
    entry.miles,
    entry.receiptId,
    entry.importId,
    entry.isGenerated,
  ];
}

// Indexing, because array destructuring runs an iterator per row on an engine with no JIT.
function decodeEntry(row: EntryRow): MoneyEntry {
  return {
    id: row[0],
    ownerId: row[1],
    updatedAt: row[2],
    kind: row[3],
    amountCents: row[4],
    date: row[5],
    category: row[6],
    showId: row[7],
    venueId: row[8],
    venueName: row[9],
    note: row[10],
    autoCategorized: row[11],
    isAwaitingPayment: row[12],
    payeeName: row[13],
    travelType: row[14],
    miles: row[15],
    receiptId: row[16],
    importId: row[17],
    isGenerated: row[18],
  };
}

export function encodeItem(item: SyncRecord): StoredItem {
  return item.type === 'moneyEntry' && item.data !== null
    ? encodeEntry(item.data as MoneyEntry)
    : item;
}

export function decodeItem(item: StoredItem): SyncRecord {
  return Array.isArray(item)
    ? { type: 'moneyEntry', id: item[0], data: decodeEntry(item) }
    : item;
}
