// SKELETON
import type { RecordTransaction, ShowChange } from '../sync/RecordTransaction';

export async function syncFillRequests(
  _transaction: RecordTransaction,
  _changes: ShowChange[],
): Promise<void> {}
