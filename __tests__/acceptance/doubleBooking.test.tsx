import { buildNewShow } from '../support/changes';
import { renderSignedInApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { signUpUser } from '../support/testUser';

const server = setUpTestServer();

async function saveOverlappingShow() {
  const priya = await signUpUser(server, 'Priya');
  await priya.saveChanges(
    buildNewShow({
      title: 'Blue Room',
      date: '2027-01-15',
      setStart: '20:00',
      setEnd: '23:00',
    }),
  );
  const app = await renderSignedInApp(server, priya);
  await app.pressControl('Add Show');
  await app.typeText('Title', 'Late set');
  await app.pickDateOrTime('Date', '2027-01-15');
  await app.pickDateOrTime('Set start', '21:00');
  await app.pressControl('Save');
  return app;
}

test('check 3: a show at 21:00 conflicts with a booked show from 20:00 to 23:00', async () => {
  const app = await saveOverlappingShow();

  expect(await app.findByText('You’re already booked')).toBeVisible();
  expect(app.getByText('Blue Room, 8:00 – 11:00 PM on Jan 15.')).toBeVisible();
});

test('"Save anyway" saves the conflicting show', async () => {
  const app = await saveOverlappingShow();

  await app.pressControl('Save anyway');

  expect(await app.findByRole('heading', { name: 'Late set' })).toBeVisible();
});
