/** Finds every route and socket event, so a new one is covered without a change here. */
import express from 'express';
import { createApp } from '../../../server/createApp';
import { setUpTestServer } from '../../support/testServer';
import { connectSocket } from '../../support/testSocket';
import { createHttpClient, signUpUser } from '../../support/testUser';

const PUBLIC_ROUTES = [
  'GET /account/delete',
  'GET /health',
  'GET /invitations/:code',
  'GET /legal/privacy',
  'GET /legal/terms',
  'POST /account/delete',
  'POST /auth/login',
  'POST /auth/signup',
  'POST /invitations/:code',
  'POST /password-reset/confirm',
  'POST /password-reset/request',
];

const server = setUpTestServer();

/** Returns each route of the app as `METHOD /path`. */
function listRoutes() {
  // Express keeps a router's mount path only as a compiled matcher, so the paths are read from the calls.
  const useSpy = jest.spyOn(express.Router.prototype, 'use');
  const app = createApp(server.context);
  const mountPaths = new Map(
    useSpy.mock.calls.map(values => [
      values.at(-1),
      typeof values[0] === 'string' ? values[0] : '',
    ]),
  );
  useSpy.mockRestore();

  function listRouterRoutes(router, prefix: string): string[] {
    return (router.stack ?? []).flatMap(({ route, handle }) => {
      if (!route) {
        return listRouterRoutes(handle, prefix + mountPaths.get(handle));
      }
      const path = `${prefix}${route.path}`.replace(/\/$/, '');
      return Object.keys(route.methods).map(
        method => `${method.toUpperCase()} ${path}`,
      );
    });
  }
  return listRouterRoutes(app.router, '');
}

async function listRoutesOpenTo(token: string | undefined) {
  const openRoutes: string[] = [];
  for (const route of listRoutes()) {
    const [method, path] = route.split(' ');
    const url = path.replace(/:\w+/g, 'some-id');
    const { status, data } = await createHttpClient(server, token).request({
      method,
      url,
    });
    if (status !== 401 || data.code !== 'unauthenticated') {
      openRoutes.push(route);
    }
  }
  return openRoutes.sort();
}

async function createRevokedToken() {
  const theo = await signUpUser(server, 'Theo');
  await theo.http.post('/auth/logout');
  return theo.token;
}

describe.each([
  ['missing', async () => undefined],
  ['revoked', createRevokedToken],
])('a %s session', (_description, createToken) => {
  test('is refused by every route but the public ones', async () => {
    expect(await listRoutesOpenTo(await createToken())).toEqual(PUBLIC_ROUTES);
  });

  test('cannot open a socket', async () => {
    await expect(
      connectSocket(server, { token: await createToken() }),
    ).rejects.toThrow('unauthenticated');
  });
});

test('every socket event refuses a session that ended while its socket stayed open', async () => {
  const theo = await signUpUser(server, 'Theo');
  const { socket } = await connectSocket(server, theo);
  // The round trip ends after the server's check at connection, which would close the socket.
  await socket.emitWithAck('join', 'some-id');
  await server.context.database
    .deleteFrom('sessions')
    .where('userId', '=', theo.userId)
    .execute();
  const serverSocket = server.context.sockets.of('/').sockets.get(socket.id!)!;
  const eventNames = serverSocket
    .eventNames()
    .map(String)
    .filter(name => !['error', 'disconnect'].includes(name));

  const errorCodes = new Set();
  for (const eventName of eventNames) {
    errorCodes.add((await socket.emitWithAck(eventName, {})).error?.code);
  }

  expect([...errorCodes]).toEqual(['unauthenticated']);
});
