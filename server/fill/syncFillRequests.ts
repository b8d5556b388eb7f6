import { isDeepEqual } from '../../model/common/comparison';
import { buildFillShowDetails } from '../../model/fill/fillRequest';
import type { RecordTransaction, ShowChange } from '../sync/RecordTransaction';
import { updateOpenRequest } from './fillRequestWrites';

function affectsFillRequests({ before, after }: ShowChange): boolean {
  if (!before || before.show === after?.show) {
    return false;
  }
  return (
    !after ||
    after.show.status !== before.show.status ||
    !isDeepEqual(
      buildFillShowDetails(before.show),
      buildFillShowDetails(after.show),
    )
  );
}

/** Copies a show's changes to its open requests, and cancels them once it will not be played. */
export async function syncFillRequests(
  transaction: RecordTransaction,
  changes: ShowChange[],
): Promise<void> {
  const showIds = changes
    .filter(affectsFillRequests)
    .map(change => change.showId);
  if (showIds.length === 0) {
    return;
  }
  const requests = await transaction.database
    .selectFrom('fillRequests')
    .select(['id', 'showId'])
    .where('showId', 'in', showIds)
    .where('status', '=', 'open')
    .where('expiresAt', '>', new Date(transaction.now).toISOString())
    .execute();
  for (const { id, showId } of requests) {
    const show = transaction.records.getRecord('show', showId);
    const isScheduled = show?.status === 'booked' || show?.status === 'draft';
    await updateOpenRequest(
      transaction,
      id,
      isScheduled ? buildFillShowDetails(show) : { status: 'cancelled' },
    );
  }
}
