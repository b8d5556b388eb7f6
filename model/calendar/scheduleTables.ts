import type { RecordTables } from '../sync/RecordTable';

/** The record types on which calendar events and reminders depend. */
export const SCHEDULE_TYPES = [
  'show',
  'lineupMember',
  'itineraryItem',
] as const;

export type ScheduleTables = Pick<
  RecordTables,
  (typeof SCHEDULE_TYPES)[number]
>;
