import { idSchema } from '../../model/common/fieldSchemas';
import { settleShow } from '../../model/settlement/settleShow';
import { findChangeTarget, mergeFields } from '../../model/sync/mergeFields';
import { MutationError } from '../../model/sync/MutationError';
import type { Mutation } from '../../model/sync/protocol';
import {
  EDITABLE_SCHEMAS,
  type EditableRecord,
} from '../../model/sync/recordTypes';
import {
  deleteRecord,
  listAffectedShowIds,
  writeRecord,
} from '../../model/sync/recordWrites';
import { assertAllowed, type RecordHandler } from './RecordHandler';
import { RECORD_HANDLERS } from './recordHandlers';
import type { RecordTransaction } from './RecordTransaction';
import { isDerivedId } from './resolveRecordId';

const NOT_EDITOR_MESSAGE = 'Only its owner can change this.';

function getHandler({ type }: Mutation): RecordHandler<EditableRecord> {
  return RECORD_HANDLERS[type] as RecordHandler<EditableRecord>;
}

/** Returns the shows to lock for `mutation`, whose fields are not validated yet. */
export function listShowIdsToLock(
  transaction: RecordTransaction,
  mutation: Mutation,
): string[] {
  return listAffectedShowIds(transaction.records, mutation).filter(
    showId => idSchema.safeParse(showId).success,
  );
}

/** Deletion wins over an edit. Only a later, complete creation under a derived id restores a record. */
function assertRecreatable(
  transaction: RecordTransaction,
  mutation: Mutation,
): void {
  const { type, recordId, fields, updatedAt } = mutation;
  const { deletedAt } = transaction.getRowMetadata(type, recordId);
  const isRecreation =
    isDerivedId(recordId) &&
    updatedAt >= (deletedAt ?? 0) &&
    EDITABLE_SCHEMAS[type].safeParse(fields).success;
  if (!isRecreation) {
    throw new MutationError(
      'deleted',
      'It was deleted before this change arrived.',
    );
  }
}

async function applyUpsert(
  transaction: RecordTransaction,
  userId: string,
  mutation: Mutation,
  previous: EditableRecord | undefined,
): Promise<void> {
  const { type, recordId, updatedAt } = mutation;
  const handler = getHandler(mutation);
  if (!previous && transaction.getRecordIncludingDeleted(type, recordId)) {
    assertRecreatable(transaction, mutation);
  }

  // Last write wins per field. On equal timestamps, the mutation applied later wins.
  const metadata = transaction.getRowMetadata(type, recordId);
  const fieldUpdatedAt = previous ? { ...metadata.fieldUpdatedAt } : {};
  const fieldNames = Object.keys(mutation.fields);
  const fields = { ...mutation.fields };
  for (const name of fieldNames) {
    if (updatedAt < fieldUpdatedAt[name]) {
      delete fields[name];
    } else {
      fieldUpdatedAt[name] = updatedAt;
    }
  }

  const merged = mergeFields(previous, { ...mutation, fields }, userId);
  const upsert = { transaction, userId, previous, next: merged, fieldNames };
  assertAllowed(
    previous || !isDerivedId(recordId) || handler.isValidDerivedId?.(upsert),
    'This recordId is derived from a key that is not yours.',
  );
  const authorized = (await handler.authorizeUpsert?.(upsert)) ?? merged;

  // An `authorizeUpsert` that locks a show reloads its rows, so the metadata is read again.
  Object.assign(transaction.getRowMetadata(type, recordId), {
    fieldUpdatedAt,
    deletedAt: null,
  });
  writeRecord(transaction.records, type, authorized, updatedAt);
  await handler.handleWrite?.({
    ...upsert,
    next: transaction.records.getRecord(type, recordId),
  });
}

async function applyDelete(
  transaction: RecordTransaction,
  userId: string,
  mutation: Mutation,
  previous: EditableRecord,
): Promise<void> {
  const { type, recordId, updatedAt } = mutation;
  const handler = getHandler(mutation);
  const deletion = { transaction, userId, previous, next: undefined };
  if (handler.authorizeDelete) {
    await handler.authorizeDelete(deletion);
  } else {
    assertAllowed(previous.ownerId === userId, NOT_EDITOR_MESSAGE);
  }
  transaction.getRowMetadata(type, recordId).deletedAt = updatedAt;
  deleteRecord(transaction.records, type, recordId, updatedAt);
  await handler.handleWrite?.(deletion);
}

/** Validates, authorizes and applies a mutation of `userId`. Throws a MutationError to reject it. */
export async function applyMutation(
  transaction: RecordTransaction,
  userId: string,
  mutation: Mutation,
): Promise<void> {
  const { type, recordId, operation, updatedAt } = mutation;
  await transaction.loadRecords(type, [recordId]);
  const showIds = listShowIdsToLock(transaction, mutation);
  await transaction.lockShows(showIds);
  // The mutation may edit a record that the sender's offline app generated on completion.
  showIds.forEach(showId => settleShow(transaction.records, showId, updatedAt));

  const previous = findChangeTarget(transaction.records, mutation);
  const known =
    previous ?? transaction.getRecordIncludingDeleted(type, recordId);
  assertAllowed(
    !known ||
      known.ownerId === userId ||
      getHandler(mutation).isCoEditor?.(known, userId),
    NOT_EDITOR_MESSAGE,
  );
  if (operation === 'upsert') {
    await applyUpsert(transaction, userId, mutation, previous);
  } else if (previous) {
    await applyDelete(transaction, userId, mutation, previous);
  }
}
