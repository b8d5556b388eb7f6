import { pickChangedFields } from '../common/comparison';
import type { LineupMember } from '../lineup/lineupMember';
import type { Payout } from '../lineup/payout';
import type { MoneyEntry } from '../money/moneyEntry';
import { parseFeeEntryShowId } from '../settlement/generatedIds';
import { buildDelete } from './change';
import type { Mutation, SyncRecord } from './protocol';
import {
  EDITABLE_SCHEMAS,
  EDITABLE_TYPES,
  getRecordKey,
  type EditableRecord,
  type EditableType,
} from './recordTypes';

type RecoveryChange = Omit<Mutation, 'id'>;
type Fields = Mutation['fields'];

function pickEditableFields(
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
function pickRecoverableFields(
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
  }
  return isRecoverable ? pickEditableFields(type, record) : {};
}

/**
 * Returns the changes that bring a server restored from a backup up to date with `deviceRecords`,
 * which this device pulled at `pulledAt`. Both lists hold each record once.
 */
export function buildRecoveryChanges(
  deviceRecords: readonly SyncRecord[],
  serverRecords: readonly SyncRecord[],
  userId: string,
  pulledAt: number,
): RecoveryChange[] {
  const serverData = new Map(
    serverRecords.map(({ type, id, data }) => [getRecordKey(type, id), data]),
  );
  const upserts: RecoveryChange[] = [];
  const deletes: RecoveryChange[] = [];
  for (const type of EDITABLE_TYPES) {
    for (const { id, data } of deviceRecords.filter(
      record => record.type === type,
    )) {
      const record = data as EditableRecord | null;
      const serverRecord = serverData.get(getRecordKey(type, id)) as
        EditableRecord | null | undefined;
      if (record === null) {
        if (serverRecord?.ownerId === userId && type !== 'payout') {
          deletes.push({ ...buildDelete(type, id), updatedAt: pulledAt });
        }
        continue;
      }
      // A record with a derived id can be created again after its deletion.
      const isStale = serverRecord
        ? serverRecord.updatedAt < record.updatedAt
        : serverRecord === undefined || id.includes(':');
      const fields = isStale
        ? pickChangedFields(
            serverRecord ?? {},
            pickRecoverableFields(
              type,
              record,
              serverRecord ?? undefined,
              userId,
            ),
          )
        : {};
      if (Object.keys(fields).length > 0) {
        upserts.push({
          type,
          recordId: id,
          operation: 'upsert',
          fields,
          updatedAt: record.updatedAt,
        });
      }
    }
  }
  return [...upserts, ...deletes];
}
