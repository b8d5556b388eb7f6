import { resolveTravelType } from '../mileage/travelType';
import type { Category, MoneyEntryFields } from '../money/moneyEntry';

export const SCHEDULE_C_LINES = [
  '1',
  '6',
  '9',
  '10',
  '11',
  '13',
  '22',
  '24a',
  '24b',
  'Part V',
] as const;
export type ScheduleCLine = (typeof SCHEDULE_C_LINES)[number];

/** The de minimis safe harbor: an item that costs more is depreciated, not expensed. */
const MAX_EXPENSED_GEAR_CENTS = 2_500_00;

const LINES_BY_CATEGORY: Record<Category, ScheduleCLine> = {
  show: '1',
  tips: '1',
  merch: '1',
  lessons: '1',
  session: '1',
  other_income: '6',
  travel: '9',
  fees: '10',
  band_pay: '11',
  supplies: '22',
  food: '24b',
  gear: 'Part V',
  other_expense: 'Part V',
};

export function getScheduleCLine(entry: MoneyEntryFields): ScheduleCLine {
  if (
    entry.category === 'gear' &&
    entry.amountCents > MAX_EXPENSED_GEAR_CENTS
  ) {
    return '13';
  }
  return resolveTravelType(entry) === 'trip'
    ? '24a'
    : LINES_BY_CATEGORY[entry.category];
}
