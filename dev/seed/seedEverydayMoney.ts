import { randomUUID } from 'node:crypto';
import type { EntryKind } from '../../model/money/moneyEntry';
import { buildUpsert } from '../../model/sync/change';
import { listRecurringDates, varyAmount, type Recurrence } from './recurrence';
import type { SeedContext } from './SeedContext';
import type { SeedRole } from './testLogins';

interface RecurringEntry extends Recurrence {
  roles: SeedRole[];
  kind: EntryKind;
  note: string;
  typicalCents: number;
}

const ALL_ROLES: SeedRole[] = ['leader', 'bassist', 'drummer', 'soloist'];

const RECURRING_ENTRIES: RecurringEntry[] = [
  {
    roles: ALL_ROLES,
    kind: 'expense',
    note: 'Gas',
    typicalCents: 4_200,
    weekday: 1,
    intervalWeeks: 3,
  },
  {
    roles: ALL_ROLES,
    kind: 'expense',
    note: 'Parking downtown',
    typicalCents: 1_800,
    weekday: 5,
    intervalWeeks: 4,
    offsetWeeks: 1,
  },
  {
    roles: ALL_ROLES,
    kind: 'expense',
    note: 'Dinner before the show',
    typicalCents: 2_300,
    weekday: 3,
    intervalWeeks: 3,
  },
  {
    roles: ['leader', 'soloist'],
    kind: 'expense',
    note: 'Gaffer tape and batteries',
    typicalCents: 2_600,
    weekday: 2,
    intervalWeeks: 13,
    offsetWeeks: 4,
  },
  {
    roles: ['leader'],
    kind: 'expense',
    note: 'Booking agent commission',
    typicalCents: 22_000,
    weekday: 1,
    intervalWeeks: 8,
    offsetWeeks: 2,
  },
  {
    roles: ['bassist', 'soloist'],
    kind: 'expense',
    note: 'Strings',
    typicalCents: 3_400,
    weekday: 2,
    intervalWeeks: 6,
  },
  {
    roles: ['drummer'],
    kind: 'expense',
    note: 'Sticks and drumheads',
    typicalCents: 5_800,
    weekday: 2,
    intervalWeeks: 7,
  },
  {
    roles: ['leader', 'drummer', 'soloist'],
    kind: 'income',
    note: 'Private lessons',
    typicalCents: 18_000,
    weekday: 2,
    intervalWeeks: 1,
  },
  {
    roles: ['bassist'],
    kind: 'income',
    note: 'Demo session',
    typicalCents: 30_000,
    weekday: 4,
    intervalWeeks: 2,
  },
];

export async function seedEverydayMoney({
  today,
  pushChanges,
}: SeedContext): Promise<void> {
  for (const {
    roles,
    kind,
    note,
    typicalCents,
    ...recurrence
  } of RECURRING_ENTRIES) {
    const dates = listRecurringDates(today, recurrence).filter(
      date => date < today,
    );
    const stepCents = kind === 'income' ? 2_000 : 1;
    for (const role of roles) {
      await pushChanges(
        role,
        dates.map((date, index) =>
          buildUpsert('moneyEntry', randomUUID(), {
            kind,
            note,
            date,
            amountCents: varyAmount(typicalCents, index, stepCents),
          }),
        ),
      );
    }
  }
}
