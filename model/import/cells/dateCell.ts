import { buildIsoDate, type IsoDate } from '../../common/isoDate';
import { parseMonth, WEEKDAY } from '../../language/dateWords';
import { regex } from '../../language/patterns';

export const DATE_ORDERS = ['monthFirst', 'dayFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MAX_DATE_LENGTH = 60;
const WEEKDAY_PATTERN = regex`^${WEEKDAY}[.,]*\s+`;
/** Matches `t01:39:54z`, ` 18:22:05 edt` and `, at 8:00 pm`. */
const TIME_PATTERN =
  /(t|,?\s+(at\s+)?)\d{1,2}:\d\d[\d:.]*\s*([ap]m)?\s*[a-z]{0,4}([+-][\d:]+)?$/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b/;
const COMPACT_DATE_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const DATE_PARTS_PATTERN =
  /^(\d+|[a-z]+)[-–/.,\s]+(\d+|[a-z]+)[-–/.,\s]+'?(\d+)\.?$/;

/** Returns the three parts of a date in their written order, without any weekday or time. */
function splitDateParts(text: string): string[] | undefined {
  if (text.length > MAX_DATE_LENGTH) {
    return undefined;
  }
  const dateText = text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3');
  return DATE_PARTS_PATTERN.exec(dateText)?.slice(1);
}

function joinDateParts(
  yearText: string,
  monthText: string,
  dayText: string,
): IsoDate | null {
  const century = yearText < '70' ? '20' : '19';
  const year = yearText.length === 2 ? century + yearText : yearText;
  const month = parseMonth(monthText) || Number(monthText);
  const hasDateShape =
    /^[1-9]\d{3}$/.test(year) &&
    month >= 1 &&
    month <= 12 &&
    dayText.length <= 2;
  return (
    (hasDateShape && buildIsoDate(Number(year), month, Number(dayText))) || null
  );
}

/**
 * Parses a date that has a year, or returns null. A time is ignored, so no time zone moves the date.
 * `order` applies only where neither a month's name nor a leading four-digit year decides.
 */
export function parseDateText(text: string, order: DateOrder): IsoDate | null {
  const parts = splitDateParts(text);
  if (!parts) {
    return null;
  }
  const [first, second, third] = parts;
  if (parseMonth(first)) {
    return joinDateParts(third, first, second);
  }
  if (first.length === 4) {
    return joinDateParts(first, second, third);
  }
  if (parseMonth(second) || order === 'dayFirst') {
    return joinDateParts(third, second, first);
  }
  return order === 'monthFirst'
    ? joinDateParts(third, first, second)
    : joinDateParts(first, second, third);
}

export function isDateText(text: string): boolean {
  return DATE_ORDERS.some(order => parseDateText(text, order) !== null);
}

/** Returns whether `text` is a date such as `1/2/26`, whose reading depends on the date order. */
export function requiresDateOrder(text: string): boolean {
  return (
    /^(\D+\s)?\d\d?[-–/.\s]+\d\d?[-–/.\s]+\d/.test(text) && isDateText(text)
  );
}

/** Returns the only order in which all of `texts` are real dates, or null if there is no such single order. */
export function detectDateOrder(texts: readonly string[]): DateOrder | null {
  const dateTexts = [...new Set(texts)].filter(requiresDateOrder);
  if (dateTexts.length === 0) {
    return 'monthFirst';
  }
  const validOrders = DATE_ORDERS.filter(order =>
    dateTexts.every(text => parseDateText(text, order) !== null),
  );
  return validOrders.length === 1 ? validOrders[0] : null;
}
