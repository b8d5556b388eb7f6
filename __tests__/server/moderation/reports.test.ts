import { randomUUID } from 'node:crypto';
import type { ReportTarget } from '../../../model/moderation/report';
import { runReportCommand } from '../../../server/moderation/runReportCommand';
import {
  fetchGearPosts,
  MEMPHIS_HOME,
  NASHVILLE_HOME,
  postGearNeed,
  sendGearReply,
  setUpGearBoardServer,
} from '../../support/gearBoard';
import { buildBlock, connectUsers } from '../../support/network';
import {
  createHttpClient,
  signUpUser,
  type TestUser,
} from '../../support/testUser';

const server = setUpGearBoardServer();
let priya: TestUser;
let dana: TestUser;
let post: ReportTarget;

beforeEach(async () => {
  priya = await signUpUser(server, 'Priya', NASHVILLE_HOME);
  dana = await signUpUser(server, 'Dana', NASHVILLE_HOME);
  post = { kind: 'gearPost', id: await postGearNeed(dana) };
});

function sendReport(reporter: TestUser, target: ReportTarget, reason = 'spam') {
  return reporter.http.post('/reports', { target, reason });
}

function readReports() {
  return server.context.database
    .selectFrom('reports')
    .selectAll()
    .orderBy('id')
    .execute();
}

function runCommand(...commandArguments: string[]) {
  return runReportCommand(server.context, commandArguments);
}

async function runOnFirstReport(command: string) {
  const [{ id }] = await readReports();
  return runCommand(command, String(id));
}

async function createReply(text = 'Buy followers'): Promise<ReportTarget> {
  const id = randomUUID();
  await sendGearReply(dana, post.id, { id, text });
  return { kind: 'gearReply', id };
}

test('a report keeps the text after its author deletes the post', async () => {
  await sendReport(priya, post);

  await dana.http.delete(`/gear-posts/${post.id}`);

  expect(await readReports()).toMatchObject([
    { authorId: dana.userId, text: 'Bass amp', reason: 'spam' },
  ]);
});

test('a repeated report is stored once', async () => {
  await sendReport(priya, post);
  await sendReport(priya, post);

  expect(await readReports()).toHaveLength(1);
});

test('a musician out of range can report neither a post nor its reply', async () => {
  const theo = await signUpUser(server, 'Theo', MEMPHIS_HOME);

  const responses = [
    await sendReport(theo, post),
    await sendReport(theo, await createReply()),
  ];

  expect(responses.map(({ status }) => status)).toEqual([404, 404]);
});

test('an author cannot prevent a report by blocking the reporter', async () => {
  await dana.saveChanges(buildBlock(dana, priya));

  expect((await sendReport(priya, post)).status).toBe(204);
});

test('an author cannot report their own post', async () => {
  expect((await sendReport(dana, post)).status).toBe(400);
});

test('a report needs a known reason', async () => {
  expect((await sendReport(priya, post, '')).data.message).toBe(
    'reason: Choose a reason.',
  );
});

test('a report needs a session', async () => {
  const response = await createHttpClient(server).post('/reports', {
    target: post,
    reason: 'spam',
  });

  expect(response.status).toBe(401);
});

test('a 21st report in an hour is refused', async () => {
  await Promise.all(Array.from({ length: 20 }, () => sendReport(priya, post)));

  expect((await sendReport(priya, post)).status).toBe(429);
});

test('the list escapes terminal control characters', async () => {
  await sendReport(priya, await createReply('a\u001b[2J\nb'));

  expect(await runCommand('list')).toContain('a\\u{1b}[2J\\u{a}b');
});

test('closing a report keeps the post', async () => {
  await sendReport(priya, post);

  await runOnFirstReport('close');

  expect(await runCommand('list')).toBe('No open reports.');
  expect(await fetchGearPosts(priya)).toHaveLength(1);
});

test('removing a post takes it off the board', async () => {
  await sendReport(priya, post);

  await runOnFirstReport('remove');

  expect(await fetchGearPosts(priya)).toEqual([]);
});

test('removing a post closes every report of it', async () => {
  await sendReport(priya, post);
  await sendReport(await signUpUser(server, 'Marcus', NASHVILLE_HOME), post);

  await runOnFirstReport('remove');

  expect(await readReports()).toMatchObject([
    { status: 'removed' },
    { status: 'removed' },
  ]);
});

test('removing a reply keeps its post', async () => {
  await sendReport(priya, await createReply());

  await runOnFirstReport('remove');

  expect(await fetchGearPosts(priya)).toMatchObject([{ replies: [] }]);
});

test('removing a profile resets what its connections see', async () => {
  await connectUsers(priya, dana);
  await sendReport(priya, { kind: 'profile', id: dana.userId });

  await runOnFirstReport('remove');

  expect(await priya.pullRecords('musician')).toEqual([
    { id: dana.userId, name: 'Musician', instruments: [], areaName: '' },
  ]);
});

test.each([
  [['remove', 'abc'], /^Usage/],
  [['close'], /^Usage/],
  [['close', '999999'], 'No open report has id 999999.'],
])('the command %j is refused', async (commandArguments, message) => {
  await expect(runCommand(...commandArguments)).rejects.toThrow(message);
});
