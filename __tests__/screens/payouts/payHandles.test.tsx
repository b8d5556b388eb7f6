import { waitFor } from '@testing-library/react-native';
import { renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function openProfile(profile = {}) {
  const dana = await signUpUser(server, 'Dana', profile);
  const app = await renderSignedInApp(server, dana);
  await app.pressControl('More tab');
  await app.pressControl('Settings');
  await app.pressControl(/^Profile/);
  const pullHandles = async () =>
    (await dana.pullRecords('user'))[0].payHandles;
  return { app, pullHandles };
}

test('a link pasted into the profile is saved as the bare handle', async () => {
  const { app, pullHandles } = await openProfile();

  await app.typeText('Cash App', ' https://cash.app/$danabass ');
  await app.pressControl('Save');

  await waitFor(async () =>
    expect(await pullHandles()).toEqual({ cash: 'danabass' }),
  );
});

test('clearing a handle removes it', async () => {
  const { app, pullHandles } = await openProfile({
    payHandles: { cash: 'danabass', paypal: 'danaw' },
  });

  await app.typeText('Cash App', '');
  await app.pressControl('Save');

  await waitFor(async () =>
    expect(await pullHandles()).toEqual({ paypal: 'danaw' }),
  );
});

test('each handle shows its own error', async () => {
  const { app } = await openProfile();

  await app.typeText('Cash App', '615-555-0142');
  await app.typeText('PayPal', 'dana@example.com');
  await app.pressControl('Save');

  expect(
    await app.findByText(/can’t use a phone number\. Enter a \$cashtag/),
  ).toBeVisible();
  expect(
    app.getByText(/can’t use an email address\. Enter a PayPal/),
  ).toBeVisible();
});
