import { groupItems } from '../common/collections';
import { normalizeText } from '../common/textSearch';
import { sumAmounts } from '../money/amounts';
import type { EntryKind } from '../money/moneyEntry';
import { getForm1099Threshold } from './annualLimits';
import {
  getScheduleCLine,
  SCHEDULE_C_LINES,
  type ScheduleCLine,
} from './scheduleC';
import type { TaxYearSummary } from './summarizeTaxYear';

interface ScheduleCTotal {
  line: ScheduleCLine;
  kind: EntryKind;
  recordedCents: number;
  /** The amount for the form: `recordedCents` less what is not deductible. */
  reportedCents: number;
}

interface PayeeTotal {
  /** Empty for the entries that name nobody. */
  name: string;
  paymentCount: number;
  amountCents: number;
  reachesForm1099Threshold: boolean;
}

/** Returns the lines that have entries, in the form's order. */
export function calculateScheduleCTotals({
  entries,
  estimate,
}: TaxYearSummary): ScheduleCTotal[] {
  const nondeductibleCentsByLine: Partial<Record<ScheduleCLine, number>> = {
    '9': estimate.profit.nondeductibleCarCents,
    '24b': estimate.profit.nondeductibleFoodCents,
  };
  return [...groupItems(entries, getScheduleCLine)]
    .map(([line, lineEntries]) => {
      const recordedCents = sumAmounts(lineEntries);
      return {
        line,
        kind: lineEntries[0].kind,
        recordedCents,
        reportedCents: recordedCents - (nondeductibleCentsByLine[line] ?? 0),
      };
    })
    .sort(
      (left, right) =>
        SCHEDULE_C_LINES.indexOf(left.line) -
        SCHEDULE_C_LINES.indexOf(right.line),
    );
}

/** Returns band pay per person, largest first. Names that differ in case, accents or spacing are one person. */
export function calculatePayeeTotals({
  year,
  entries,
}: TaxYearSummary): PayeeTotal[] {
  const thresholdCents = getForm1099Threshold(year).value;
  const entriesByPayee = groupItems(
    entries.filter(entry => entry.category === 'band_pay'),
    entry => normalizeText(entry.payeeName ?? '').replace(/\s+/g, ' '),
  );
  return [...entriesByPayee.values()]
    .map(payeeEntries => {
      const name = payeeEntries[0].payeeName ?? '';
      const amountCents = sumAmounts(payeeEntries);
      return {
        name,
        paymentCount: payeeEntries.length,
        amountCents,
        reachesForm1099Threshold: name !== '' && amountCents >= thresholdCents,
      };
    })
    .sort((left, right) => right.amountCents - left.amountCents);
}
