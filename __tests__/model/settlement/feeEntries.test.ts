import { getFeeEntryId } from '../../../model/settlement/generatedIds';
import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { buildNewEntry, buildNewShow } from '../../support/changes';
import { createLocalRecords } from '../../support/localRecords';

/** A $3,000 show on 2026-12-12, seen from the first of that month. */
function createWedding(fields = {}) {
  const local = createLocalRecords('2026-12-01T12:00:00-06:00');
  const show = buildNewShow({
    date: '2026-12-12',
    feeCents: 300_000,
    ...fields,
  });
  const showId = show.recordId;
  local.saveChanges(show);
  return {
    ...local,
    showId,
    passShowDate: () => local.setTime('2026-12-13T09:00:00-06:00'),
    editShow: changes =>
      local.saveChanges(buildUpsert('show', showId, changes)),
    editFeeEntry: changes =>
      local.saveChanges(
        buildUpsert('moneyEntry', getFeeEntryId(showId), changes),
      ),
    addIncome: (amountCents, date, category = 'show') =>
      local.saveChanges(
        buildNewEntry({ kind: 'income', category, showId, amountCents, date }),
      ),
    saveInvoice: (totalCents, changes) =>
      local.saveChanges(
        buildUpsert('invoice', 'invoice-1', {
          showId,
          lines: [{ label: 'Performance', amountCents: totalCents }],
          dueDate: '2027-01-12',
          showFeeCents: 300_000,
          ...changes,
        }),
      ),
    /** Returns `[date or "owed", cents]` for each entry. */
    listIncome: () =>
      local.records
        .listAll('moneyEntry')
        .map(entry => [
          entry.isAwaitingPayment ? 'owed' : entry.date,
          entry.amountCents,
        ])
        .sort(),
  };
}

test('completion books the fee on the show’s date', () => {
  const wedding = createWedding();

  wedding.passShowDate();

  expect(wedding.listIncome()).toEqual([['2026-12-12', 300_000]]);
});

test.each(['draft', 'cancelled'])('a %s show never completes', status => {
  const wedding = createWedding({ status });

  wedding.passShowDate();

  expect(wedding.listIncome()).toEqual([]);
});

test.each([
  ['at UTC midnight', '23:00', '2026-12-13T00:00:00Z'],
  ['before local midnight', '23:00', '2026-12-12T23:59:00-08:00'],
  [
    'before a set that passes midnight ends',
    '01:00',
    '2026-12-13T00:30:00-08:00',
  ],
])(
  'a Los Angeles evening show does not complete %s',
  (_description, setEnd, time) => {
    const wedding = createWedding({ timeZone: 'America/Los_Angeles', setEnd });

    wedding.setTime(time);

    expect(wedding.listIncome()).toEqual([]);
  },
);

test('a deposit counts once, on its own date', () => {
  const wedding = createWedding();
  wedding.addIncome(100_000, '2026-06-10');

  wedding.passShowDate();

  expect(wedding.listIncome()).toEqual([
    ['2026-06-10', 100_000],
    ['2026-12-12', 200_000],
  ]);
});

test('a fee that the user also records after completion counts once', () => {
  const wedding = createWedding();
  wedding.passShowDate();

  wedding.addIncome(300_000, '2026-12-13');

  expect(wedding.listIncome()).toEqual([['2026-12-13', 300_000]]);
});

test('tips do not reduce the fee', () => {
  const wedding = createWedding();
  wedding.addIncome(5_000, '2026-12-12', 'tips');

  wedding.passShowDate();

  expect(wedding.listIncome()).toContainEqual(['2026-12-12', 300_000]);
});

test('a balance that was "Not paid yet" lands in the year in which it is paid', () => {
  const wedding = createWedding();
  wedding.addIncome(100_000, '2026-06-10');
  wedding.passShowDate();
  wedding.editFeeEntry({ isAwaitingPayment: true });

  wedding.editFeeEntry({ isAwaitingPayment: false, date: '2027-01-26' });

  expect(wedding.listIncome()).toEqual([
    ['2026-06-10', 100_000],
    ['2027-01-26', 200_000],
  ]);
});

test.each([
  { feeCents: 100_000 },
  { status: 'cancelled' },
  { date: '2026-12-05' },
])('a received fee is unchanged by %j', changes => {
  const wedding = createWedding();
  wedding.passShowDate();

  wedding.editShow(changes);

  expect(wedding.listIncome()).toEqual([['2026-12-12', 300_000]]);
});

test('a raise after the fee was received becomes a new amount owed', () => {
  const wedding = createWedding();
  wedding.passShowDate();

  wedding.editShow({ feeCents: 350_000 });

  expect(wedding.listIncome()).toEqual([
    ['2026-12-12', 300_000],
    ['owed', 50_000],
  ]);
});

test('an unpaid fee follows a change of fee', () => {
  const wedding = createWedding();
  wedding.passShowDate();
  wedding.editFeeEntry({ isAwaitingPayment: true });

  wedding.editShow({ feeCents: 250_000 });

  expect(wedding.listIncome()).toEqual([['owed', 250_000]]);
});

test('a fee entry that the user edited stays as they left it', () => {
  const wedding = createWedding();
  wedding.passShowDate();

  wedding.editFeeEntry({ amountCents: 280_000 });
  wedding.editShow({ notes: 'They paid short' });

  expect(wedding.listIncome()).toEqual([['2026-12-12', 280_000]]);
});

test('a fee entry that the user deleted stays deleted', () => {
  const wedding = createWedding();
  wedding.passShowDate();

  wedding.saveChanges(buildDelete('moneyEntry', getFeeEntryId(wedding.showId)));
  wedding.editShow({ notes: 'A gift to the couple' });

  expect(wedding.listIncome()).toEqual([]);
});

test('deleting a show keeps its received fee and drops what was still owed', () => {
  const wedding = createWedding();
  wedding.passShowDate();
  wedding.editShow({ feeCents: 350_000 });

  wedding.saveChanges(buildDelete('show', wedding.showId));

  expect(wedding.listIncome()).toEqual([['2026-12-12', 300_000]]);
});

test('an invoice sent after completion makes its total owed', () => {
  const wedding = createWedding();
  wedding.passShowDate();

  wedding.saveInvoice(320_000, { status: 'sent' });

  expect(wedding.listIncome()).toEqual([['owed', 320_000]]);
});

test('a paid invoice is in the books once, with its extras and deposit', () => {
  const wedding = createWedding();
  wedding.addIncome(100_000, '2026-06-10');
  wedding.saveInvoice(320_000, { status: 'sent' });
  wedding.passShowDate();

  wedding.saveInvoice(320_000, { status: 'paid', paidDate: '2027-01-26' });

  expect(wedding.listIncome()).toEqual([
    ['2026-06-10', 100_000],
    ['2027-01-26', 220_000],
  ]);
});

test('an invoice paid before the show is not booked again on completion', () => {
  const wedding = createWedding();
  wedding.saveInvoice(300_000, { status: 'paid', paidDate: '2026-12-01' });

  wedding.passShowDate();

  expect(wedding.listIncome()).toEqual([['2026-12-01', 300_000]]);
});

test('a raise after a paid invoice becomes a new amount owed', () => {
  const wedding = createWedding();
  wedding.passShowDate();
  wedding.saveInvoice(320_000, { status: 'paid', paidDate: '2026-12-13' });

  wedding.editShow({ feeCents: 310_000 });

  expect(wedding.listIncome()).toEqual([
    ['2026-12-13', 320_000],
    ['owed', 10_000],
  ]);
});
