// SKELETON
import type { RecordTransaction } from '../sync/RecordTransaction';

/** Runs before the account `userId` is deleted: removes its content, and republishes what others see. */
export async function removeUserFromGearBoard(
  _transaction: RecordTransaction,
  _userId: string,
): Promise<void> {}
