import type { IsoDate } from '../../common/isoDate';
import type { Question } from '../assistantQuery';
import { findTaxPeriod } from '../periods/findTaxPeriod';

/** Returns whether the records hold what it takes to apply all filters of `question` together. */
export function isAnswerable(question: Question, today: IsoDate): boolean {
  const {
    metric,
    category,
    from,
    to,
    musicianName,
    musicianRole,
    isAfterExpenses,
  } = question;
  const hasCounterparty =
    musicianName !== null && musicianRole === 'counterparty';
  if (metric === 'taxEstimate') {
    return (
      (from === null && to === null) ||
      findTaxPeriod(question, today) !== undefined
    );
  }
  if (isAfterExpenses || metric === 'mileage') {
    return category === null && !hasCounterparty;
  }
  // Only show pay and band pay record who paid or was paid.
  return (
    !hasCounterparty ||
    category === null ||
    category === 'show' ||
    category === 'band_pay'
  );
}
