import { createFakeSyncServices } from '../../dev/fakes/createFakeSyncServices';
import type { Change } from '../../model/sync/change';
import type { RecordType } from '../../model/sync/recordTypes';
import { createApiClient } from '../../services/api/ApiClient';
import { createMemoryStorage } from '../../services/storage/memoryStorage';
import { SyncClient } from '../../services/sync/SyncClient';
import { openRecordStore } from '../../stores/recordStore';
import type { TestServer } from './testServer';
import type { TestUser } from './testUser';

export type TestDevice = Awaited<ReturnType<typeof openDevice>>;

/**
 * Opens the app's real store and sync client with no interface. It syncs only on `runSync`.
 * Pass the `storage` of an earlier device to restart that device.
 */
export async function openDevice(
  server: TestServer,
  user: TestUser,
  { storage = createMemoryStorage(), clockSkewMs = 0 } = {},
) {
  const clock = {
    ...server.clock,
    getNow: () => server.clock.getNow() + clockSkewMs,
  };
  const { httpClient } = createFakeSyncServices({
    serverUrl: server.url,
    openStorage: () => storage,
    clock,
  });
  const api = createApiClient(httpClient, {
    token: user.token,
    signal: new AbortController().signal,
    onUnauthenticated() {},
  });
  const { replica, recordStore } = await openRecordStore(
    user.userId,
    storage,
    clock,
  );
  const syncClient = new SyncClient(replica, api, clock);

  return {
    storage,
    httpClient,
    replica,
    getState: recordStore.getState,
    listRecords: <Type extends RecordType>(type: Type) =>
      replica.records.listAll(type),
    saveChanges: (...changes: Change[]) => replica.saveChanges(changes),
    runSync: () => syncClient.runSync(),
  };
}

/** Opens a device that has completed its first pull. */
export async function openSyncedDevice(
  ...parameters: Parameters<typeof openDevice>
) {
  const device = await openDevice(...parameters);
  await device.runSync();
  return device;
}

/** Runs a sync in which the server handles every request, and the responses to `method` are lost. */
export async function syncWithDroppedResponses(
  device: TestDevice,
  method: 'get' | 'post',
) {
  const interceptorId = device.httpClient.interceptors.response.use(
    response => {
      if (response.config.method === method) {
        throw new Error(`The response to ${method} was dropped`);
      }
      return response;
    },
  );
  await device.runSync().catch(() => undefined);
  device.httpClient.interceptors.response.eject(interceptorId);
}
