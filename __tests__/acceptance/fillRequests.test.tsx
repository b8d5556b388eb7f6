import { createFillFixture } from '../support/fillRequests';
import { renderSignedInApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('check 8: a fill request for bass reaches only available bassists in range, and the first to accept joins the lineup', async () => {
  const { priya, signUpBassist } = await createFillFixture(server);
  const dana = await signUpBassist('Dana');
  const theo = await signUpBassist('Theo');
  const ineligibleUsers = [
    await signUpBassist('Marcus', { instruments: ['drums'] }),
    await signUpBassist('Nina', { lookingForWork: false }),
    await signUpBassist('Omar', { homeLat: 37 }),
  ];
  const priyaApp = await renderSignedInApp(server, priya);

  await priyaApp.pressControl('More tab');
  await priyaApp.pressControl(/^Fill requests/);
  await priyaApp.pressControl('Find a sub');
  await priyaApp.pressControl(/^Show: /);
  await priyaApp.pressControl(/^Alvarez wedding/);
  await priyaApp.typeText('Pay', '200');
  await priyaApp.pressControl('Bass');
  await priyaApp.pressControl('Send request');
  await priyaApp.findByLabelText('Asked: 2');

  const danaApp = await renderSignedInApp(server, dana);
  await danaApp.pressControl('Notifications, 1 unread');
  await danaApp.pressControl(/^Priya needs a sub on bass/);
  await danaApp.pressControl('Accept');

  expect(await danaApp.findByText('You’re confirmed')).toBeVisible();
  expect(await priyaApp.findByLabelText('Status: Filled')).toBeVisible();
  expect(priyaApp.getByText('Dana took the gig')).toBeVisible();
  expect(await theo.pullRecords('notification')).toHaveLength(1);
  for (const user of ineligibleUsers) {
    expect(await user.pullRecords('notification')).toEqual([]);
  }
});
