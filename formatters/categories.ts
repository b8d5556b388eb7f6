import type { Category, EntryKind } from '../model/money/moneyEntry';

export const KIND_LABELS: Record<EntryKind, string> = {
  income: 'Income',
  expense: 'Expense',
};

export const CATEGORY_LABELS: Record<Category, string> = {
  show: 'Show',
  tips: 'Tips',
  merch: 'Merch',
  lessons: 'Lessons',
  session: 'Session',
  other_income: 'Other income',
  gear: 'Gear',
  travel: 'Travel',
  supplies: 'Supplies',
  food: 'Food',
  fees: 'Fees',
  band_pay: 'Band pay',
  other_expense: 'Other expense',
};
