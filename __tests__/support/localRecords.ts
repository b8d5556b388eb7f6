import {
  applyPendingMutations,
  completeDueShows,
} from '../../model/sync/applyPendingMutations';
import type { Change } from '../../model/sync/change';
import { RecordSet } from '../../model/sync/RecordSet';
import { createRecordTables } from '../../model/sync/RecordTable';
import { buildMutations } from '../../services/sync/buildMutations';
import { TEST_START_TIME } from './testClock';

export const LOCAL_USER_ID = 'local-user';

/** One user's records in memory, with no server, for tests of the rules. */
export function createLocalRecords(startTime = TEST_START_TIME) {
  const records = new RecordSet();
  let now = Date.parse(startTime);
  return {
    records,
    getTables: () => createRecordTables(records),
    saveChanges(...changes: Change[]) {
      applyPendingMutations(
        records,
        buildMutations(records, changes, LOCAL_USER_ID, now),
        LOCAL_USER_ID,
        now,
      );
    },
    setTime(isoTime: string) {
      now = Date.parse(isoTime);
      completeDueShows(records, LOCAL_USER_ID, now);
    },
  };
}
