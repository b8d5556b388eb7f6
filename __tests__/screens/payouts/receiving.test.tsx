import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { getFeeEntryId } from '../../../model/settlement/generatedIds';
import { buildUpsert } from '../../../model/sync/change';
import { buildNewEntry, buildNewShow } from '../../support/changes';
import {
  createPayoutShow,
  createCompletedShow,
  pullNetCents,
} from '../../support/payouts';
import { renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function renderWithUnpaidLesson() {
  const theo = await signUpUser(server, 'Theo');
  await theo.saveChanges(
    buildNewEntry({ kind: 'income', note: 'Lesson', isAwaitingPayment: true }),
  );
  return renderSignedInApp(server, theo);
}

test('a deposit is recorded as income of its show', async () => {
  const { priya } = await createPayoutShow(server);
  const app = await renderSignedInApp(server, priya);
  await app.pressControl(/^Blue Room/);

  await app.pressControl('Record deposit');
  await app.typeText('Amount', '300');
  await app.pressControl('Save');

  expect(
    await app.findByLabelText('Blue Room deposit, Show · Jan 8, +$300.00'),
  ).toBeVisible();
});

test('"Not paid yet" makes a completed show’s fee owed', async () => {
  const { priya } = await createCompletedShow(server);
  const app = await renderSignedInApp(server, priya);
  await app.pressControl(/^You owe, /);
  await app.pressControl(/^Dana, /);
  await app.pressControl('Open show');

  await app.pressControl('Not paid yet');

  expect(
    await app.findByLabelText(
      'Blue Room, Show · Jan 15, Not paid yet, $1,000.00',
    ),
  ).toBeVisible();
});

test('a fee marked paid from its show becomes income on the paid date', async () => {
  const { priya, showId } = await createCompletedShow(server);
  await priya.saveChanges(
    buildUpsert('moneyEntry', getFeeEntryId(showId), {
      isAwaitingPayment: true,
    }),
  );
  const app = await renderSignedInApp(server, priya);
  await app.pressControl('Owed to you, $1,000.00');
  await app.pressControl(/^Blue Room, Owed/);
  await app.pressControl('Open show');

  await app.pressControl('Mark paid');
  await app.pressControl('Confirm');

  expect(
    await app.findByLabelText('Blue Room, Show · Jan 16, +$1,000.00'),
  ).toBeVisible();
});

test('income marked paid in Owed to You leaves the list', async () => {
  const app = await renderWithUnpaidLesson();
  await app.pressControl('Owed to you, $40.00');
  await app.pressControl(/^Lesson, Owed/);

  await app.pressControl('Mark paid');
  await app.pressControl('Confirm');

  expect(await app.findByText('Nobody owes you')).toBeVisible();
});

test('turning off "Not paid yet" in the entry editor dates the income today', async () => {
  const app = await renderWithUnpaidLesson();
  await app.pressControl('Money tab');
  await app.pressControl(/^Lesson, /);

  await app.pressControl('Not paid yet');
  await app.pressControl('Save');

  expect(
    await app.findByLabelText('Lesson, Lessons · Jan 8, +$40.00'),
  ).toBeVisible();
});

test('marking an invoiced fee paid in the entry editor marks the invoice paid', async () => {
  const { priya, showId } = await createCompletedShow(server);
  await priya.saveChanges(
    buildUpsert('invoice', randomUUID(), {
      showId,
      lines: [{ label: 'Performance', amountCents: 100_000 }],
      dueDate: '2027-02-15',
      status: 'sent',
    }),
  );
  const app = await renderSignedInApp(server, priya);
  await app.pressControl('Money tab');
  await app.pressControl(/^Blue Room, Show/);

  await app.pressControl('Mark invoice paid');
  await app.pressControl('Confirm');

  await waitFor(async () =>
    expect(await priya.pullRecords('invoice')).toMatchObject([
      { status: 'paid', paidDate: '2027-01-16' },
    ]),
  );
});

test('a member paid by the venue gets income by marking it received', async () => {
  const { dana } = await createCompletedShow(server, {
    paymentRole: 'paidByVenue',
  });
  const app = await renderSignedInApp(server, dana);
  await app.pressControl('Owed to you, $250.00');
  await app.pressControl(/^Blue Room, Owed/);

  await app.pressControl('Mark received');
  await app.pressControl('Save');

  await app.findByText('Nobody owes you');
  await waitFor(async () => expect(await pullNetCents(dana)).toBe(25_000));
});

test('a payer is told how much of their payout they pass on', async () => {
  const { dana } = await createCompletedShow(server, { paymentRole: 'payer' });
  const app = await renderSignedInApp(server, dana);
  await app.pressControl('Owed to you, $750.00');

  await app.pressControl(/^Blue Room, Owed/);

  expect(
    await app.findByText('As the payer, you pass $500.00 on to the band.'),
  ).toBeVisible();
});

/** Opens the show that owes Dana $250, whose own $200 copy of it has completed too. */
async function openShowWithCompletedCopy() {
  const { dana } = await createCompletedShow(server);
  await dana.saveChanges(buildNewShow({ title: 'My copy', feeCents: 20_000 }));
  const app = await renderSignedInApp(server, dana);
  await app.pressControl('Owed to you, $250.00');
  await app.pressControl(/^Blue Room, Owed/);
  await app.pressControl('Open show');
  await app.findByText('Your copy counts $200.00 as already paid to you.');
  return app;
}

async function mergeCopy(app: RenderedApp) {
  await app.pressControl('Merge My copy');
  await app.answerDialog('Merge');
  await waitFor(() =>
    expect(app.queryByLabelText('Merge My copy')).not.toBeOnTheScreen(),
  );
  await app.pressControl('Back');
}

test('a merged fee that was received reduces what is owed', async () => {
  const app = await openShowWithCompletedCopy();

  await mergeCopy(app);

  expect(await app.findByLabelText('Total: $50.00')).toBeVisible();
  expect(
    app.getByText('You’ve already recorded $200.00 of it for this show.'),
  ).toBeVisible();
});

test('"Not paid yet" before a merge leaves the whole pay owed', async () => {
  const app = await openShowWithCompletedCopy();
  await app.pressControl('Not paid yet');
  await waitFor(() =>
    expect(app.queryByLabelText('Not paid yet')).not.toBeOnTheScreen(),
  );

  await mergeCopy(app);

  expect(await app.findByLabelText('Total: $250.00')).toBeVisible();
});
