import { useState } from 'react';
import { useAccount, useTables } from '../../../contexts/AccountContext';
import type { RecordEditor } from '../../../contexts/editing/useRecordEditor';
import {
  findConflicts,
  type Conflict,
} from '../../../model/shows/findConflicts';
import type { ShowFields } from '../../../model/shows/show';

const SCHEDULE_FIELDS: (keyof ShowFields)[] = [
  'date',
  'setStart',
  'setEnd',
  'timeZone',
  'status',
];

interface ConflictCheck {
  /** The result of the last check. Any edit to the draft clears it. */
  conflicts: Conflict[];
  /** Checks the draft's schedule, and returns whether it is free. */
  checkSchedule(): boolean;
  clearConflicts(): void;
}

/** Checks a new or rescheduled show. Editing only the notes of a known conflict does not warn again. */
export function useConflictCheck({
  id,
  isNew,
  values,
  dirtyFields,
}: RecordEditor<'show'>): ConflictCheck {
  const { userId } = useAccount();
  const tables = useTables('show', 'lineupMember', 'availability');
  const [result, setResult] = useState<{
    values: ShowFields;
    conflicts: Conflict[];
  } | null>(null);

  return {
    conflicts: result?.values === values ? result.conflicts : [],
    checkSchedule() {
      const isRescheduled =
        isNew || dirtyFields.some(name => SCHEDULE_FIELDS.includes(name));
      const needsCheck = isRescheduled && values.status !== 'cancelled';
      const conflicts = needsCheck
        ? findConflicts({ ...values, id }, tables, userId)
        : [];
      setResult({ values, conflicts });
      return conflicts.length === 0;
    },
    clearConflicts: () => setResult(null),
  };
}
