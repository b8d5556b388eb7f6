import { compareStrings } from '../common/comparison';
import type { IsoDate } from '../common/isoDate';
import { selectIssuedInvoice, type Invoice } from '../invoices/invoice';
import type { MoneyEntry } from '../money/moneyEntry';
import { parseFeeEntryShowId } from '../settlement/generatedIds';
import { buildUpsert, type Change } from '../sync/change';
import type { RecordTables } from '../sync/RecordTable';

type FeeTables = Pick<RecordTables, 'invoice' | 'moneyEntry'>;

/** Returns the entries of a show's fee and of its raises, earliest first. */
function listFeeEntries(tables: FeeTables, showId: string): MoneyEntry[] {
  return tables.moneyEntry
    .listByShow(showId)
    .filter(entry => parseFeeEntryShowId(entry.id) === showId)
    .sort(
      (left, right) =>
        left.id.length - right.id.length || compareStrings(left.id, right.id),
    );
}

/** Returns `awaited` while any part of a show's fee or its invoice is unpaid, and `none` if nothing is booked. */
export function getFeeStatus(
  tables: FeeTables,
  showId: string,
): 'none' | 'awaited' | 'received' {
  const entries = listFeeEntries(tables, showId);
  const invoice = selectIssuedInvoice(tables.invoice.listByShow(showId));
  if (
    invoice?.status === 'sent' ||
    entries.some(entry => entry.isAwaitingPayment)
  ) {
    return 'awaited';
  }
  return entries.length > 0 ? 'received' : 'none';
}

/** `amountCents` is sent so that a concurrent change of fee cannot alter what was received. */
function buildReceivedChange(
  { id, amountCents }: MoneyEntry,
  paidDate: IsoDate,
): Change {
  return buildUpsert('moneyEntry', id, {
    isAwaitingPayment: false,
    date: paidDate,
    amountCents,
  });
}

/** Returns the invoice whose status must change together with the payment status of `entry`. */
export function findEntryInvoice(
  invoices: RecordTables['invoice'],
  entry: MoneyEntry,
): Invoice | undefined {
  const showId = parseFeeEntryShowId(entry.id);
  if (showId === undefined || showId !== entry.showId) {
    return undefined;
  }
  const invoice = selectIssuedInvoice(invoices.listByShow(showId));
  const isInvoiced = entry.isAwaitingPayment
    ? invoice?.status === 'sent'
    : invoice?.status === 'paid' && entry.isGenerated;
  return isInvoiced ? invoice : undefined;
}

/**
 * Returns the changes that record a show's fee as received on `paidDate`, or none if nothing is
 * awaited. With a sent invoice, generated entries follow the invoice, and a later raise stays owed.
 */
export function buildFeePaidChanges(
  tables: FeeTables,
  showId: string,
  paidDate: IsoDate,
): Change[] {
  const awaitedEntries = listFeeEntries(tables, showId).filter(
    entry => entry.isAwaitingPayment,
  );
  const invoice = selectIssuedInvoice(tables.invoice.listByShow(showId));
  if (invoice?.status !== 'sent') {
    return awaitedEntries.map(entry => buildReceivedChange(entry, paidDate));
  }
  return [
    buildUpsert('invoice', invoice.id, { status: 'paid', paidDate }),
    ...awaitedEntries
      .filter(entry => !entry.isGenerated)
      .map(entry => buildReceivedChange(entry, paidDate)),
  ];
}

/** Returns the changes that record the awaited `entry`, and its invoice if any, as paid on `paidDate`. */
export function buildEntryPaidChanges(
  tables: FeeTables,
  entry: MoneyEntry,
  paidDate: IsoDate,
): Change[] {
  const invoice = findEntryInvoice(tables.invoice, entry);
  return invoice
    ? buildFeePaidChanges(tables, invoice.showId, paidDate)
    : [buildReceivedChange(entry, paidDate)];
}

export function buildInvoiceUnpaidChange(invoice: Invoice): Change {
  return buildUpsert('invoice', invoice.id, { status: 'sent', paidDate: null });
}

/** Returns the changes that make the last received part of a show's fee owed again, if there is one. */
export function buildFeeUnpaidChanges(
  tables: FeeTables,
  showId: string,
): Change[] {
  const entry = listFeeEntries(tables, showId)
    .filter(
      ({ kind, isAwaitingPayment }) => kind === 'income' && !isAwaitingPayment,
    )
    .pop();
  if (!entry) {
    return [];
  }
  const invoice = findEntryInvoice(tables.invoice, entry);
  return [
    invoice
      ? buildInvoiceUnpaidChange(invoice)
      : buildUpsert('moneyEntry', entry.id, { isAwaitingPayment: true }),
  ];
}
