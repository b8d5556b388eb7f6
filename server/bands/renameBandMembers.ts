// SKELETON
import type { RecordTransaction } from '../sync/RecordTransaction';

/** Updates the name of the user or contact `person` in every band. */
export async function renameBandMembers(
  _transaction: RecordTransaction,
  _person: { id: string; name: string },
): Promise<void> {}
