import type { ReactElement } from 'react';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { formatMediumDate } from '../../formatters/dates';
import { formatCents, formatCentsCompact } from '../../formatters/money';
import type { IsoDate } from '../../model/common/isoDate';
import {
  findNextPayment,
  type TaxYearSummary,
} from '../../model/tax/summarizeTaxYear';

const ORDINALS = ['first', 'second', 'third', 'fourth'];

interface Props {
  summary: TaxYearSummary;
  today: IsoDate;
}

/** What to pay next for the year, and by when. */
export function NextPaymentMessage({ summary, today }: Props): ReactElement {
  const { year, entries, remainingCents, overpaidCents } = summary;
  const nextPayment = findNextPayment(summary, today);

  if (entries.length === 0) {
    return (
      <StatusMessage
        tone="info"
        title={`No money recorded in ${year}`}
        detail="Add income and expenses in Money, and your estimate appears here."
      />
    );
  }
  if (nextPayment) {
    const { period, overdueCents } = nextPayment;
    const overdueNote =
      overdueCents > 0
        ? ` It includes ${formatCentsCompact(overdueCents)} that was due earlier.`
        : '';
    return (
      <StatusMessage
        tone={overdueCents > 0 ? 'warning' : 'info'}
        title={`${formatCentsCompact(period.balanceCents)} due ${formatMediumDate(period.dueDate)}`}
        detail={`Your ${ORDINALS[period.number - 1]} payment for ${year}.${overdueNote}`}
      />
    );
  }
  if (remainingCents > 0) {
    return (
      <StatusMessage
        tone="warning"
        title={`${formatCentsCompact(remainingCents)} left for ${year}`}
        detail="The last due date has passed. If you already paid, record it below."
      />
    );
  }
  return (
    <StatusMessage
      tone="success"
      title={`Nothing to pay for ${year}`}
      detail={
        overpaidCents > 0
          ? `You’ve paid ${formatCents(overpaidCents)} more than the estimate.`
          : undefined
      }
    />
  );
}
