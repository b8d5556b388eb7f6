import type { BandRoster } from '../../model/bands/bandRoster';
import { buildBandRecords } from '../../model/bands/buildBandRecords';
import { isDeepEqual } from '../../model/common/comparison';
import type { UserSyncRecord } from '../../model/sync/buildShowRecords';
import type { RecordTransaction } from '../sync/RecordTransaction';

/** A band before and after one write. Undefined means that it is absent or deleted. */
interface BandChange {
  before: BandRoster | undefined;
  after: BandRoster | undefined;
}

function getViewKey({ userId, type, id }: UserSyncRecord): string {
  return `${userId}/${type}/${id}`;
}

/** Sends each member the difference in their view. Every write to a band or to a member ends here. */
export function publishBand(
  transaction: RecordTransaction,
  { before, after }: BandChange,
): void {
  const previousViews = before ? buildBandRecords(before) : [];
  const staleViews = new Map(
    previousViews.map(view => [getViewKey(view), view]),
  );
  for (const view of after ? buildBandRecords(after) : []) {
    const key = getViewKey(view);
    if (!isDeepEqual(staleViews.get(key)?.data, view.data)) {
      transaction.publishRecord(view);
    }
    staleViews.delete(key);
  }
  for (const view of staleViews.values()) {
    transaction.publishRecord({ ...view, data: null });
  }
}
