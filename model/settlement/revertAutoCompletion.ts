import type { Show } from '../shows/show';
import type { RecordSet } from '../sync/RecordSet';
import { isEntryOverridden } from './generatedEntries';
import { getFeeEntryId } from './generatedIds';

const COMPLETION_INPUTS = [
  'status',
  'feeCents',
  'date',
  'setStart',
  'setEnd',
  'timeZone',
] as const;

/** Returns whether the completion at `autoCompletedAt` booked the fee, and the user left its entry alone. */
function isFeeOnlyAssumed(
  records: RecordSet,
  { id, feeInstallments }: Show,
  autoCompletedAt: number,
): boolean {
  const [installment] = feeInstallments;
  if (feeInstallments.length !== 1 || installment.createdAt < autoCompletedAt) {
    return false;
  }
  // A fee that deposits cover in full has no entry.
  const entry = records.getRecord('moneyEntry', getFeeEntryId(id));
  return (
    !isEntryOverridden(entry, installment.bookedCents) &&
    !entry?.isAwaitingPayment
  );
}

/**
 * Handles a show edit that was made at `changedAt`, before the show completed automatically,
 * but reached the server after it. Completion assumed the old fee, date and status, so it is
 * reverted, and runs again on the edited show. Returns the show to store.
 */
export function revertAutoCompletion(
  records: RecordSet,
  previous: Show,
  next: Show,
  changedAt: number,
): Show {
  const { autoCompletedAt } = previous;
  const isLateEdit =
    autoCompletedAt !== null &&
    changedAt < autoCompletedAt &&
    COMPLETION_INPUTS.some(field => next[field] !== previous[field]);
  if (!isLateEdit) {
    return next;
  }

  const isStatusSetByUser = next.autoCompletedAt === null;
  const reverted: Show = {
    ...next,
    status: isStatusSetByUser ? next.status : 'booked',
    autoCompletedAt: null,
  };
  if (!isFeeOnlyAssumed(records, next, autoCompletedAt)) {
    return reverted;
  }
  records.removeRecord('moneyEntry', getFeeEntryId(next.id));
  return { ...reverted, feeInstallments: [] };
}
