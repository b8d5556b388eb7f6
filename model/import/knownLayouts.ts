import { parseSignedCents } from './cells/amountCell';
import type { DateOrder } from './cells/dateCell';
import { normalizeLabel } from './cells/labelCell';
import type { ColumnRole } from './columnRoles';

/** Returns a row's cell under a normalized heading, or an empty string. */
export type CellGetter = (heading: string) => string;

/** A file written by a known program. Its amounts are signed. */
export interface KnownLayout {
  name: string;
  /** Normalized headings that, together, identify the layout. */
  signature: string[];
  roleHeadings: Partial<Record<ColumnRole, string>>;
  /** Unset if the program writes ISO dates: any other spelling then came from a spreadsheet, in any order. */
  dateOrder?: DateOrder;
  /** Matches the transaction types that are neither income nor an expense. */
  ignoredTypePattern?: RegExp;
  /** Replaces an empty note. */
  getDefaultNote?(getCell: CellGetter): string;
  /** Returns the other party, where no single column holds it. */
  getName?(getCell: CellGetter): string;
  /** Returns a fee, negative when charged, that the amount column does not include. */
  getFee?(getCell: CellGetter): string;
}

export const GIGTILL_LAYOUT: KnownLayout = {
  name: 'Gigtill',
  signature: ['date', 'type', 'category', 'amount', 'schedule c line'],
  roleHeadings: {
    date: 'date',
    kind: 'type',
    category: 'category',
    amount: 'amount',
    note: 'note',
    venue: 'venue',
    name: 'paid to',
    travelType: 'travel type',
    miles: 'miles',
  },
};

const KNOWN_LAYOUTS: KnownLayout[] = [
  GIGTILL_LAYOUT,
  {
    name: 'PayPal',
    dateOrder: 'monthFirst',
    signature: ['date', 'name', 'currency', 'gross', 'fee', 'net'],
    roleHeadings: { date: 'date', amount: 'gross', note: 'note', name: 'name' },
    ignoredTypePattern:
      /withdrawal|deposit|transfer|\bhold\b|release|authorization|conversion|invoice|request|cart item/i,
    getDefaultNote: getCell => getCell('item title') || getCell('subject'),
    getFee: getCell => getCell('fee'),
  },
  {
    name: 'Cash App',
    signature: ['date', 'transaction type', 'amount', 'fee', 'net amount'],
    roleHeadings: {
      date: 'date',
      amount: 'amount',
      note: 'notes',
      name: 'name of sender receiver',
    },
    ignoredTypePattern:
      /cash (in|out)|add cash|^deposit|withdrawal|transfer|savings|bitcoin|stock|borrow/i,
    getFee: getCell => getCell('fee'),
  },
  {
    name: 'Venmo',
    signature: ['datetime', 'type', 'from', 'to', 'amount total'],
    roleHeadings: { date: 'datetime', amount: 'amount total', note: 'note' },
    ignoredTypePattern: /transfer|add funds|credit card payment/i,
    getName(getCell) {
      // A charge is "from" the person who asked for the money.
      const isCharge = /charge/i.test(getCell('type'));
      const isIncome = parseSignedCents(getCell('amount total')) > 0;
      return getCell(isIncome === isCharge ? 'to' : 'from');
    },
    getFee: getCell =>
      /transfer/i.test(getCell('type')) ? getCell('amount fee') : '',
  },
  {
    name: 'Chase',
    dateOrder: 'monthFirst',
    signature: ['details', 'posting date', 'description', 'amount', 'type'],
    roleHeadings: {
      date: 'posting date',
      amount: 'amount',
      note: 'description',
    },
    ignoredTypePattern: /^(acct_xfer|loan_pmt)$/i,
  },
  {
    name: 'Bank of America',
    dateOrder: 'monthFirst',
    signature: ['date', 'description', 'amount', 'running bal'],
    roleHeadings: { date: 'date', amount: 'amount', note: 'description' },
  },
];

export function findKnownLayout(
  headings: readonly string[],
): KnownLayout | undefined {
  const labels = new Set(headings.map(normalizeLabel));
  return KNOWN_LAYOUTS.find(layout =>
    layout.signature.every(heading => labels.has(heading)),
  );
}
