import { buildNewEntry, buildNewShow } from '../support/changes';
import { extractHtmlText } from '../support/htmlText';
import { renderSignedInApp, type RenderedApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { signUpUser } from '../support/testUser';

const server = setUpTestServer();

/** Opens the invoice of a $600 show on January 15, which may have a deposit. */
async function openInvoice({ depositCents = 0 } = {}) {
  const theo = await signUpUser(server, 'Theo');
  const show = buildNewShow({ feeCents: 60_000 });
  await theo.saveChanges(show);
  if (depositCents > 0) {
    await theo.saveChanges(
      buildNewEntry({
        kind: 'income',
        category: 'show',
        showId: show.recordId,
        amountCents: depositCents,
      }),
    );
  }
  const app = await renderSignedInApp(server, theo);
  await app.pressControl(/^Blue Room/);
  await app.pressControl('Invoice');
  return app;
}

function listSharedNames(app: RenderedApp) {
  return app.services.sharing.sharedDocuments.map(({ name }) => name);
}

test('check 10: a show’s invoice opens in the share sheet as a PDF with the fee line and its number', async () => {
  const app = await openInvoice();

  await app.pressControl('Share PDF');
  await app.findByText('Sent');

  const [{ format, content }] = app.services.sharing.sharedDocuments;
  expect(format).toBe('pdf');
  expect(extractHtmlText(content)).toContain('Invoice number 1001');
  expect(extractHtmlText(content)).toContain('Performance fee $600.00');
});

test('the first invoice takes the start number that the user set', async () => {
  const app = await openInvoice();
  await app.pressControl('Edit how to pay');
  await app.typeText('Start numbers at', '2500');
  await app.pressControl('Save');

  await app.pressControl('Share PDF');

  expect(await app.findByText('Invoice 2500')).toBeVisible();
});

test('an invoice shared offline keeps its suffixed number after reconnecting', async () => {
  const app = await openInvoice();
  app.services.isOnline.setValue(false);
  await app.pressControl('Share PDF');
  await app.findByText('Sent');
  const [offlineName] = listSharedNames(app);

  app.services.isOnline.setValue(true);
  await app.findByText('All changes saved', { includeHiddenElements: true });
  await app.pressControl('Share PDF');

  expect(offlineName).toMatch(/^Invoice 1001-[0-9A-F]{4} Blue Room$/);
  expect(listSharedNames(app)).toEqual([offlineName, offlineName]);
});

test('an invoice stays a draft when the share sheet fails', async () => {
  const app = await openInvoice();
  app.services.sharing.outcome.setValue('fails');

  await app.pressControl('Share PDF');

  expect(await app.findByText('Couldn’t send the invoice')).toBeVisible();
  expect(app.getByText('Draft')).toBeVisible();
});

test('a paid invoice is in the books once, with its extra line and its deposit', async () => {
  const app = await openInvoice({ depositCents: 20_000 });
  await app.pressControl('Edit invoice');
  await app.pressControl('Add a line');
  await app.typeText('Line 2', 'PA rental');
  await app.typeText('Amount 2', '75.50');
  await app.pressControl('Save');
  await app.pressControl('Mark as sent');

  await app.pressControl('Mark paid');
  await app.pressControl('Confirm');
  await app.findByLabelText('Balance: $0');
  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.pressControl('Money tab');

  expect(await app.findByLabelText('Net: $675.50')).toBeVisible();
});

test('an invoice cannot be marked paid on a future date', async () => {
  const app = await openInvoice();
  await app.pressControl('Mark as sent');
  await app.pressControl('Mark paid');

  await app.pickDateOrTime('Date paid', '2028-01-08');

  expect(app.getByLabelText('Confirm')).toBeDisabled();
});

test('the invoice of a cancelled show says so', async () => {
  const app = await openInvoice();
  await app.pressControl('Back');
  await app.pressControl('Cancel show');
  await app.answerDialog('Cancel show');

  await app.pressControl('Invoice');

  expect(await app.findByText('This show is cancelled')).toBeVisible();
});
