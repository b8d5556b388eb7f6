import { buildUpsert, type Change } from '../../model/sync/change';
import { listRecurringDates, varyAmount } from './recurrence';
import type { SeedContext } from './SeedContext';

const RESIDENCIES = [
  {
    venueId: 'kettle-cork',
    name: 'Kettle & Cork',
    weekday: 4,
    intervalWeeks: 1,
    setStart: '19:00',
    setEnd: '21:00',
    feeCents: 15_000,
  },
  {
    venueId: 'cafe-senor',
    name: 'Café Señor',
    weekday: 6,
    intervalWeeks: 3,
    setStart: '18:30',
    setEnd: '21:30',
    feeCents: 22_500,
  },
];

export async function seedSoloShows({
  today,
  timeZone,
  pushChanges,
}: SeedContext): Promise<void> {
  const changes: Change[] = [];
  for (const { name, weekday, intervalWeeks, ...fields } of RESIDENCIES) {
    changes.push(buildUpsert('venue', fields.venueId, { name }));
    listRecurringDates(today, { weekday, intervalWeeks }).forEach(
      (date, index) => {
        const showId = `${fields.venueId}-${date}`;
        changes.push(
          buildUpsert('show', showId, { ...fields, date, timeZone }),
        );
        if (date < today) {
          const note = index % 3 === 0 ? 'Sold CDs and a shirt' : 'Tip jar';
          const amountCents = varyAmount(6_000, index, 100);
          changes.push(
            buildUpsert('moneyEntry', `extra-${showId}`, {
              kind: 'income',
              showId,
              date,
              note,
              amountCents,
            }),
          );
        }
      },
    );
  }
  await pushChanges('soloist', changes);
}
