import { compareStrings } from '../common/comparison';
import type { IsoDate } from '../common/isoDate';
import { resolveTravelType } from '../mileage/travelType';
import { sumAmounts } from '../money/amounts';
import type { MoneyEntry } from '../money/moneyEntry';
import {
  estimateCalendarQuarters,
  estimatePaymentPeriods,
  estimateTax,
  type CalendarQuarterEstimate,
  type PeriodEstimate,
  type TaxEstimate,
} from './estimates';
import type { TaxPayment } from './taxPayment';
import type { TaxRecords } from './taxRecords';
import type { TaxSettingsFields } from './taxSettings';

export interface PeriodSummary extends PeriodEstimate {
  /** What is unpaid of this and the earlier estimates. It never exceeds the year's `remainingCents`. */
  balanceCents: number;
}

export interface TaxYearSummary {
  year: number;
  settings: TaxSettingsFields;
  /** The entries that count in the year, each travel entry with its `travelType` resolved. */
  entries: MoneyEntry[];
  /** Income dated in the year that is not in `entries`, because it has not been received. */
  awaitingPaymentCents: number;
  estimate: TaxEstimate;
  periods: PeriodSummary[];
  calendarQuarters: CalendarQuarterEstimate[];
  /** Oldest first. */
  payments: TaxPayment[];
  paidCents: number;
  remainingCents: number;
  overpaidCents: number;
}

/** Guessing from a note is the costly step, so it runs once for each entry. */
function fillTravelType(entry: MoneyEntry): MoneyEntry {
  const travelType = resolveTravelType(entry);
  return travelType === entry.travelType ? entry : { ...entry, travelType };
}

/** The one source of a year's tax figures, wherever they are displayed. */
export function summarizeTaxYear(
  year: number,
  records: TaxRecords,
): TaxYearSummary {
  const { settings } = records;
  const datePrefix = `${year}-`;
  const datedEntries = records.entries.filter(({ date }) =>
    date.startsWith(datePrefix),
  );
  const entries = datedEntries
    .filter(entry => !entry.isAwaitingPayment)
    .map(fillTravelType);
  const payments = records.payments
    .filter(payment => payment.taxYear === year)
    .sort((left, right) => compareStrings(left.date, right.date));

  const estimate = estimateTax(year, entries, settings);
  const paidCents = sumAmounts(payments);
  const remainingCents = Math.max(0, estimate.totalCents - paidCents);
  const periods = estimatePaymentPeriods(year, entries, settings).map(
    period => {
      const unpaidCents =
        period.earlierEstimatesCents + period.estimateCents - paidCents;
      return {
        ...period,
        balanceCents: Math.min(Math.max(0, unpaidCents), remainingCents),
      };
    },
  );

  return {
    year,
    settings,
    entries,
    awaitingPaymentCents: sumAmounts(
      datedEntries.filter(entry => entry.isAwaitingPayment),
    ),
    estimate,
    periods,
    calendarQuarters: estimateCalendarQuarters(year, entries, settings),
    payments,
    paidCents,
    remainingCents,
    overpaidCents: Math.max(0, paidCents - estimate.totalCents),
  };
}

interface NextPayment {
  period: PeriodSummary;
  /** The part of the period's `balanceCents` whose due date has passed. */
  overdueCents: number;
}

/** Returns the first payment that has a balance and is due on or after `today`, or null. */
export function findNextPayment(
  { periods }: TaxYearSummary,
  today: IsoDate,
): NextPayment | null {
  const period = periods.find(
    ({ dueDate, balanceCents }) => dueDate >= today && balanceCents > 0,
  );
  const lastPastPeriod = periods.filter(({ dueDate }) => dueDate < today).pop();
  return period
    ? { period, overdueCents: lastPastPeriod?.balanceCents ?? 0 }
    : null;
}
