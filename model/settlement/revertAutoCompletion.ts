import type { Show } from '../shows/show';
import type { RecordSet } from '../sync/RecordSet';
import { getFeeEntryId } from './generatedIds';

const COMPLETION_INPUTS = [
  'status',
  'feeCents',
  'date',
  'setStart',
  'setEnd',
  'timeZone',
] as const;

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
  const isStatusChanged = next.status !== previous.status;
  const isLateEdit =
    previous.autoCompletedAt !== null &&
    changedAt < previous.autoCompletedAt &&
    COMPLETION_INPUTS.some(field => next[field] !== previous[field]);
  if (!isLateEdit) {
    return isStatusChanged ? { ...next, autoCompletedAt: null } : next;
  }

  const reverted: Show = {
    ...next,
    status: isStatusChanged ? next.status : 'booked',
    autoCompletedAt: null,
  };
  const feeEntry = records.getRecord('moneyEntry', getFeeEntryId(next.id));
  const isFeeOnlyAssumed =
    next.feeInstallments.length === 1 &&
    feeEntry?.isGenerated &&
    !feeEntry.isAwaitingPayment;
  if (!isFeeOnlyAssumed) {
    return reverted;
  }
  records.removeRecord('moneyEntry', feeEntry.id);
  return { ...reverted, feeInstallments: [] };
}
