import type { Category } from '../model/money/moneyEntry';
import type { Mutation } from '../model/sync/protocol';
import { CATEGORY_LABELS } from './categories';
import { formatClockTime, formatFullDate } from './dates';
import { formatCents } from './money';
import { capitalizeFirstLetter } from './text';

const INTERNAL_FIELD_PATTERN =
  /(Id|At|Lat|Lng)$|^(autoCategorized|currency|order|lat|lng|timeZone)$/;
const ENUM_FIELDS = new Set([
  'kind',
  'status',
  'state',
  'method',
  'paymentRole',
  'travelType',
]);

/** Converts `agreedPayCents` to `Agreed pay`, and `parking_tolls` to `Parking tolls`. */
function convertToWords(identifier: string): string {
  const words = identifier.replace(/Cents$/, '').replace(/_|(?=[A-Z])/g, ' ');
  return capitalizeFirstLetter(words.toLowerCase());
}

function formatTextValue(name: string, value: string): string {
  if (name === 'category') {
    return CATEGORY_LABELS[value as Category];
  }
  if (/^date$|Date$/.test(name)) {
    return formatFullDate(value);
  }
  if (['setStart', 'setEnd', 'time'].includes(name)) {
    return formatClockTime(value);
  }
  return ENUM_FIELDS.has(name) ? convertToWords(value) : value;
}

function formatValue(name: string, value: unknown): string {
  switch (typeof value) {
    case 'string':
      return formatTextValue(name, value);
    case 'number':
      return name.endsWith('Cents') ? formatCents(value) : String(value);
    case 'boolean':
      return value ? 'Yes' : '';
    default:
      return Object.entries(value ?? {})
        .map(([key, item]) => formatValue(key, item))
        .join(', ');
  }
}

/** Describes a mutation in the user's words, with every value that they entered. */
export function describeMutation({ type, operation, fields }: Mutation): {
  title: string;
  lines: string[];
} {
  const recordName = convertToWords(type);
  return {
    title:
      operation === 'delete'
        ? `Delete ${recordName.toLowerCase()}`
        : recordName,
    lines: Object.entries(fields)
      .filter(
        ([name, value]) =>
          !INTERNAL_FIELD_PATTERN.test(name) && formatValue(name, value) !== '',
      )
      .map(
        ([name, value]) =>
          `${convertToWords(name)}: ${formatValue(name, value)}`,
      ),
  };
}
