import {
  getLineupMemberId,
  LINEUP_MEMBER_COMPUTED_DEFAULTS,
  type LineupMember,
} from '../../model/lineup/lineupMember';
import { pickTerms, type Terms } from '../../model/lineup/terms';
import { writeRecord } from '../../model/sync/recordWrites';
import type { RecordTransaction } from '../sync/RecordTransaction';

interface Confirmation extends Terms {
  showId: string;
  /** The show's owner. */
  ownerId: string;
  userId: string;
  name: string;
  updatedAt: number;
}

/** Confirms a user in a locked show, on terms that both sides agreed. It reuses their earlier slot. */
export async function writeConfirmedSlot(
  transaction: RecordTransaction,
  confirmation: Confirmation,
): Promise<void> {
  const { showId, ownerId, userId, name, updatedAt } = confirmation;
  const existingSlot = transaction.records
    .listByShow('lineupMember', showId)
    .find(member => member.userId === userId);
  const fields = { ...pickTerms(confirmation), status: 'confirmed' as const };
  const slot: LineupMember = {
    ...LINEUP_MEMBER_COMPUTED_DEFAULTS,
    id: getLineupMemberId(showId, userId),
    ownerId,
    showId,
    userId,
    contactId: null,
    name,
    ...existingSlot,
    ...fields,
    updatedAt: Math.max(updatedAt, existingSlot?.updatedAt ?? 0),
  };
  // An earlier edit of the slot from an offline device must lose to the confirmation.
  const { fieldUpdatedAt } = transaction.getRowMetadata(
    'lineupMember',
    slot.id,
  );
  for (const fieldName of Object.keys(fields)) {
    fieldUpdatedAt[fieldName] = slot.updatedAt;
  }
  await transaction.loadRecords('user', [userId]);
  writeRecord(transaction.records, 'lineupMember', slot, updatedAt);
}
