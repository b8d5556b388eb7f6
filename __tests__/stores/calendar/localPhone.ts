import { createStore } from 'zustand/vanilla';
import { createFakeCalendars } from '../../../dev/fakes/fakeCalendars';
import { createFakeLocalNotifications } from '../../../dev/fakes/fakeLocalNotifications';
import { createMemoryStorageOpener } from '../../../dev/fakes/memoryStorage';
import { scheduleFormatter } from '../../../formatters/calendar';
import type { Change } from '../../../model/sync/change';
import { createMutableFlag } from '../../../services/device/ObservableFlag';
import type { RecordState } from '../../../stores/recordStore';
import { createLocalRecords, LOCAL_USER_ID } from '../../support/localRecords';
import { createTestClock } from '../../support/testClock';

/** Returns the services and the account of a phone that has no server. */
export function createLocalPhone() {
  const openStorage = createMemoryStorageOpener();
  const records = createLocalRecords();
  const recordStore = createStore<RecordState>(() => ({
    tables: records.getTables(),
    hasDownloaded: true,
    unsentCount: 0,
    rejections: [],
    connectionStatus: 'connecting',
  }));
  return {
    services: {
      calendars: createFakeCalendars({ openStorage }),
      localNotifications: createFakeLocalNotifications(),
      scheduleFormatter,
      clock: createTestClock(),
      isForeground: createMutableFlag(true),
    },
    account: {
      userId: LOCAL_USER_ID,
      storage: openStorage('account'),
      recordStore,
    },
    saveChanges(...changes: Change[]) {
      records.saveChanges(...changes);
      recordStore.setState({ tables: records.getTables() });
    },
    restartDownload() {
      recordStore.setState({
        tables: createLocalRecords().getTables(),
        hasDownloaded: false,
      });
    },
  };
}
