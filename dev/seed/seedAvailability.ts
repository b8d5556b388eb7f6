import type { AvailabilityState } from '../../model/calendar/availability';
import { buildAvailabilityChange } from '../../model/calendar/calendarDays';
import { listRecurringDates, type Recurrence } from './recurrence';
import type { SeedContext } from './SeedContext';
import type { SeedRole } from './testLogins';

interface RecurringMark extends Recurrence {
  role: SeedRole;
  state: AvailabilityState;
}

const RECURRING_MARKS: RecurringMark[] = [
  { role: 'leader', state: 'busy', weekday: 1, intervalWeeks: 2 },
  { role: 'leader', state: 'available', weekday: 4, intervalWeeks: 1 },
  { role: 'bassist', state: 'busy', weekday: 2, intervalWeeks: 1 },
  { role: 'bassist', state: 'available', weekday: 4, intervalWeeks: 1 },
  { role: 'drummer', state: 'busy', weekday: 4, intervalWeeks: 2 },
  { role: 'drummer', state: 'available', weekday: 1, intervalWeeks: 1 },
  { role: 'soloist', state: 'available', weekday: 1, intervalWeeks: 1 },
];

export async function seedAvailability({
  today,
  userIds,
  pushChanges,
}: SeedContext): Promise<void> {
  for (const { role, state, ...recurrence } of RECURRING_MARKS) {
    const changes = listRecurringDates(today, recurrence)
      .filter(date => date >= today)
      .map(date => buildAvailabilityChange(userIds[role], date, state));
    await pushChanges(role, changes);
  }
}
