import { renderInvoiceDocument } from '../../documents/invoiceDocument';
import { calculateInvoiceTotals } from '../../model/invoices/calculateInvoiceTotals';
import { DEFAULT_INVOICE_SETTINGS } from '../../model/invoices/invoiceSettings';
import {
  buildNewEntry,
  buildNewInvoice,
  buildNewShow,
} from '../support/changes';
import { extractHtmlText } from '../support/htmlText';
import { createLocalRecords, LOCAL_USER_ID } from '../support/localRecords';

/** Returns the text of a $600 invoice with a $200 deposit. */
function renderInvoiceText(invoiceFields = {}) {
  const { records, saveChanges } = createLocalRecords();
  const show = buildNewShow({ feeCents: 60_000 });
  const showId = show.recordId;
  saveChanges(
    show,
    buildNewEntry({
      kind: 'income',
      category: 'show',
      showId,
      amountCents: 20_000,
    }),
    buildNewInvoice(showId, invoiceFields),
  );
  const [invoice] = records.listAll('invoice');
  return extractHtmlText(
    renderInvoiceDocument({
      invoice,
      totals: calculateInvoiceTotals(
        invoice,
        records.listAll('moneyEntry'),
        LOCAL_USER_ID,
      ),
      show: records.listAll('show')[0],
      user: { name: 'Theo', payHandles: { cash: 'theo' } },
      settings: DEFAULT_INVOICE_SETTINGS,
    }),
  );
}

test('a deposit is subtracted from the balance due', () => {
  expect(renderInvoiceText()).toContain(
    'Total $600.00 Deposit received Jan 5, 2027 −$200.00 Balance due $400.00',
  );
});

test('an unpaid invoice says how to pay', () => {
  expect(renderInvoiceText()).toContain('How to pay Cash App: $theo');
});

test('a paid invoice lists its final payment and no balance', () => {
  expect(
    renderInvoiceText({ status: 'paid', paidDate: '2027-01-08' }),
  ).toContain('Payment received Jan 8, 2027 −$400.00 Balance due $0.00');
});

test.each([
  ['Café Señor', 'Café Señor'],
  ['=SUM(A1)', '=SUM(A1)'],
  ['<b>', '&lt;b&gt;'],
])('%s stays text in the payer, a line and the note', (text, expectedText) => {
  const invoiceText = renderInvoiceText({
    billToName: text,
    lines: [{ label: text, amountCents: 60_000 }],
    note: text,
  });

  expect(invoiceText).toContain(`Bill to ${expectedText}`);
  expect(invoiceText).toContain(`${expectedText} $600.00`);
  expect(invoiceText).toContain(`Note ${expectedText}`);
});
