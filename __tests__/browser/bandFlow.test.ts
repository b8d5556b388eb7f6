import { setUpTestBrowser } from '../support/testBrowser';

const { openPhone } = setUpTestBrowser();

async function createAccount(name: string, email: string) {
  const phone = await openPhone();
  await phone.pressControl('Create account');
  await phone.typeText('Email', email);
  await phone.typeText('Password', 'a long password');
  await phone.pressControl('Create account');
  await phone.typeText('Name', name);
  await phone.pressControl('Continue');
  await phone.getText('All changes saved').waitFor();
  return phone;
}

test('checks 4 and 9: a leader books and pays a side player, who sees the show and the income', async () => {
  const player = await createAccount('Omar Reyes', 'omar@example.com');
  const leader = await createAccount('Nina Cole', 'nina@example.com');

  await leader.pressControl('Add Show');
  await leader.typeText('Title', 'Harbor Gala');
  // A set that starts at 23:59 is upcoming at any time of the day.
  await leader.pressControl(/^Set start: /);
  await leader.typeText('HH:MM', '23:59');
  await leader.pressControl('Done');
  await leader.typeText('Agreed fee', '1000');
  await leader.pressControl('Save');
  await leader.pressControl('Manage lineup');
  await leader.pressControl('Add player');
  await leader.typeText('Search players', 'Omar Reyes');
  await leader.pressControl(/^Omar Reyes/);
  await leader.typeText('Agreed pay', '250');
  await leader.pressControl('Bass');
  await leader.pressControl('Invite');

  await player.pressControl(/^Harbor Gala, /);
  await player.pressControl('Accept');
  await player.getText('You’re confirmed').waitFor();
  await player.pressControl('Back');
  await leader.getControl(/^Omar Reyes, Bass · Confirmed/).waitFor();

  await leader.pressControl('Back');
  await leader.pressControl('Mark completed');
  await leader.pressControl('Back');
  await player.getControl('Owed to you, $250.00').waitFor();
  await leader.pressControl('You owe, $250.00');
  await leader.pressControl(/^Omar Reyes, Owed/);
  await leader.pressControl('Mark paid');
  await leader.pressControl('Confirm');
  await leader.getText('You owe nothing').waitFor();
  await leader.pressControl('Back');
  await leader.pressControl('Money tab');
  await leader.getControl('Net: $750.00').waitFor();

  await player.getControl('Owed to you, $0.00').waitFor();
  await player.pressControl('Money tab');
  await player.getControl('Net: $250.00').waitFor();

  expect([...leader.errors, ...player.errors]).toEqual([]);
});
