import { MutationError } from '../../model/sync/MutationError';
import type { EditableType, RecordMap } from '../../model/sync/recordTypes';
import type { RecordTransaction } from './RecordTransaction';

/** A user's mutation of one record. `previous` is undefined on creation, and `next` on deletion. */
export interface Write<Item> {
  transaction: RecordTransaction;
  userId: string;
  previous: Item | undefined;
  next: Item | undefined;
}

export interface Upsert<Item> extends Write<Item> {
  next: Item;
  /** Every field that the mutation names, including those that lost to a later write. */
  fieldNames: string[];
}

export interface Deletion<Item> extends Write<Item> {
  previous: Item;
}

/**
 * The rules of one record type, beyond its schema. By default only the owner edits or deletes
 * a record, and a derived id is refused. An `authorize` function refuses by throwing a
 * MutationError, and must not edit any record. `handleWrite` must not refuse.
 */
export interface RecordHandler<Item> {
  /** Returns whether `userId`, who is not the owner, may edit `record` at all. */
  isCoEditor?(record: Item, userId: string): boolean;
  /** Returns whether the sender may create a record under `next.id`, which contains a colon. */
  isValidDerivedId?(upsert: Upsert<Item>): boolean;
  /** Checks references and transitions, and returns the record to store. */
  authorizeUpsert?(upsert: Upsert<Item>): Promise<Item>;
  /** Replaces the default check that the sender is the owner. */
  authorizeDelete?(deletion: Deletion<Item>): Promise<void>;
  /** Runs after the write, to notify users and to publish to those other than the owner. */
  handleWrite?(write: Write<Item>): Promise<void>;
}

/** Refuses the mutation with `message`, which the user reads, unless `isAllowed`. */
export function assertAllowed(
  isAllowed: unknown,
  message: string,
): asserts isAllowed {
  if (!isAllowed) {
    throw new MutationError('forbidden', message);
  }
}

/** Returns whether `write` creates the record, or changes one of its primitive `fieldNames`. */
export function hasChangedField<Item>(
  { previous, next }: Write<Item>,
  ...fieldNames: (keyof Item)[]
): boolean {
  return !previous || fieldNames.some(name => previous[name] !== next?.[name]);
}

export function assertImmutable<Item>(
  upsert: Upsert<Item>,
  ...fieldNames: (keyof Item)[]
): void {
  assertAllowed(
    !upsert.previous || !hasChangedField(upsert, ...fieldNames),
    `These fields are fixed at creation: ${fieldNames.join(', ')}.`,
  );
}

/**
 * Checks that `fieldName`, if it changed, refers to a record of `type` that the sender owns, and
 * returns that record. A deleted one is valid, because another device may have just deleted it.
 */
export async function authorizeReference<Item, Type extends EditableType>(
  upsert: Upsert<Item>,
  fieldName: keyof Item,
  type: Type,
): Promise<RecordMap[Type] | undefined> {
  const id = upsert.next[fieldName];
  if (typeof id !== 'string') {
    return undefined;
  }
  await upsert.transaction.loadRecords(type, [id]);
  if (!hasChangedField(upsert, fieldName)) {
    return undefined;
  }
  const record = upsert.transaction.getRecordIncludingDeleted(type, id);
  assertAllowed(
    record?.ownerId === upsert.userId,
    `That ${type} isn’t in your account.`,
  );
  return record;
}
