/** Builders of changes that create valid records. Each result's `recordId` is the new record's id. */
import { randomUUID } from 'node:crypto';
import {
  getLineupMemberId,
  type LineupMemberFields,
} from '../../model/lineup/lineupMember';
import type { MoneyEntryFields } from '../../model/money/moneyEntry';
import type { ShowFields } from '../../model/shows/show';
import { buildUpsert } from '../../model/sync/change';
import { TEST_TIME_ZONE } from './testClock';

export function buildNewShow(fields: Partial<ShowFields> = {}) {
  return buildUpsert('show', randomUUID(), {
    title: 'Blue Room',
    date: '2027-01-15',
    setStart: '20:00',
    setEnd: '23:00',
    timeZone: TEST_TIME_ZONE,
    ...fields,
  });
}

export function buildNewEntry(fields: Partial<MoneyEntryFields> = {}) {
  return buildUpsert('moneyEntry', randomUUID(), {
    kind: 'expense',
    amountCents: 4_000,
    date: '2027-01-05',
    ...fields,
  });
}

export function buildNewVenue(name: string) {
  return buildUpsert('venue', randomUUID(), { name });
}

export function buildInvitation(
  showId: string,
  userId: string,
  fields: Partial<LineupMemberFields> = {},
) {
  return buildUpsert('lineupMember', getLineupMemberId(showId, userId), {
    showId,
    userId,
    status: 'invited',
    ...fields,
  });
}
