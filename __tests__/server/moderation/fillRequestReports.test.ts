import { runReportCommand } from '../../../server/moderation/runReportCommand';
import { createOpenRequest } from '../../support/fillRequests';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser, type TestUser } from '../../support/testUser';

const server = setUpTestServer();

function sendReport(reporter: TestUser, requestId: string) {
  return reporter.http.post('/reports', {
    target: { kind: 'fillRequest', id: requestId },
    reason: 'spam',
  });
}

function readReport(requestId: string) {
  return server.context.database
    .selectFrom('reports')
    .selectAll()
    .where('targetId', '=', requestId)
    .executeTakeFirstOrThrow();
}

test('a report of a fill request keeps its message', async () => {
  const { priya, dana, requestId } = await createOpenRequest(server);

  await sendReport(dana, requestId);

  expect(await readReport(requestId)).toMatchObject({
    authorId: priya.userId,
    text: 'Priya · bass · Blue Room · Charts provided',
  });
});

test('a musician who was not asked cannot report a fill request', async () => {
  const { requestId } = await createOpenRequest(server);
  const marcus = await signUpUser(server, 'Marcus');

  expect((await sendReport(marcus, requestId)).status).toBe(404);
});

test('removing a fill request deletes it for the other recipients', async () => {
  const { dana, theo, requestId } = await createOpenRequest(server);
  await sendReport(dana, requestId);
  const { id } = await readReport(requestId);

  await runReportCommand(server.context, ['remove', String(id)]);

  expect(await theo.pullRecords('fillRequest')).toEqual([]);
});
