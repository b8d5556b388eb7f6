import { MONTH } from '../../language/dateWords';
import { regex } from '../../language/patterns';
import type { CellGetter, KnownLayout } from '../knownLayouts';

const UNSETTLED_STATUS_PATTERN =
  /fail|denied|declined|revers|cancel|pending|expired|removed|unclaimed|void|unpaid|not paid|owed|waiting/i;
const DOLLAR_CURRENCY_PATTERN = /^(usd|us\$|\$|(us )?dollars?)?$/i;

const TOTAL_QUALIFIER = regex`
  for|grand|sub|running|net|income|expenses?|credits|debits|ytd|q[1-4]|\d{4}
  |(week|month|quarter|year)(ly)?|${MONTH}`;
/** Matches `subtotal`, `march total` and `total for q1:`. */
const TOTAL_PATTERN = regex`^(${TOTAL_QUALIFIER}[ -]?){0,3}(totals?|sum)( ${TOTAL_QUALIFIER}){0,3}:?$`;
const BALANCE_PATTERN =
  /^((beginning|opening|starting|ending|closing) balance|balance (brought |carried )?forward)/i;

const TRANSFER_PATTERNS = [
  /^((online|internal|standard|instant) )?transfer$/i,
  /\b(transfer|xfer) (to|from) (my )?(sav|savings|chk|checking|acct|account|bank|paypal|venmo|cash app)\b/i,
  /^(online banking transfer|keep the change)/i,
  /^(paypal|venmo|cash app)\W+(des:)?(transfer|cash ?out)\b/i,
  /\b(payment to (crd|\w+ card)|credit card payment|payment\W+thank you)\b/i,
];

/** Returns whether `text` labels a total or a balance: `March total`, but not `Total Wine`. */
export function isTotalLabel(text: string): boolean {
  return TOTAL_PATTERN.test(text.toLowerCase()) || BALANCE_PATTERN.test(text);
}

/** Returns whether `note` describes money moved between the user's own accounts. */
export function isTransferNote(note: string): boolean {
  return (
    TRANSFER_PATTERNS.some(pattern => pattern.test(note)) &&
    !/\bfee\b/i.test(note)
  );
}

/** Returns why no US dollars moved in a row, or null if they did. */
export function findUnsettledReason(getCell: CellGetter): string | null {
  const status = getCell('status');
  const currency = getCell('currency');
  if (UNSETTLED_STATUS_PATTERN.test(status)) {
    return `Its status is “${status}”.`;
  }
  return DOLLAR_CURRENCY_PATTERN.test(currency)
    ? null
    : `It’s in “${currency}”, not US dollars.`;
}

/** Returns why a row's transaction type is neither income nor an expense, or null. */
export function findIgnoredTypeReason(
  getCell: CellGetter,
  layout: KnownLayout | undefined,
): string | null {
  const type = getCell('transaction type') || getCell('type');
  // PayPal's monthly statement has the transaction type under "Description".
  const label =
    type || getCell(layout?.ignoredTypePattern ? 'description' : 'category');
  const pattern = layout?.ignoredTypePattern ?? /^transfers?$/i;
  return pattern.test(label) ? `“${label}” isn’t income or an expense.` : null;
}
