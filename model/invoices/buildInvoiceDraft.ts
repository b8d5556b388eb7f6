import { listDistinct } from '../common/collections';
import { addDaysToIsoDate, type IsoDate } from '../common/isoDate';
import type { Show } from '../shows/show';
import type { RecordTables } from '../sync/RecordTable';
import type { InvoiceFields } from './invoice';

const PAYMENT_TERM_DAY_COUNT = 14;

type DirectoryTables = Pick<RecordTables, 'contact' | 'venue'>;

/** Returns the payer's name and then their details: the client if there is one, else the venue. */
function listBillToLines(
  show: Show,
  tables: DirectoryTables,
): (string | null | undefined)[] {
  if (show.clientName) {
    const client = tables.contact.getById(show.clientContactId);
    return [show.clientName, client?.email, client?.phone];
  }
  const venue = tables.venue.getById(show.venueId);
  const contact = tables.contact.getById(venue?.contactId ?? null);
  return [
    show.venueName,
    contact && `Attn: ${contact.name}`,
    show.venueAddress,
    contact?.email,
  ];
}

/** Returns the initial fields of an invoice for `show`. Without a fee, the line's amount is NaN until the user enters one. */
export function buildInvoiceDraft(
  show: Show,
  tables: DirectoryTables,
  today: IsoDate,
): InvoiceFields {
  const [billToName = '', ...details] = listDistinct(
    listBillToLines(show, tables),
  ).filter(Boolean);
  const termStartDate = show.date > today ? show.date : today;
  return {
    showId: show.id,
    number: null,
    billToName,
    billToDetails: details.join('\n'),
    lines: [{ label: 'Performance fee', amountCents: show.feeCents ?? NaN }],
    note: '',
    issueDate: null,
    dueDate: addDaysToIsoDate(termStartDate, PAYMENT_TERM_DAY_COUNT),
    status: 'draft',
    paidDate: null,
    showFeeCents: show.feeCents,
  };
}
