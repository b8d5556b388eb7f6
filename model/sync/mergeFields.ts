import { categorizeEntry } from '../money/categorizeEntry';
import { listPlannedPayouts } from '../settlement/derivePayouts';
import { readShowBooks } from '../settlement/showBooks';
import type { Change } from './change';
import { MutationError } from './MutationError';
import type { Mutation } from './protocol';
import type { RecordSet } from './RecordSet';
import {
  COMPUTED_DEFAULTS,
  EDITABLE_SCHEMAS,
  getLinkedShowId,
  type EditableRecord,
} from './recordTypes';

/** Fields of the data model that a client may send with no effect, unless the type's schema has them. */
const IGNORED_FIELDS = new Set([
  // The server sets these.
  'id',
  'ownerId',
  'userId',
  'fromUserId',
  'payerId',
  'linkedUserId',
  'createdAt',
  'updatedAt',
  // These belong to one device.
  'biometricOn',
  'calendarEventId',
  'receiptUri',
  'pdfUri',
]);

function assertKnownFields({ type, fields }: Mutation): void {
  const { shape } = EDITABLE_SCHEMAS[type];
  for (const name of Object.keys(fields)) {
    if (!Object.hasOwn(shape, name) && !IGNORED_FIELDS.has(name)) {
      const quotedName = JSON.stringify(name.slice(0, 50));
      throw new MutationError(
        'invalid',
        `${quotedName} is not an editable field of ${type}.`,
      );
    }
  }
}

function addAutoCategory(fields: Mutation['fields']): Mutation['fields'] {
  const category = categorizeEntry({
    kind: fields.kind === 'income' ? 'income' : 'expense',
    note: typeof fields.note === 'string' ? fields.note : '',
    isLinkedToShow: typeof fields.showId === 'string',
  });
  return { ...fields, category, autoCategorized: true };
}

/** Returns the record that `change` edits. A payout of a booked show exists only as a plan. */
export function findChangeTarget(
  records: RecordSet,
  change: Change,
): EditableRecord | undefined {
  const record = records.getRecord(change.type, change.recordId);
  if (record || change.type !== 'payout') {
    return record;
  }
  const show = records.getRecord(
    'show',
    getLinkedShowId(change.fields) ?? null,
  );
  return (
    show &&
    listPlannedPayouts(readShowBooks(records, show)).find(
      payout => payout.id === change.recordId,
    )
  );
}

/**
 * Returns `previous` with `mutation.fields` applied, or a new record owned by `userId`.
 * Throws a MutationError when the merged record is invalid.
 */
export function mergeFields(
  previous: EditableRecord | undefined,
  mutation: Mutation,
  userId: string,
): EditableRecord {
  const { type, recordId, fields, updatedAt } = mutation;
  assertKnownFields(mutation);

  let input = fields;
  if (previous) {
    input = { ...previous, ...fields };
  } else if (type === 'moneyEntry' && fields.category === undefined) {
    input = addAutoCategory(fields);
  }
  const result = EDITABLE_SCHEMAS[type].safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new MutationError('invalid', issue.message, issue.path.join('.'));
  }
  return {
    id: recordId,
    ownerId: userId,
    ...(previous ?? COMPUTED_DEFAULTS[type]),
    ...result.data,
    // A status that the user set is not automatic, even if the timer set the same one first.
    ...(type === 'show' && 'status' in fields && { autoCompletedAt: null }),
    updatedAt: Math.max(updatedAt, previous?.updatedAt ?? 0),
  } as EditableRecord;
}
