import { buildUpsert } from '../../../model/sync/change';
import { buildNewEntry } from '../../support/changes';
import { renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function openNewEntry() {
  const theo = await signUpUser(server, 'Theo');
  const app = await renderSignedInApp(server, theo);
  await app.pressControl('Add Money');
  return { app, theo };
}

test.each([
  ['0', 'Enter an amount above $0.'],
  ['-5', 'Enter an amount, like 150 or 150.50.'],
  ['1.005', 'Enter an amount, like 150 or 150.50.'],
  ['1000000.01', 'Enter $1,000,000 or less.'],
])('the amount %p is refused with %p', async (amount, message) => {
  const { app } = await openNewEntry();

  await app.typeText('Amount', amount);
  await app.pressControl('Save');

  expect(await app.findByText(message)).toBeVisible();
});

test('closing a changed draft asks first, and "Keep editing" keeps the text', async () => {
  const { app } = await openNewEntry();
  await app.typeText('Note', 'tip jar');

  await app.pressControl('Close');
  await app.answerDialog('Keep editing');

  expect(app.getByLabelText('Note')).toHaveDisplayValue('tip jar');
});

test('a failed storage write is reported and keeps the draft', async () => {
  const { app, theo } = await openNewEntry();
  jest
    .spyOn(app.services.openStorage(`account-${theo.userId}`), 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await app.typeText('Amount', '75');

  await app.pressControl('Save');
  await app.findByText(/Your phone couldn’t store this change/);
  await app.answerDialog('OK');

  expect(app.getByLabelText('Amount')).toHaveDisplayValue('75');
});

test('saving a draft keeps a field that another device changed meanwhile', async () => {
  const theo = await signUpUser(server, 'Theo');
  const entry = buildNewEntry({ note: 'strings' });
  await theo.saveChanges(entry);
  const app = await renderSignedInApp(server, theo);
  await app.pressControl('Money tab');
  await app.pressControl(/^strings/);

  await theo.saveChanges(
    buildUpsert('moneyEntry', entry.recordId, { note: 'bass strings' }),
  );
  await app.typeText('Amount', '55');
  await app.pressControl('Save');

  expect(
    await app.findByLabelText('bass strings, Gear · Jan 5, −$55.00'),
  ).toBeVisible();
});
