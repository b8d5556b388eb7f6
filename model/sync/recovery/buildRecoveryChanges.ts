import { pickChangedFields } from '../../common/comparison';
import {
  isGeneratedEntryId,
  parseFeeEntryShowId,
} from '../../settlement/generatedIds';
import { buildDelete, type Change } from '../change';
import type { Mutation, SyncRecord } from '../protocol';
import {
  EDITABLE_TYPES,
  getRecordKey,
  type EditableRecord,
  type EditableType,
} from '../recordTypes';
import {
  pickEditableFields,
  pickRecoverableFields,
} from './pickRecoverableFields';

type RecoveryChange = Omit<Mutation, 'id'>;

/** Returns a record, null if it is deleted, or undefined if that side never had it. */
type FindRecord = (
  type: EditableType,
  id: string,
) => EditableRecord | null | undefined;

interface Histories {
  userId: string;
  findOnDevice: FindRecord;
  findOnServer: FindRecord;
}

/** The optional links between records, and the type that each refers to. */
const LINK_TYPES: Record<string, EditableType> = {
  showId: 'show',
  venueId: 'venue',
  contactId: 'contact',
  clientContactId: 'contact',
};

function indexRecords(records: readonly SyncRecord[]): FindRecord {
  const dataByKey = new Map(
    records.map(({ type, id, data }) => [getRecordKey(type, id), data]),
  );
  return (type, id) =>
    dataByKey.get(getRecordKey(type, id)) as ReturnType<FindRecord>;
}

/** Returns whether a record was both created and deleted after the backup, so it cannot return. */
function isUnrecoverable(
  { findOnDevice, findOnServer }: Histories,
  type: EditableType,
  id: unknown,
): boolean {
  return (
    typeof id === 'string' &&
    findOnDevice(type, id) === null &&
    findOnServer(type, id) === undefined
  );
}

function clearUnrecoverableLinks(
  histories: Histories,
  fields: Change['fields'],
): Change['fields'] {
  const clearedLinks = Object.entries(LINK_TYPES)
    .filter(([name, type]) => isUnrecoverable(histories, type, fields[name]))
    .map(([name]) => [name, null]);
  return { ...fields, ...Object.fromEntries(clearedLinks) };
}

/** Returns whether the server lacks a generated entry and cannot generate it, because its source was deleted. */
function isOrphanedEntry(histories: Histories, entryId: string): boolean {
  if (
    !isGeneratedEntryId(entryId) ||
    histories.findOnServer('moneyEntry', entryId) !== undefined
  ) {
    return false;
  }
  const showId = parseFeeEntryShowId(entryId);
  if (showId) {
    return isUnrecoverable(histories, 'show', showId);
  }
  const payoutId = entryId.slice(entryId.indexOf(':') + 1);
  return histories.findOnDevice('payout', payoutId) === null;
}

/** Returns the upsert that restores `record`. Its `fields` is empty if the server is up to date. */
function buildRecoveryUpsert(
  histories: Histories,
  type: EditableType,
  record: EditableRecord,
): Change {
  const { userId, findOnServer } = histories;
  const upsert = { type, recordId: record.id, operation: 'upsert' } as const;
  if (type === 'moneyEntry' && isOrphanedEntry(histories, record.id)) {
    const fields = { ...pickEditableFields(type, record), showId: null };
    return { ...upsert, recordId: `import:${userId}:${record.id}`, fields };
  }

  const serverRecord = findOnServer(type, record.id);
  // A record with a derived id can be created again after its deletion.
  const isServerStale = serverRecord
    ? serverRecord.updatedAt < record.updatedAt
    : serverRecord === undefined || record.id.includes(':');
  const fields = isServerStale
    ? pickRecoverableFields(type, record, serverRecord ?? undefined, userId)
    : {};
  return { ...upsert, fields: pickChangedFields(serverRecord ?? {}, fields) };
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
  const histories = {
    userId,
    findOnDevice: indexRecords(deviceRecords),
    findOnServer: indexRecords(serverRecords),
  };
  const upserts: RecoveryChange[] = [];
  const deletes: RecoveryChange[] = [];
  for (const type of EDITABLE_TYPES) {
    for (const { id } of deviceRecords.filter(item => item.type === type)) {
      const record = histories.findOnDevice(type, id);
      if (record) {
        const upsert = buildRecoveryUpsert(histories, type, record);
        const fields = clearUnrecoverableLinks(histories, upsert.fields);
        upserts.push({ ...upsert, fields, updatedAt: record.updatedAt });
      } else if (
        histories.findOnServer(type, id)?.ownerId === userId &&
        type !== 'payout'
      ) {
        deletes.push({ ...buildDelete(type, id), updatedAt: pulledAt });
      }
    }
  }
  return [
    ...upserts.filter(({ fields }) => Object.keys(fields).length > 0),
    ...deletes,
  ];
}
