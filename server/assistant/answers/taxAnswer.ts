import { formatMediumDate } from '../../../formatters/dates';
import { formatCents } from '../../../formatters/money';
import {
  formatQuarter,
  listTaxNotices,
  TAX_DISCLAIMER,
} from '../../../formatters/tax';
import type {
  Answer,
  ScreenLink,
} from '../../../model/assistant/assistantReply';
import { findTaxPeriod } from '../../../model/assistant/periods/findTaxPeriod';
import {
  findNextPayment,
  summarizeTaxYear,
  type PeriodSummary,
} from '../../../model/tax/summarizeTaxYear';
import { selectTaxRecords } from '../../../model/tax/taxRecords';
import { getDefaultTaxYear } from '../../../model/tax/taxYears';
import type { AnswerInput } from './AnswerInput';

function buildPeriodLink(period: PeriodSummary, year: number): ScreenLink {
  return {
    type: 'screen',
    id: period.startDate,
    title: formatQuarter(period),
    subtitle: `Due ${formatMediumDate(period.dueDate)}`,
    amountCents: period.estimateCents,
    target: { screen: 'Tax', year },
  };
}

export function answerTaxEstimate({
  question,
  tables,
  userId,
  today,
}: AnswerInput): Answer {
  const records = selectTaxRecords(tables, userId);
  const taxPeriod = findTaxPeriod(question, today);
  const year = taxPeriod?.year ?? getDefaultTaxYear(records, today);
  const summary = summarizeTaxYear(year, records);
  const notices = [...listTaxNotices(summary), TAX_DISCLAIMER];

  if (taxPeriod?.quarterNumber) {
    const period = summary.periods[taxPeriod.quarterNumber - 1];
    const calendarQuarter =
      summary.calendarQuarters[taxPeriod.quarterNumber - 1];
    const comparison = `That’s for the IRS payment period. The calendar quarter on its own gives ${formatCents(calendarQuarter.totalCents)}.`;
    return {
      title: `Tax estimate for ${formatQuarter(period)} ${year}`,
      figure: formatCents(period.estimateCents),
      notes:
        calendarQuarter.totalCents === period.estimateCents
          ? notices
          : [comparison, ...notices],
      links: [buildPeriodLink(period, year)],
    };
  }
  const nextPeriod = findNextPayment(summary, today)?.period;
  const balance = nextPeriod
    ? `${formatCents(nextPeriod.balanceCents)} is due ${formatMediumDate(nextPeriod.dueDate)}`
    : `${formatCents(summary.remainingCents)} is left`;
  return {
    title: `Tax estimate for ${year}`,
    figure: formatCents(summary.estimate.totalCents),
    notes: [
      `${formatCents(summary.estimate.selfEmploymentTaxCents)} of self-employment tax plus ${formatCents(summary.estimate.incomeTaxCents)} of income tax.`,
      `You’ve paid ${formatCents(summary.paidCents)}, and ${balance}.`,
      ...notices,
    ],
    links: summary.periods.map(period => buildPeriodLink(period, year)),
  };
}
