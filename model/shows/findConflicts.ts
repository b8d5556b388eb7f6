import { getAvailabilityId } from '../calendar/availability';
import { addDaysToIsoDate } from '../common/isoDate';
import type { RecordTables } from '../sync/RecordTable';
import type { Show } from './show';
import {
  compareShowStarts,
  getSetEndInstant,
  getSetStartInstant,
  type ShowTimes,
} from './showTimes';
import { listCommittedShows, type ShowTables } from './userShows';

export type Conflict =
  | { kind: 'overlap'; show: Show }
  | { kind: 'sameDay'; show: Show }
  | { kind: 'markedBusy' };

export type ConflictTables = ShowTables & Pick<RecordTables, 'availability'>;

// A set lasts at most 24 hours, and UTC offsets differ by at most 26.
const MAX_OVERLAP_DAY_DISTANCE = 3;

function hasOverlap(left: ShowTimes, right: ShowTimes): boolean {
  return (
    getSetStartInstant(left) < getSetEndInstant(right) &&
    getSetStartInstant(right) < getSetEndInstant(left)
  );
}

/** Returns the reasons why booking `candidate` would double-book `userId`. */
export function findConflicts(
  candidate: ShowTimes & { id: string },
  tables: ConflictTables,
  userId: string,
): Conflict[] {
  const from = addDaysToIsoDate(candidate.date, -MAX_OVERLAP_DAY_DISTANCE);
  const to = addDaysToIsoDate(candidate.date, MAX_OVERLAP_DAY_DISTANCE);
  const nearbyShows = listCommittedShows(tables, userId)
    .filter(
      show => show.id !== candidate.id && show.date >= from && show.date <= to,
    )
    .sort(compareShowStarts);

  const conflicts: Conflict[] = [];
  for (const show of nearbyShows) {
    if (hasOverlap(candidate, show)) {
      conflicts.push({ kind: 'overlap', show });
    } else if (show.date === candidate.date) {
      conflicts.push({ kind: 'sameDay', show });
    }
  }
  const availabilityId = getAvailabilityId(userId, candidate.date);
  if (tables.availability.getById(availabilityId)?.state === 'busy') {
    conflicts.push({ kind: 'markedBusy' });
  }
  return conflicts;
}
