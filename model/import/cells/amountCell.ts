import { parseAmountCents } from '../../money/amounts';

export type DecimalMark = '.' | ',';

const MAX_AMOUNT_LENGTH = 40;
const DOLLAR_PATTERN = /us\$|usd|\$|dollars?/gi;
const DASH_PATTERN = /[−‐‑‒–—]/g;
const SIGNED_NUMBER_PATTERN = /^([-+(]?)\s*([\d.,][\d.,\s]*?)\s*([-)]?)$/;
const SIGNS: Record<string, number> = { '': 1, '+': 1, '-': -1, '()': -1 };
const DECIMAL_COMMA_PATTERN = /,\d{1,2}\D*$/;
const DECIMAL_POINT_PATTERN = /\.\d{1,2}\D*$/;

/** Returns the mark before the cents in `text`, or null if `text` alone does not decide it: `1,234`. */
function findDecimalMark(text: string): DecimalMark | null {
  if (DECIMAL_POINT_PATTERN.test(text)) {
    return '.';
  }
  return DECIMAL_COMMA_PATTERN.test(text) ? ',' : null;
}

/** Returns a comma if some of `texts` have a decimal comma and none has a decimal point. */
export function detectDecimalMark(texts: readonly string[]): DecimalMark {
  return !texts.some(text => DECIMAL_POINT_PATTERN.test(text)) &&
    texts.some(text => DECIMAL_COMMA_PATTERN.test(text))
    ? ','
    : '.';
}

function swapCommasAndPoints(text: string): string {
  return text.replace(/[.,]/g, mark => (mark === '.' ? ',' : '.'));
}

/**
 * Parses dollars such as `($18.00)`, `−18.00`, `-45.5 $` or `1.200,50` to signed cents.
 * Returns 0 for a blank or a lone dash, and NaN for text that is not dollars in whole cents.
 */
export function parseSignedCents(
  text: string,
  defaultDecimalMark: DecimalMark = '.',
): number {
  if (text.length > MAX_AMOUNT_LENGTH) {
    return NaN;
  }
  const bareText = text
    .replace(DOLLAR_PATTERN, '')
    .replace(DASH_PATTERN, '-')
    .trim();
  if (bareText === '' || bareText === '-') {
    return 0;
  }
  const match = SIGNED_NUMBER_PATTERN.exec(bareText);
  if (!match) {
    return NaN;
  }
  const [, prefix, digits, suffix] = match;
  const decimalMark = findDecimalMark(digits) ?? defaultDecimalMark;
  const pointDigits =
    decimalMark === ',' ? swapCommasAndPoints(digits) : digits;
  // `12.5000` loses its padding. `12.500` keeps it and fails, because it may mean 12,500.
  const cents = parseAmountCents(pointDigits.replace(/(\.\d\d)00+$/, '$1'));
  return (SIGNS[prefix + suffix] ?? NaN) * (cents ?? NaN);
}

export function isAmountText(text: string): boolean {
  return /\d/.test(text) && !Number.isNaN(parseSignedCents(text));
}
