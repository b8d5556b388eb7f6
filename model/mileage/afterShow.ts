import { z } from 'zod';
import { amountCentsSchema, milesSchema } from '../common/fieldSchemas';
import type { MoneyEntryFields } from '../money/moneyEntry';
import type { Show } from '../shows/show';
import { buildUpsert, type Change } from '../sync/change';
import { calculateMileageCents, MILEAGE_FIELDS } from './mileage';
import { buildRoundTripChanges, type RoundTripTables } from './roundTrips';

/** A musician may type 0 for a night without tips, which is the same as leaving the field blank. */
function allowBlankOrZero(schema: z.ZodNumber): z.ZodType<number | null> {
  return z.preprocess(value => (value === 0 ? null : value), schema.nullable());
}

export const afterShowSchema = z.object({
  tipsCents: allowBlankOrZero(amountCentsSchema),
  merchCents: allowBlankOrZero(amountCentsSchema),
  miles: allowBlankOrZero(milesSchema),
});

export type AfterShowValues = z.output<typeof afterShowSchema>;

/** Returns an entry on the show's date for each of `values` that is given, and remembers the round trip. */
export function buildAfterShowChanges(
  tables: RoundTripTables,
  show: Show,
  { tipsCents, merchCents, miles }: AfterShowValues,
  generateId: () => string,
): Change[] {
  const changes: Change[] = [];
  const addEntry = (fields: Partial<MoneyEntryFields>): void => {
    changes.push(
      buildUpsert('moneyEntry', generateId(), {
        showId: show.id,
        date: show.date,
        ...fields,
      }),
    );
  };

  if (tipsCents !== null) {
    addEntry({ kind: 'income', category: 'tips', amountCents: tipsCents });
  }
  if (merchCents !== null) {
    addEntry({ kind: 'income', category: 'merch', amountCents: merchCents });
  }
  if (miles !== null) {
    addEntry({
      ...MILEAGE_FIELDS,
      note: 'Round trip to the show',
      miles,
      amountCents: calculateMileageCents(miles, show.date),
    });
    changes.push(
      ...buildRoundTripChanges(
        tables,
        { showId: show.id, venueId: null },
        miles,
      ),
    );
  }
  return changes;
}
