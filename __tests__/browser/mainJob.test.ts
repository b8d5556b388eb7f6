import { setUpTestBrowser } from '../support/testBrowser';

const { openPhone } = setUpTestBrowser();

test('a musician signs up, logs a show and money offline, and sees them on a second device', async () => {
  const phone = await openPhone();
  await phone.pressControl('Create account');
  await phone.typeText('Email', 'nina@example.com');
  await phone.typeText('Password', 'a long password');
  await phone.pressControl('Create account');
  await phone.typeText('Name', 'Nina Cole');
  await phone.pressControl('Continue');

  await phone.getText('All changes saved').waitFor();
  await phone.setFake('Network', 'offline');
  await phone.pressControl('Add Show');
  await phone.pressControl(/^Venue: /);
  await phone.typeText('Search Venue', 'Oak Street Tavern');
  await phone.pressControl('Add “Oak Street Tavern”');
  await phone.getControl('Venue: Oak Street Tavern').waitFor();
  await phone.pressControl(/^Date: /);
  await phone.typeText('YYYY-MM-DD', '2099-05-01');
  await phone.pressControl('Done');
  await phone.typeText('Agreed fee', '400');
  await phone.pressControl('Save');
  await phone.pressControl('Back');
  await phone.pressControl('Add Money');
  await phone.typeText('Amount', '150');
  await phone.typeText('Note', 'tip jar');
  await phone.pressControl('Save');
  await phone.getText('Offline · 3 changes on this phone').waitFor();
  await phone.setFake('Network', 'online');

  const tablet = await openPhone();
  await tablet.signIn('nina@example.com', 'a long password');
  await tablet.getControl('Oak Street Tavern, Fri 8:00 PM, $400').waitFor();
  await tablet.pressControl('Money tab');
  await tablet.getControl('Net: $150.00').waitFor();

  expect([...phone.errors, ...tablet.errors]).toEqual([]);
});
