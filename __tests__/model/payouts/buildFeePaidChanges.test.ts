import {
  buildFeePaidChanges,
  buildFeeUnpaidChanges,
} from '../../../model/payouts/buildFeePaidChanges';
import { getFeeEntryId } from '../../../model/settlement/generatedIds';
import { buildUpsert } from '../../../model/sync/change';
import { buildNewShow } from '../../support/changes';
import { createLocalRecords } from '../../support/localRecords';

/** A completed $3,000 show on 2026-12-12. */
function createWedding() {
  const { getTables, saveChanges } = createLocalRecords();
  const show = buildNewShow({ date: '2026-12-12', feeCents: 300_000 });
  const showId = show.recordId;
  saveChanges(show);
  return {
    raiseFee: () =>
      saveChanges(buildUpsert('show', showId, { feeCents: 320_000 })),
    editFeeEntry: fields =>
      saveChanges(buildUpsert('moneyEntry', getFeeEntryId(showId), fields)),
    sendInvoice: () =>
      saveChanges(
        buildUpsert('invoice', 'invoice-1', {
          showId,
          lines: [{ label: 'Performance', amountCents: 300_000 }],
          dueDate: '2027-01-12',
          showFeeCents: 300_000,
          status: 'sent',
        }),
      ),
    markPaid: () =>
      saveChanges(...buildFeePaidChanges(getTables(), showId, '2027-01-05')),
    markUnpaid: () =>
      saveChanges(...buildFeeUnpaidChanges(getTables(), showId)),
    getInvoiceStatus: () => getTables().invoice.getById('invoice-1').status,
    listIncome: () =>
      getTables()
        .moneyEntry.listAll()
        .map(
          entry =>
            `${entry.isAwaitingPayment ? 'owed' : entry.date} ${entry.amountCents}`,
        )
        .sort(),
  };
}

test('marking the fee paid marks its sent invoice paid', () => {
  const wedding = createWedding();
  wedding.sendInvoice();

  wedding.markPaid();

  expect(wedding.getInvoiceStatus()).toBe('paid');
  expect(wedding.listIncome()).toEqual(['2027-01-05 300000']);
});

test('an invoiced fee entry that the user edited is paid with its invoice', () => {
  const wedding = createWedding();
  wedding.sendInvoice();
  wedding.editFeeEntry({ amountCents: 290_000 });

  wedding.markPaid();

  expect(wedding.listIncome()).toEqual(['2027-01-05 290000']);
});

test('a raise after the invoice stays owed when the invoice is paid', () => {
  const wedding = createWedding();
  wedding.sendInvoice();
  wedding.raiseFee();

  wedding.markPaid();

  expect(wedding.listIncome()).toEqual(['2027-01-05 300000', 'owed 20000']);
});

test('"Not paid yet" returns a paid invoice to sent', () => {
  const wedding = createWedding();
  wedding.sendInvoice();
  wedding.markPaid();

  wedding.markUnpaid();

  expect(wedding.getInvoiceStatus()).toBe('sent');
  expect(wedding.listIncome()).toEqual(['owed 300000']);
});

test('"Not paid yet" after a paid raise leaves the original fee received', () => {
  const wedding = createWedding();
  wedding.raiseFee();
  wedding.markPaid();

  wedding.markUnpaid();

  expect(wedding.listIncome()).toEqual(['2026-12-12 300000', 'owed 20000']);
});
