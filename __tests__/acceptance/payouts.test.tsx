import { createCompletedShow } from '../support/payouts';
import { renderSignedInApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('check 9: marking a payout paid lowers what the leader owes and gives the side player income', async () => {
  const { priya, dana } = await createCompletedShow(server);
  const danaApp = await renderSignedInApp(server, dana);
  await danaApp.findByLabelText('Owed to you, $250.00');
  await danaApp.pressControl('Money tab');
  const priyaApp = await renderSignedInApp(server, priya);

  await priyaApp.pressControl('You owe, $750.00');
  await priyaApp.pressControl(/^Dana, Owed/);
  await priyaApp.pressControl('Mark paid');
  await priyaApp.pressControl('Confirm');
  await priyaApp.findByLabelText(/^Dana, Paid/);
  await priyaApp.pressControl('Back');

  expect(await priyaApp.findByLabelText('You owe, $500.00')).toBeVisible();
  expect(
    await danaApp.findByLabelText('Blue Room, Show · Jan 16, +$250.00'),
  ).toBeVisible();
});
