import { runReportCommand } from '../../../server/moderation/runReportCommand';
import { createShowChat } from '../../support/showChat';
import { setUpTestServer } from '../../support/testServer';
import type { TestUser } from '../../support/testUser';

const server = setUpTestServer();

async function createChatWithSpam() {
  const chat = await createShowChat(server);
  await chat.postMessages(chat.dana, 'See you at 6', 'Buy followers');
  const { data } = await chat.priya.http.get(`/chats/${chat.chatId}/messages`);
  const { id } = data.messages.find(({ text }) => text === 'Buy followers');
  return {
    ...chat,
    sendReport: (reporter: TestUser) =>
      reporter.http.post('/reports', {
        target: { kind: 'message', id },
        reason: 'spam',
      }),
    readReport: () =>
      server.context.database
        .selectFrom('reports')
        .selectAll()
        .where('targetId', '=', id)
        .executeTakeFirstOrThrow(),
  };
}

test('a member’s report stores the message’s text', async () => {
  const chat = await createChatWithSpam();

  await chat.sendReport(chat.priya);

  expect((await chat.readReport()).text).toBe('Buy followers');
});

test('a musician outside the chat cannot report its message', async () => {
  const chat = await createChatWithSpam();

  expect((await chat.sendReport(chat.marcus)).status).toBe(404);
});

test('a removed message is in neither the history nor a synced record', async () => {
  const chat = await createChatWithSpam();
  await chat.sendReport(chat.priya);
  const { id } = await chat.readReport();

  await runReportCommand(server.context, ['remove', String(id)]);

  expect(await chat.fetchTexts(chat.priya)).toEqual(['See you at 6']);
  expect(JSON.stringify(await chat.priya.pullItems())).not.toContain(
    'Buy followers',
  );
});
