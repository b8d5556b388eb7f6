import Papa from 'papaparse';
import { CATEGORY_LABELS, KIND_LABELS } from '../formatters/categories';
import { TRAVEL_TYPE_LABELS } from '../formatters/mileage';
import { formatDecimalDollars } from '../formatters/money';
import { compareStrings } from '../model/common/comparison';
import { resolveTravelType } from '../model/mileage/travelType';
import type { MoneyEntryFields } from '../model/money/moneyEntry';
import { getScheduleCLine } from '../model/tax/scheduleC';

const COLUMN_NAMES = [
  'Date',
  'Type',
  'Category',
  'Amount',
  'Note',
  'Venue',
  'Paid to',
  'Travel type',
  'Miles',
  'Schedule C line',
];

/**
 * Prefixes an apostrophe to `text` that a spreadsheet would evaluate as a formula (OWASP CSV injection).
 * Text that starts with an apostrophe gets one too, so that an import can always strip exactly one.
 */
function neutralizeFormula(text: string): string {
  return /^[=+\-@\t\r\n']/.test(text) ? `'${text}` : text;
}

function buildRow(entry: MoneyEntryFields): string[] {
  const travelType = resolveTravelType(entry);
  const sign = entry.kind === 'expense' ? '-' : '';
  return [
    entry.date,
    KIND_LABELS[entry.kind],
    CATEGORY_LABELS[entry.category],
    sign + formatDecimalDollars(entry.amountCents),
    neutralizeFormula(entry.note),
    neutralizeFormula(entry.venueName ?? ''),
    neutralizeFormula(entry.payeeName ?? ''),
    travelType === null ? '' : TRAVEL_TYPE_LABELS[travelType],
    String(entry.miles ?? ''),
    getScheduleCLine(entry),
  ];
}

/** Returns `entries` as CSV text, oldest first. Income that is awaiting payment is excluded. */
export function buildEntriesCsv(entries: readonly MoneyEntryFields[]): string {
  const rows = entries
    .filter(entry => !entry.isAwaitingPayment)
    .sort((left, right) => compareStrings(left.date, right.date))
    .map(buildRow);
  return Papa.BYTE_ORDER_MARK + Papa.unparse([COLUMN_NAMES, ...rows]);
}
