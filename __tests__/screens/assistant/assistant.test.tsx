import { waitFor } from '@testing-library/react-native';
import { buildIncome } from '../../support/changes';
import { renderSignedInApp, type RenderedApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function renderAppWithTips() {
  const theo = await signUpUser(server, 'Theo');
  await theo.saveChanges(
    buildIncome(85_00, '2026-03-06', { category: 'tips', note: 'Tip jar' }),
  );
  return renderSignedInApp(server, theo);
}

async function askQuestion(app: RenderedApp, question: string) {
  await app.pressControl('Assistant');
  await app.typeText('Your question', question);
  await app.pressControl('Ask');
}

/** Saves $15 of tips while pushes fail, and returns the function that lets them succeed again. */
async function addUnsentTips(app: RenderedApp) {
  const { interceptors } = app.services.httpClient;
  const interceptorId = interceptors.request.use(config => {
    if (config.method === 'post' && config.url === '/sync') {
      throw new Error('POST /sync was dropped');
    }
    return config;
  });
  await app.pressControl('Add Money');
  await app.typeText('Amount', '15');
  await app.typeText('Note', 'tips');
  await app.pressControl('Save');
  await app.findByText('Can’t sync · 1 change on this phone');
  return () => interceptors.request.eject(interceptorId);
}

test.each(['Home', 'Calendar', 'Money', 'Chats', 'More'])(
  'the assistant opens from the %s tab',
  async tab => {
    const app = await renderAppWithTips();
    await app.pressControl(`${tab} tab`);

    await app.pressControl('Assistant');

    expect(await app.findByLabelText('Your question')).toBeVisible();
  },
);

test('an example question is answered with one tap', async () => {
  const app = await renderAppWithTips();
  await app.pressControl('Assistant');

  await app.pressControl('What were my tips last year?');

  expect(await app.findByLabelText('Tips in 2026: +$85.00')).toBeVisible();
});

test('after a linked record is edited, the panel returns with the new figure', async () => {
  const app = await renderAppWithTips();
  await askQuestion(app, 'tips in 2026');

  await app.pressControl(/^Tip jar/);
  await app.typeText('Amount', '90');
  await app.pressControl('Save');

  expect(await app.findByLabelText('Tips in 2026: +$90.00')).toBeVisible();
});

test('an unsent change is pushed before the question', async () => {
  const app = await renderAppWithTips();
  const allowPushes = await addUnsentTips(app);
  await app.pressControl('Assistant');
  await app.typeText('Your question', 'tips');

  allowPushes();
  await app.pressControl('Ask');

  expect(await app.findByLabelText('Tips, all time: +$100.00')).toBeVisible();
});

test('an answer says when a change could not be pushed', async () => {
  const app = await renderAppWithTips();
  await addUnsentTips(app);

  await askQuestion(app, 'tips');

  expect(
    await app.findByText(/This leaves out 1 change on this phone/),
  ).toBeVisible();
});

test('an unsupported question gets example questions', async () => {
  const app = await renderAppWithTips();

  await askQuestion(app, 'how do I pay my taxes');

  expect(await app.findByText('I can’t answer that one')).toBeVisible();
  expect(app.getByLabelText('When is my next show?')).toBeVisible();
});

test('offline, the assistant says that it needs a connection and keeps the question', async () => {
  const app = await renderAppWithTips();
  app.services.isOnline.setValue(false);

  await askQuestion(app, 'tips in 2026');

  expect(
    await app.findByText('The assistant needs a connection'),
  ).toBeVisible();
  expect(app.getByLabelText('Your question')).toHaveDisplayValue(
    'tips in 2026',
  );
});

test('the close button removes the panel', async () => {
  const app = await renderAppWithTips();
  await app.pressControl('Assistant');

  await app.pressControl('Close Assistant');

  await waitFor(() =>
    expect(app.queryByLabelText('Your question')).not.toBeOnTheScreen(),
  );
});
