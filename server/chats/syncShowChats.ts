// SKELETON
import type { RecordTransaction, ShowChange } from '../sync/RecordTransaction';

export async function syncShowChats(
  _transaction: RecordTransaction,
  _changes: ShowChange[],
): Promise<void> {}
