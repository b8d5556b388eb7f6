/** The headings of each column role, normalized, the most specific first. */
export const ROLE_HEADINGS = {
  date: ['date', 'transaction date', 'date paid', 'datetime', 'when', 'day'],
  amount: [
    'amount',
    'amt',
    'gross',
    'pay',
    'fee',
    'paid',
    'payment',
    'cost',
    'total',
    'price',
    'net',
    'sum',
    'value',
    'usd',
  ],
  income: [
    'income',
    'credit',
    'credits',
    'money in',
    'in',
    'paid in',
    'deposit',
    'deposits',
    'received',
    'earned',
    'earnings',
    'revenue',
    'inflow',
  ],
  expense: [
    'expense',
    'expenses',
    'debit',
    'debits',
    'money out',
    'out',
    'paid out',
    'withdrawal',
    'withdrawals',
    'spent',
    'costs',
    'outflow',
  ],
  tips: ['tips', 'tip'],
  merch: ['merch', 'merch sales'],
  kind: [
    'type',
    'kind',
    'income expense',
    'income or expense',
    'in out',
    'debit credit',
    'credit debit',
    'transaction type',
  ],
  note: [
    'note',
    'description',
    'notes',
    'memo',
    'item',
    'what',
    'details',
    'for',
    'gig',
    'event',
    'comment',
    'comments',
  ],
  category: ['category', 'type', 'kind'],
  name: [
    'paid to',
    'payee',
    'name',
    'client',
    'student',
    'payer',
    'merchant',
    'vendor',
    'who',
  ],
  venue: ['venue', 'venue name', 'where', 'location', 'place'],
  travelType: ['travel type'],
  miles: ['miles'],
};

export type ColumnRole = keyof typeof ROLE_HEADINGS;

/** The column index of each role that the file has. */
export type ColumnIndexes = Partial<Record<ColumnRole, number>>;

export const COLUMN_ROLES = Object.keys(ROLE_HEADINGS) as ColumnRole[];

/** A row becomes one entry for each of these columns in which it has an amount. */
export const AMOUNT_ROLES = [
  'amount',
  'income',
  'expense',
  'tips',
  'merch',
] as const;
export type AmountRole = (typeof AMOUNT_ROLES)[number];

export function includesPhrase(heading: string, phrase: string): boolean {
  return ` ${heading} `.includes(` ${phrase} `);
}

/** Returns whether the normalized `headings` name a date column and another column with amounts. */
export function hasRequiredHeadings(headings: readonly string[]): boolean {
  const matchesRole = (heading: string, role: ColumnRole): boolean =>
    ROLE_HEADINGS[role].some(phrase => includesPhrase(heading, phrase));
  const dateIndex = headings.findIndex(heading => matchesRole(heading, 'date'));
  return (
    dateIndex >= 0 &&
    headings.some(
      (heading, index) =>
        index !== dateIndex &&
        AMOUNT_ROLES.some(role => matchesRole(heading, role)),
    )
  );
}
