import { randomUUID } from 'node:crypto';
import { getLineupMemberId } from '../../../model/lineup/lineupMember';
import { buildUpsert } from '../../../model/sync/change';
import { createBookedShow } from '../../support/bookedShow';
import { renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

/** Opens a show whose lineup includes Walt, who has no account. */
async function openShowWithContact() {
  const { priya, showId } = await createBookedShow(server);
  const contactId = randomUUID();
  await priya.saveChanges(
    buildUpsert('contact', contactId, { name: 'Walt' }),
    buildUpsert('lineupMember', getLineupMemberId(showId, contactId), {
      showId,
      contactId,
    }),
  );
  const app = await renderSignedInApp(server, priya);
  await app.pressControl(/^Blue Room, /);
  return app;
}

test('changing the date names the players who cannot be notified', async () => {
  const app = await openShowWithContact();
  await app.pressControl('Edit show');

  await app.pickDateOrTime('Date', '2027-01-22');

  expect(
    await app.findByText('Walt isn’t on Gigtill, so tell them yourself.'),
  ).toBeVisible();
});

test('cancelling names the players who cannot be notified', async () => {
  const app = await openShowWithContact();

  await app.pressControl('Cancel show');

  expect(await app.findByText(/Walt isn’t on Gigtill/)).toBeVisible();
});

test('Home marks a show that a player withdrew from', async () => {
  const { priya, dana, danaSlotId } = await createBookedShow(server);
  await dana.saveChanges(
    buildUpsert('lineupMember', danaSlotId, { status: 'declined' }),
  );

  const app = await renderSignedInApp(server, priya);

  expect(await app.findByText('Needs a sub')).toBeVisible();
});

test('Payouts names the invited players who have no payout', async () => {
  const { priya } = await createBookedShow(server);
  const app = await renderSignedInApp(server, priya);
  await app.pressControl(/^Blue Room, /);

  await app.pressControl('Payouts');

  expect(
    await app.findByLabelText('No payout until they confirm, Marcus'),
  ).toBeVisible();
});
