import { randomUUID } from 'node:crypto';
import { buildAvailabilityChange } from '../../model/calendar/calendarDays';
import type { NewFillRequest } from '../../model/fill/fillRequest';
import { buildUpsert } from '../../model/sync/change';
import { createFillRequest } from '../../server/fill/createFillRequest';
import { runTransaction } from '../../server/sync/runTransaction';
import { findNextShow } from './bandShows';
import { listRecurringDates } from './recurrence';
import type { SeedContext } from './SeedContext';
import type { SeedRole } from './testLogins';

async function sendRequest(
  { server, userIds }: SeedContext,
  role: SeedRole,
  fields: Omit<NewFillRequest, 'id'>,
): Promise<void> {
  await runTransaction(server, userIds[role], transaction =>
    createFillRequest(transaction, userIds[role], {
      id: randomUUID(),
      ...fields,
    }),
  );
}

/** The leader needs a guitarist for a brunch, and the soloist is free. */
async function seedLeaderRequest(context: SeedContext): Promise<void> {
  const { userIds, pushChanges } = context;
  const show = findNextShow(context, 'pier-17');
  await pushChanges('soloist', [
    buildAvailabilityChange(userIds.soloist, show.date, 'available'),
  ]);
  await sendRequest(context, 'leader', {
    showId: show.id,
    instrument: 'guitar',
    payCents: 12_500,
    message: 'Standards and bossa, three easy sets. I’ll bring charts.',
  });
}

/** The soloist needs a rhythm section on a Monday, when neither side player has a show. */
async function seedSoloistRequests(context: SeedContext): Promise<void> {
  const { today, timeZone, userIds, pushChanges } = context;
  const [date] = listRecurringDates(today, {
    weekday: 1,
    intervalWeeks: 1,
  }).filter(monday => monday > today);
  const showId = 'record-release';
  await pushChanges('soloist', [
    buildUpsert('venue', 'third-floor', { name: 'Third Floor' }),
    buildUpsert('show', showId, {
      title: 'Record release',
      venueId: 'third-floor',
      date,
      setStart: '19:30',
      setEnd: '21:00',
      timeZone,
      feeCents: 70_000,
    }),
  ]);
  const parts = [
    ['bassist', 'bass'],
    ['drummer', 'drums'],
  ] as const;
  for (const [role, instrument] of parts) {
    await pushChanges(role, [
      buildAvailabilityChange(userIds[role], date, 'available'),
    ]);
    await sendRequest(context, 'soloist', {
      showId,
      instrument,
      payCents: 17_500,
      message: 'Ten originals with number charts. Soundcheck at 5:30.',
    });
  }
}

export async function seedFillRequests(context: SeedContext): Promise<void> {
  await seedLeaderRequest(context);
  await seedSoloistRequests(context);
}
