import type { LineupMember } from '../../lineup/lineupMember';
import type { Payout } from '../../lineup/payout';
import type { MoneyEntry } from '../../money/moneyEntry';
import { parseFeeEntryShowId } from '../../settlement/generatedIds';
import type { Mutation } from '../protocol';
import {
  EDITABLE_SCHEMAS,
  type EditableRecord,
  type EditableType,
} from '../recordTypes';

type Fields = Mutation['fields'];

export function pickEditableFields(
  type: EditableType,
  record: EditableRecord,
): Fields {
  const { shape } = EDITABLE_SCHEMAS[type];
  return Object.fromEntries(
    Object.entries(record).filter(([name]) => name in shape),
  );
}

/** A user's answer is theirs to resend. The owner can only invite them again. */
function pickSlotFields(
  slot: LineupMember,
  isOnServer: boolean,
  userId: string,
): Fields {
  if (slot.ownerId !== userId) {
    return isOnServer && slot.userId === userId ? { status: slot.status } : {};
  }
  const { status, ...terms } = pickEditableFields('lineupMember', slot);
  const isOtherUser = slot.userId !== null && slot.userId !== userId;
  if (
    !isOtherUser ||
    status === 'invited' ||
    (isOnServer && status === 'removed')
  ) {
    return { ...terms, status };
  }
  if (isOnServer) {
    return terms;
  }
  return status === 'confirmed' ? { ...terms, status: 'invited' } : {};
}

/** Returns the fields of `record` that `userId` may send, and that the server cannot derive. */
export function pickRecoverableFields(
  type: EditableType,
  record: EditableRecord,
  serverRecord: EditableRecord | undefined,
  userId: string,
): Fields {
  if (type === 'lineupMember') {
    return pickSlotFields(
      record as LineupMember,
      serverRecord !== undefined,
      userId,
    );
  }
  let isRecoverable = record.ownerId === userId;
  if (type === 'payout') {
    const { payerId, status } = record as Payout;
    const serverStatus = (serverRecord as Payout | undefined)?.status ?? 'owed';
    isRecoverable =
      (isRecoverable || payerId === userId) && status !== serverStatus;
  } else if (type === 'moneyEntry' && (record as MoneyEntry).isGenerated) {
    // A received fee is frozen, so the show alone does not determine it.
    isRecoverable = parseFeeEntryShowId(record.id) !== undefined;
  } else if (type === 'notification') {
    isRecoverable = serverRecord !== undefined;
  } else if (type === 'readMarker') {
    // The restored server reuses the sequence numbers of the messages that it lost.
    isRecoverable = false;
  }
  return isRecoverable ? pickEditableFields(type, record) : {};
}
