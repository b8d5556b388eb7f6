/** Builders of changes that create valid records. Each result's `recordId` is the new record's id. */
import { randomUUID } from 'node:crypto';
import type { InvoiceFields } from '../../model/invoices/invoice';
import {
  getLineupMemberId,
  type LineupMemberFields,
} from '../../model/lineup/lineupMember';
import type { MoneyEntryFields } from '../../model/money/moneyEntry';
import type { ShowFields } from '../../model/shows/show';
import { buildSetlistAdditions } from '../../model/songs/setlistChanges';
import type { SongFields } from '../../model/songs/song';
import { buildUpsert, type Change } from '../../model/sync/change';
import { TEST_TIME_ZONE } from './testClock';

export function buildNewShow(fields: Partial<ShowFields> = {}) {
  return buildUpsert('show', randomUUID(), {
    title: 'Blue Room',
    date: '2027-01-15',
    setStart: '20:00',
    setEnd: '23:00',
    timeZone: TEST_TIME_ZONE,
    ...fields,
  });
}

export function buildNewEntry(fields: Partial<MoneyEntryFields> = {}) {
  return buildUpsert('moneyEntry', randomUUID(), {
    kind: 'expense',
    amountCents: 4_000,
    date: '2027-01-05',
    ...fields,
  });
}

export function buildNewVenue(name: string) {
  return buildUpsert('venue', randomUUID(), { name });
}

export function buildInvitation(
  showId: string,
  userId: string,
  fields: Partial<LineupMemberFields> = {},
) {
  return buildUpsert('lineupMember', getLineupMemberId(showId, userId), {
    showId,
    userId,
    status: 'invited',
    ...fields,
  });
}

export function buildNewSong(title: string, fields: Partial<SongFields> = {}) {
  return buildUpsert('song', randomUUID(), { title, ...fields });
}

/** Returns `songs`, followed by the changes that make them the setlist of `showId`. */
export function buildNewSetlist(showId: string, songs: Change[]) {
  const songIds = songs.map(song => song.recordId);
  return [...songs, ...buildSetlistAdditions(showId, [], songIds)];
}

export function buildNewItineraryItem(
  showId: string,
  label: string,
  time: string,
) {
  return buildUpsert('itineraryItem', randomUUID(), { showId, label, time });
}

/** Returns the change that creates a $600 draft invoice for `showId`. */
export function buildNewInvoice(
  showId: string,
  fields: Partial<InvoiceFields> = {},
) {
  return buildUpsert('invoice', randomUUID(), {
    showId,
    lines: [{ label: 'Performance fee', amountCents: 60_000 }],
    showFeeCents: 60_000,
    dueDate: '2027-01-29',
    ...fields,
  });
}

export function buildIncome(
  amountCents: number,
  date: string,
  fields: Partial<MoneyEntryFields> = {},
) {
  return buildNewEntry({
    kind: 'income',
    category: 'show',
    amountCents,
    date,
    ...fields,
  });
}

export function buildExpense(
  amountCents: number,
  date: string,
  fields: Partial<MoneyEntryFields> = {},
) {
  return buildNewEntry({
    kind: 'expense',
    category: 'supplies',
    amountCents,
    date,
    ...fields,
  });
}

export function buildTaxPayment(
  amountCents: number,
  taxYear: number,
  date: string,
) {
  return buildUpsert('taxPayment', randomUUID(), {
    amountCents,
    taxYear,
    date,
    note: '',
  });
}
