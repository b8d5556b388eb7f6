import { buildExpense, buildIncome } from '../support/changes';
import { renderSignedInApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { signUpUser } from '../support/testUser';

const server = setUpTestServer();

async function openTaxWithFirstQuarterProfit() {
  const theo = await signUpUser(server, 'Theo');
  await theo.saveChanges(
    buildIncome(10_400_00, '2027-01-02'),
    buildExpense(400_00, '2027-01-05'),
  );
  const app = await renderSignedInApp(server, theo);
  await app.pressControl('Money tab');
  await app.pressControl('Tax');
  return app;
}

test('check 6: a Q1 net of 10,000.00 gives SE tax of 1,413.00 and an estimate of 2,613.00', async () => {
  const app = await openTaxWithFirstQuarterProfit();

  expect(
    await app.findByLabelText('Q1 · Jan – Mar, Due Apr 15, 2027, $2,613.00'),
  ).toBeVisible();
  expect(app.getByLabelText('Self-employment tax: $1,413.00')).toBeVisible();
});

test('check 6: the calendar quarter gives the same figures', async () => {
  const app = await openTaxWithFirstQuarterProfit();

  await app.pressControl('Calendar quarters');
  await app.pressControl('Q1 · Jan – Mar, Net $10,000, $2,613.00');

  expect(app.getByLabelText('Self-employment tax: $1,413.00')).toBeVisible();
});
