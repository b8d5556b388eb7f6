import type { Socket } from 'socket.io-client';
import type { AuthResponse } from '../model/account/credentials';
import type { Change } from '../model/sync/change';
import {
  createApiClient,
  type ApiClient,
  type SessionEndReason,
} from '../services/api/ApiClient';
import type { KeyValueStorage } from '../services/device/KeyValueStorage';
import { generateId } from '../services/generateId';
import { openRealtimeConnection } from '../services/realtime/openRealtimeConnection';
import type { SyncServices } from '../services/Services';
import { startSyncScheduler } from '../services/sync/startSyncScheduler';
import { SyncClient } from '../services/sync/SyncClient';
import { openRecordStore, type RecordStore } from './recordStore';

/** Something that runs for as long as an account is signed in. */
export interface AccountResource {
  /** Stops all activity. Nothing is written to the device after it resolves. */
  close(): Promise<void>;
  /** After `close`, removes from the device what the server can provide again. Unsent data stays. */
  clearSyncedData(): Promise<void>;
}

/** A signed-in account's records, kept in sync with the server. */
export interface AccountConnection extends AccountResource {
  userId: string;
  api: ApiClient;
  socket: Socket;
  /** Storage that no other account on the device reads. */
  storage: KeyValueStorage;
  recordStore: RecordStore;
  generateId(): string;
  /** Returns the current time, corrected for a device clock that is wrong. */
  getServerTime(): number;
  /** Resolves once all of `changes` are on disk, and starts a sync. */
  saveChanges(changes: readonly Change[]): Promise<void>;
  dismissRejections(mutationIds: readonly string[]): Promise<void>;
  /** Resolves after a sync attempt. `connectionStatus` tells whether it succeeded. */
  requestSync(): Promise<void>;
  /** Like `requestSync`, and displays `connecting` meanwhile. */
  retrySync(): Promise<void>;
}

export async function openAccountConnection(
  services: SyncServices,
  { userId, token }: AuthResponse,
  onUnauthenticated: (reason: SessionEndReason) => void,
): Promise<AccountConnection> {
  const storage = services.openStorage(`account-${userId}`);
  const { replica, recordStore } = await openRecordStore(
    userId,
    storage,
    services.clock,
  );
  const abortController = new AbortController();
  const api = createApiClient(services.httpClient, {
    token,
    signal: abortController.signal,
    onUnauthenticated,
  });
  const syncClient = new SyncClient(replica, api, services.clock);
  const realtime = openRealtimeConnection(services, token, 'app');

  const scheduler = startSyncScheduler({
    isOnline: services.isOnline,
    isForeground: services.isForeground,
    onStatusChange: connectionStatus =>
      recordStore.setState({ connectionStatus }),
    async runSync() {
      try {
        await syncClient.runSync();
        realtime.ensureConnected();
      } catch (error) {
        replica.completeDueShows();
        throw error;
      }
    },
  });
  realtime.socket.on('connect', scheduler.requestSync);
  realtime.socket.on('sync:changed', scheduler.requestSync);
  // The sync finds out whether the server is down or the session was revoked.
  realtime.socket.on('disconnect', scheduler.requestSync);

  return {
    userId,
    api,
    socket: realtime.socket,
    storage,
    recordStore,
    generateId,
    getServerTime: () => replica.getServerTime(),
    async saveChanges(changes) {
      await replica.saveChanges(changes);
      scheduler.requestSync();
    },
    dismissRejections: mutationIds => replica.dismissRejections(mutationIds),
    requestSync: scheduler.requestSync,
    retrySync() {
      recordStore.setState({ connectionStatus: 'connecting' });
      return scheduler.requestSync();
    },
    async close() {
      scheduler.stop();
      realtime.close();
      abortController.abort();
      await syncClient.waitUntilIdle();
    },
    clearSyncedData: () => replica.replaceServerRecords(null),
  };
}
