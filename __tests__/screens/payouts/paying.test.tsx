import { waitFor } from '@testing-library/react-native';
import {
  createPayoutShow,
  payOwedPayouts,
  createCompletedShow,
  pullNetCents,
} from '../../support/payouts';
import { renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

/** Opens the Payouts screen of the upcoming show. */
async function openPayouts(user) {
  const app = await renderSignedInApp(server, user);
  await app.pressControl(/^Blue Room/);
  await app.pressControl('Payouts');
  return app;
}

/** Opens Dana's row in the leader's You Owe list, on the morning after the show. */
async function openOwedPayout() {
  const { priya } = await createCompletedShow(server);
  const app = await renderSignedInApp(server, priya);
  await app.pressControl(/^You owe, /);
  await app.pressControl(/^Dana, Owed/);
  return app;
}

test.each([
  ['Cash App', 'https://cash.app/$danabass/250.00'],
  ['PayPal', 'https://paypal.me/danaw/250.00USD'],
])(
  'Pay opens %s with the amount and sets the payout pending',
  async (name, expectedUrl) => {
    const app = await openOwedPayout();

    await app.pressControl(`Pay with ${name}`);

    await app.findByLabelText(/^Dana, Pending/);
    await waitFor(() =>
      expect(app.services.links.openedUrls).toEqual([expectedUrl]),
    );
  },
);

test('returning from the payment app asks whether to mark the payout paid', async () => {
  const app = await openOwedPayout();
  await app.pressControl('Pay with Cash App');
  await waitFor(() => expect(app.services.links.openedUrls).toHaveLength(1));
  await app.findByLabelText(/^Dana, Pending/);

  app.services.isForeground.setValue(false);
  app.services.isForeground.setValue(true);
  await app.answerDialog('Mark paid');

  expect(
    await app.findByText('You paid $250.00 with Cash App on Jan 16, 2027.'),
  ).toBeVisible();
});

test('a pending payout can be marked paid without leaving the foreground', async () => {
  const app = await openOwedPayout();
  await app.pressControl('Pay with PayPal');
  await app.findByText('Mark paid?');

  await app.pressControl('Mark paid');
  await app.pressControl('Confirm');

  expect(
    await app.findByText('You paid $250.00 with PayPal on Jan 16, 2027.'),
  ).toBeVisible();
});

test('a payment that was not sent is owed again', async () => {
  const app = await openOwedPayout();
  await app.pressControl('Pay with PayPal');

  await app.pressControl('Not sent');

  expect(await app.findByLabelText(/^Dana, Owed/)).toBeVisible();
});

test('when the link cannot open, the handle and amount can be copied', async () => {
  const app = await openOwedPayout();
  app.services.links.outcome.setValue('fails');
  await app.pressControl('Pay with Cash App');
  await app.findByText('Couldn’t open the payment app');

  await app.pressControl('Copy $danabass');
  await app.pressControl('Copy $250.00');

  expect(app.services.clipboard.copiedTexts).toEqual(['$danabass', '250.00']);
});

test('a payout is recorded with the chosen date', async () => {
  const app = await openOwedPayout();

  await app.pressControl('Mark paid');
  await app.pickDateOrTime('Date paid', '2027-01-15');
  await app.pressControl('Confirm');

  expect(
    await app.findByText('You paid $250.00 in cash on Jan 15, 2027.'),
  ).toBeVisible();
});

test('a payment cannot be dated in the future', async () => {
  const app = await openOwedPayout();

  await app.pressControl('Mark paid');
  await app.pickDateOrTime('Date paid', '2027-01-17');

  expect(app.getByText('Choose today or an earlier date.')).toBeVisible();
  expect(app.getByLabelText('Confirm')).toBeDisabled();
});

test('the whole band can be paid offline before the show completes', async () => {
  const { priya, marcus } = await createPayoutShow(server);
  const app = await openPayouts(priya);
  app.services.isOnline.setValue(false);

  await app.pressControl('Mark all paid');
  await app.pressControl('Confirm');
  await app.findByLabelText('You paid: $750.00');
  app.services.isOnline.setValue(true);

  await waitFor(async () => expect(await pullNetCents(marcus)).toBe(25_000));
});

test('an undone payment is owed again', async () => {
  const { priya } = await createCompletedShow(server);
  await payOwedPayouts(server, priya);
  const app = await renderSignedInApp(server, priya);
  await app.pressControl('You owe, $0.00');
  await app.pressControl(/^Dana, Paid/);

  await app.pressControl('Undo payment');
  await app.answerDialog('Undo');

  expect(await app.findByLabelText('Total: $250.00')).toBeVisible();
});

test('a payee sees only their own payout, and cannot mark it paid', async () => {
  const { marcus } = await createPayoutShow(server, { paymentRole: 'payer' });

  const app = await openPayouts(marcus);

  expect(
    await app.findByLabelText('You, Not due yet · From Dana, $250.00'),
  ).toBeVisible();
  expect(app.queryByLabelText(/^(Theo|Dana), |^Mark (all )?paid/)).toBeNull();
});

test('a payer has only the other players left to pay', async () => {
  const { dana } = await createPayoutShow(server, { paymentRole: 'payer' });

  const app = await openPayouts(dana);

  expect(await app.findByLabelText('Left to pay: $500.00')).toBeVisible();
  expect(
    app.getByLabelText('You, Not due yet · From Priya, $750.00'),
  ).toBeVisible();
});
