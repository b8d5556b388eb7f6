import { renderSignedInApp, type RenderedApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { signUpUser } from '../support/testUser';

const server = setUpTestServer();

async function addEntry(
  app: RenderedApp,
  kind: string,
  amount: string,
  note: string,
) {
  await app.pressControl('Add Money');
  await app.pressControl(kind);
  await app.typeText('Amount', amount);
  await app.typeText('Note', note);
  await app.pressControl('Save');
}

test('check 5: tips and guitar strings are categorized, and the year nets 110.00', async () => {
  const app = await renderSignedInApp(server, await signUpUser(server, 'Theo'));

  await addEntry(app, 'Income', '150.00', 'tips');
  await addEntry(app, 'Expense', '40.00', 'guitar strings');
  await app.pressControl('Money tab');
  await app.pressControl('Year');

  expect(app.getByLabelText('tips, Tips · Jan 8, +$150.00')).toBeVisible();
  expect(
    app.getByLabelText('guitar strings, Gear · Jan 8, −$40.00'),
  ).toBeVisible();
  expect(app.getByLabelText('2027: $110.00')).toBeVisible();
});

test('check 7: an expense added offline appears once on a second device after reconnecting', async () => {
  const theo = await signUpUser(server, 'Theo');
  const tablet = await renderSignedInApp(server, theo);
  await tablet.pressControl('Money tab');
  const phone = await renderSignedInApp(server, theo);

  phone.services.isOnline.setValue(false);
  await addEntry(phone, 'Expense', '18', 'parking');
  await phone.findByText('Offline · 1 change on this phone');
  phone.services.isOnline.setValue(true);
  await phone.findByText('All changes saved');

  expect(
    await tablet.findAllByLabelText('parking, Travel · Jan 8, −$18.00'),
  ).toHaveLength(1);
});
