import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RejectedMutation } from '../model/sync/protocol';
import {
  createRecordTables,
  type RecordTables,
} from '../model/sync/RecordTable';
import type { Clock } from '../services/device/Clock';
import type { KeyValueStorage } from '../services/device/KeyValueStorage';
import { checkStorageFormat } from '../services/storage/checkStorageFormat';
import { Replica } from '../services/sync/Replica';
import type { ConnectionStatus } from '../services/sync/startSyncScheduler';

export interface RecordState {
  tables: RecordTables;
  /** False until the first pull ends. Until then the tables are empty, not the account. */
  hasDownloaded: boolean;
  unsentCount: number;
  rejections: RejectedMutation[];
  connectionStatus: ConnectionStatus;
}

export type RecordStore = StoreApi<RecordState>;

function readReplicaState(
  replica: Replica,
  previousTables?: RecordTables,
): Omit<RecordState, 'connectionStatus'> {
  return {
    tables: createRecordTables(replica.records, previousTables),
    hasDownloaded: replica.log.getPosition() !== null,
    unsentCount: replica.queue.countItems(),
    rejections: replica.rejections.listItems(),
  };
}

/** Loads the replica of `userId` from `storage`, with a store that follows it. */
export async function openRecordStore(
  userId: string,
  storage: KeyValueStorage,
  clock: Clock,
): Promise<{ replica: Replica; recordStore: RecordStore }> {
  await checkStorageFormat(storage);
  const replica: Replica = new Replica({
    userId,
    storage,
    clock,
    onChange: () =>
      recordStore.setState(({ tables }) => readReplicaState(replica, tables)),
  });
  const recordStore = createStore<RecordState>(() => ({
    ...readReplicaState(replica),
    connectionStatus: 'connecting',
  }));
  await replica.loadFromStorage();
  return { replica, recordStore };
}
