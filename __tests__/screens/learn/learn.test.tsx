import { act, waitFor } from '@testing-library/react-native';
import { WALKTHROUGHS } from '../../../model/learn/walkthroughs';
import { renderSignedInApp, type RenderedApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function startWalkthrough(title: string) {
  const nina = await signUpUser(server, 'Nina');
  const app = await renderSignedInApp(server, nina);
  await app.pressControl('Learn');
  await app.pressControl(new RegExp(`^${title}`));
  return { nina, app };
}

async function performSteps(app: RenderedApp, title: string) {
  const { steps } = WALKTHROUGHS.find(item => item.title === title)!;
  for (const { target, instruction, text } of steps) {
    await app.findAllByText(instruction);
    await (text
      ? app.typeText(target as string, text)
      : app.pressControl(target));
  }
}

test.each(WALKTHROUGHS)(
  'the walkthrough "$title" can be completed on an empty account',
  async ({ title, conclusion }) => {
    const { app } = await startWalkthrough(title);

    await performSteps(app, title);

    await waitFor(() => expect(app.getByText(conclusion)).toBeVisible());
  },
);

test('a completed walkthrough is marked done', async () => {
  const { app } = await startWalkthrough('Record money');
  await performSteps(app, 'Record money');

  await app.pressControl('Finish');

  expect(await app.findByLabelText(/^Record money, Done/)).toBeVisible();
});

test('a walkthrough leaves nothing in the books', async () => {
  const { nina, app } = await startWalkthrough('Record money');
  await performSteps(app, 'Record money');

  await app.pressControl('Finish');
  await app.pressControl('Back');
  await app.findByText('All changes saved');
  await app.pressControl('Money tab');

  expect(await app.findByText('No money recorded yet')).toBeVisible();
  expect(await nina.pullRecords('moneyEntry')).toEqual([]);
});

test('a walkthrough that was left early is not marked done', async () => {
  const { app } = await startWalkthrough('Add a show');
  await app.pressControl('Add Show');

  await app.pressControl('Leave');

  expect(
    await app.findByLabelText('Add a show, Venue, time and fee'),
  ).toBeVisible();
});

test('the Android back button leaves a walkthrough', async () => {
  const { app } = await startWalkthrough('Add a show');
  await app.pressControl('Add Show');

  act(() => app.services.backButton.pressButton());

  expect(
    await app.findByLabelText('Add a show, Venue, time and fee'),
  ).toBeVisible();
});

test('only the highlighted control responds', async () => {
  const { app } = await startWalkthrough('Add a show');

  await app.pressControl('Add Money');

  expect(app.getByLabelText('Add Show')).toHaveStyle({ outlineWidth: 4 });
  expect(app.getByText('Practice · 1 of 5')).toBeVisible();
});

test('"Type it for me" enters the text of the step', async () => {
  const { app } = await startWalkthrough('Record money');
  await app.pressControl('Add Money');

  await app.pressControl('Type it for me');

  expect(await app.findByText('Say what it was.')).toBeVisible();
  expect(app.getByLabelText('Amount')).toHaveDisplayValue('85');
});
