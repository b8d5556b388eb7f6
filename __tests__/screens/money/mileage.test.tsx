import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { buildUpsert } from '../../../model/sync/change';
import { buildNewShow } from '../../support/changes';
import { renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function openMilesEntry() {
  const theo = await signUpUser(server, 'Theo');
  const app = await renderSignedInApp(server, theo);
  await app.pressControl('Add Money');
  await app.pressControl('Miles');
  return { app, theo };
}

async function openAfterShowForm(roundTripMiles: number | null) {
  const theo = await signUpUser(server, 'Theo');
  const venue = buildUpsert('venue', randomUUID(), {
    name: 'Blue Room',
    roundTripMiles,
  });
  await theo.saveChanges(
    venue,
    buildNewShow({ date: '2027-01-08', venueId: venue.recordId }),
  );
  const app = await renderSignedInApp(server, theo);
  await app.pressControl(/^Blue Room/);
  await app.pressControl('Tips, merch and miles');
  return { app, theo };
}

test('miles are saved as a travel expense at the rate for the chosen date', async () => {
  const { app, theo } = await openMilesEntry();

  await app.typeText('Miles driven', '100');
  await app.pickDateOrTime('Date', '2026-03-01');
  await app.pressControl('Save');

  await waitFor(async () =>
    expect(await theo.pullRecords('moneyEntry')).toMatchObject([
      {
        category: 'travel',
        travelType: 'mileage',
        miles: 100,
        amountCents: 72_50,
      },
    ]),
  );
});

test('blank miles are refused', async () => {
  const { app } = await openMilesEntry();

  await app.pressControl('Save');

  expect(await app.findByText('Enter miles, like 42 or 42.5.')).toBeVisible();
});

test('the form says when it uses the last known rate', async () => {
  const { app } = await openMilesEntry();

  expect(
    app.getByText(/doesn’t have the IRS mileage rate for 2027/),
  ).toBeVisible();
});

test('the after-show form records tips, merch and miles on the show', async () => {
  const { app } = await openAfterShowForm(null);

  await app.typeText('Tips', '85');
  await app.typeText('Merch', '40');
  await app.typeText('Round trip miles', '25');
  await app.pressControl('Save');

  expect(
    await app.findByLabelText('Blue Room, Tips · Jan 8, +$85.00'),
  ).toBeVisible();
  expect(app.getByLabelText('Blue Room, Merch · Jan 8, +$40.00')).toBeVisible();
  expect(
    app.getByLabelText('Round trip to the show, Travel · Jan 8, −$19.00'),
  ).toBeVisible();
});

test('the after-show form remembers the venue’s round trip', async () => {
  const { app, theo } = await openAfterShowForm(null);

  await app.typeText('Round trip miles', '25');
  await app.pressControl('Save');

  await waitFor(async () =>
    expect(await theo.pullRecords('venue')).toMatchObject([
      { roundTripMiles: 25 },
    ]),
  );
});

test('the after-show form starts with the remembered round trip', async () => {
  const { app } = await openAfterShowForm(14.5);

  expect(await app.findByLabelText('Round trip miles')).toHaveDisplayValue(
    '14.5',
  );
});

test('the after-show form does not offer a drive that is already recorded', async () => {
  const { app } = await openAfterShowForm(14.5);
  await app.pressControl('Save');

  await app.pressControl('Tips, merch and miles');

  expect(await app.findByLabelText('Round trip miles')).toHaveDisplayValue('');
});
