import { compareStrings } from '../common/comparison';
import type { IsoDate } from '../common/isoDate';
import { createTextMatcher } from '../common/textSearch';
import { getShowName } from '../shows/show';
import type { RecordTables } from '../sync/RecordTable';
import {
  calculateInvoiceTotals,
  type InvoiceTotals,
} from './calculateInvoiceTotals';
import { getInvoiceState, type Invoice, type InvoiceState } from './invoice';

const STATE_ORDER: InvoiceState[] = ['overdue', 'sent', 'draft', 'paid'];

export type InvoiceSummary = Invoice &
  InvoiceTotals & {
    state: InvoiceState;
    showName: string;
    isShowCancelled: boolean;
  };

function compareSummaries(left: InvoiceSummary, right: InvoiceSummary): number {
  if (left.state !== right.state) {
    return STATE_ORDER.indexOf(left.state) - STATE_ORDER.indexOf(right.state);
  }
  return left.state === 'paid'
    ? compareStrings(right.paidDate ?? '', left.paidDate ?? '')
    : compareStrings(left.dueDate, right.dueDate);
}

/** Returns every invoice: unpaid ones by due date, then paid ones, latest first. */
export function listInvoiceSummaries(
  tables: Pick<RecordTables, 'invoice' | 'show' | 'moneyEntry'>,
  today: IsoDate,
): InvoiceSummary[] {
  return tables.invoice
    .listAll()
    .map(invoice => {
      const show = tables.show.getById(invoice.showId);
      const entries = tables.moneyEntry.listByShow(invoice.showId);
      return {
        ...invoice,
        ...calculateInvoiceTotals(invoice, entries, invoice.ownerId),
        state: getInvoiceState(invoice, today),
        showName: show ? getShowName(show) : 'Deleted show',
        isShowCancelled: show?.status === 'cancelled',
      };
    })
    .sort(compareSummaries);
}

export function searchInvoices(
  summaries: readonly InvoiceSummary[],
  query: string,
): InvoiceSummary[] {
  const matchesQuery = createTextMatcher(query);
  return summaries.filter(({ number, billToName, showName }) =>
    matchesQuery(`#${number ?? ''} ${billToName} ${showName}`),
  );
}

export function sumBalances(
  summaries: readonly InvoiceSummary[],
  states: readonly InvoiceState[],
): number {
  return summaries
    .filter(({ state }) => states.includes(state))
    .reduce((totalCents, { balanceCents }) => totalCents + balanceCents, 0);
}
