const AMOUNT_PATTERN = /^(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

export function sumAmounts(items: readonly { amountCents: number }[]): number {
  return items.reduce((totalCents, item) => totalCents + item.amountCents, 0);
}

/**
 * Parses typed dollars such as `150`, `150.5` or ` $1,200.00 ` to cents, with integer arithmetic only.
 * Returns null for blank `text`, and NaN for text that is not an unsigned amount in whole cents.
 */
export function parseAmountCents(text: string): number | null {
  const compactText = text.replace(/\s/g, '');
  if (compactText === '') {
    return null;
  }
  // "150 50" may mean $150.50 or $15,050. Only a space before three digits separates thousands.
  const hasAmbiguousSpace = /\d\s+(?!\d{3}(?!\d))\d/.test(text);
  const match = AMOUNT_PATTERN.exec(compactText.replace(/^\$|\$$/, ''));
  if (!match || hasAmbiguousSpace || !/\d/.test(compactText)) {
    return NaN;
  }
  const [, dollars, cents = ''] = match;
  return Number(dollars.replace(/,/g, '') + cents.padEnd(2, '0'));
}
