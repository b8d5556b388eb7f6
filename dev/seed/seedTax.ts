import { addDaysToIsoDate, getIsoYear } from '../../model/common/isoDate';
import {
  calculateMileageCents,
  MILEAGE_FIELDS,
} from '../../model/mileage/mileage';
import { buildUpsert } from '../../model/sync/change';
import { listPaymentPeriods } from '../../model/tax/paymentPeriods';
import { listBandShows } from './bandShows';
import type { SeedContext } from './SeedContext';
import type { SeedRole } from './testLogins';

interface Taxpayer {
  role: SeedRole;
  milesByVenueId: Record<string, number>;
  /** For each of the four periods. */
  paymentsCents: number[];
}

const TAXPAYERS: Taxpayer[] = [
  {
    role: 'leader',
    milesByVenueId: {
      'blue-room': 14,
      lantern: 9.5,
      'pier-17': 38,
      'cedar-hall': 52,
    },
    paymentsCents: [2_400_00, 1_500_00, 2_400_00, 3_000_00],
  },
  {
    role: 'bassist',
    milesByVenueId: {
      'blue-room': 22,
      lantern: 18,
      'pier-17': 41.5,
      'cedar-hall': 64,
    },
    paymentsCents: [1_100_00, 800_00, 1_100_00, 1_500_00],
  },
];

export async function seedTax({
  today,
  pushChanges,
}: SeedContext): Promise<void> {
  const pastShows = listBandShows(today).filter(show => show.date < today);
  const currentYear = getIsoYear(today);
  const pastPeriods = [currentYear - 2, currentYear - 1, currentYear]
    .flatMap(listPaymentPeriods)
    .filter(period => period.dueDate < today);

  for (const { role, milesByVenueId, paymentsCents } of TAXPAYERS) {
    const drives = pastShows.map(({ id, date, fields }) => {
      const miles = milesByVenueId[String(fields.venueId)];
      return buildUpsert('moneyEntry', `miles-${role}-${id}`, {
        ...MILEAGE_FIELDS,
        showId: id,
        date,
        note: 'Round trip to the show',
        miles,
        amountCents: calculateMileageCents(miles, date),
      });
    });
    const payments = pastPeriods.map(({ number, startDate, dueDate }) =>
      buildUpsert('taxPayment', `tax-${role}-${dueDate}`, {
        taxYear: getIsoYear(startDate),
        date: addDaysToIsoDate(dueDate, -1),
        amountCents: paymentsCents[number - 1],
        note: 'IRS Direct Pay',
      }),
    );
    await pushChanges(role, [...drives, ...payments]);
  }
}
