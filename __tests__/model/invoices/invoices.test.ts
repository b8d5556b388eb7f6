import { buildInvoiceDraft } from '../../../model/invoices/buildInvoiceDraft';
import { buildInvoicePaidChanges } from '../../../model/invoices/buildInvoicePaidChanges';
import { listInvoiceSummaries } from '../../../model/invoices/invoiceSummaries';
import { buildUpsert } from '../../../model/sync/change';
import {
  buildNewEntry,
  buildNewInvoice,
  buildNewShow,
} from '../../support/changes';
import { createLocalRecords } from '../../support/localRecords';

function buildDraftForShow(showFields = {}, today = '2027-01-08') {
  const { records, saveChanges, getTables } = createLocalRecords();
  saveChanges(
    buildUpsert('contact', 'rosa', { name: 'Rosa', email: 'rosa@example.com' }),
    buildUpsert('contact', 'ana', { name: 'Ana Alvarez' }),
    buildUpsert('venue', 'hall', {
      name: 'Cedar Hall',
      address: '23 Pike',
      contactId: 'rosa',
    }),
    buildNewShow({ venueId: 'hall', ...showFields }),
  );
  return buildInvoiceDraft(records.listAll('show')[0], getTables(), today);
}

/** A $600 show on January 15 whose sent invoice is due on January 29. */
function createInvoicedShow() {
  const local = createLocalRecords();
  const show = buildNewShow({ feeCents: 60_000 });
  local.saveChanges(show, buildNewInvoice(show.recordId, { status: 'sent' }));
  return { ...local, showId: show.recordId };
}

test('a draft bills the venue, to the attention of its contact', () => {
  expect(buildDraftForShow()).toMatchObject({
    billToName: 'Cedar Hall',
    billToDetails: 'Attn: Rosa\n23 Pike\nrosa@example.com',
  });
});

test('a draft bills the client when the show has one', () => {
  expect(buildDraftForShow({ clientContactId: 'ana' }).billToName).toBe(
    'Ana Alvarez',
  );
});

test.each([
  ['2027-01-08', '2027-01-29'],
  ['2027-03-01', '2027-03-15'],
])(
  'a draft written on %s for a January 15 show is due on %s',
  (today, expectedDueDate) => {
    expect(buildDraftForShow({}, today).dueDate).toBe(expectedDueDate);
  },
);

test.each([
  ['2027-01-29', 'sent'],
  ['2027-01-30', 'overdue'],
])('on %s an invoice due on January 29 is %s', (today, expectedState) => {
  const { getTables } = createInvoicedShow();

  expect(listInvoiceSummaries(getTables(), today)[0].state).toBe(expectedState);
});

test('a sent, unpaid invoice makes the completed show’s fee awaiting payment', () => {
  const { records, setTime } = createInvoicedShow();

  setTime('2027-01-17T09:00:00-06:00');

  expect(records.listAll('moneyEntry')).toMatchObject([
    { amountCents: 60_000, isAwaitingPayment: true },
  ]);
});

test('paying an invoice also settles a deposit that was still awaited', () => {
  const { records, saveChanges, getTables, showId } = createInvoicedShow();
  saveChanges(
    buildNewEntry({
      kind: 'income',
      category: 'show',
      showId,
      amountCents: 20_000,
      isAwaitingPayment: true,
    }),
  );

  const [invoice] = records.listAll('invoice');
  saveChanges(...buildInvoicePaidChanges(getTables(), invoice, '2027-01-08'));

  expect(records.listAll('moneyEntry')).toMatchObject([
    { amountCents: 20_000, date: '2027-01-08', isAwaitingPayment: false },
    { amountCents: 40_000, date: '2027-01-08', isAwaitingPayment: false },
  ]);
});
