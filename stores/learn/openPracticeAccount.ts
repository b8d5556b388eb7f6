import { buildPracticeChanges } from '../../model/learn/buildPracticeChanges';
import { ApiError, type ApiClient } from '../../services/api/ApiClient';
import type { Clock } from '../../services/device/Clock';
import { createMemoryStorage } from '../../services/storage/memoryStorage';
import type { Account } from '../account';
import { openRecordStore } from '../recordStore';

const disconnectedApi: ApiClient = {
  sendRequest: () =>
    Promise.reject(
      new ApiError('offline', 'This is practice, so nothing was sent.'),
    ),
};

/**
 * Returns `account` with its records replaced by sample ones that exist only in memory.
 * Nothing saved to it reaches the disk or the server.
 */
export async function openPracticeAccount(
  account: Account,
  clock: Clock,
): Promise<Account> {
  const { userId } = account;
  const storage = createMemoryStorage();
  const { replica, recordStore } = await openRecordStore(
    userId,
    storage,
    clock,
  );
  const now = clock.getNow();
  await replica.replaceServerRecords({
    items: [],
    position: { cursor: '', pulledAt: now, serverOffsetMs: 0 },
  });
  const user = account.recordStore.getState().tables.user.getById(userId);
  await replica.saveChanges(
    buildPracticeChanges({
      userId,
      userName: user?.name ?? '',
      now,
      timeZone: clock.getTimeZone(),
    }),
  );
  return {
    ...account,
    api: disconnectedApi,
    storage,
    recordStore,
    saveChanges: changes => replica.saveChanges(changes),
    requestSync: async () => undefined,
  };
}
