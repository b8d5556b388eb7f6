import { DAY_MS } from '../../model/common/isoDate';
import { HttpError } from '../http/HttpError';
import { getSessionRoom } from '../realtime/rooms';
import type { ServerContext } from '../ServerContext';
import { generateToken, hashToken } from './tokens';

const IDLE_TIMEOUT_MS = 365 * DAY_MS;

export interface Session {
  userId: string;
  tokenHash: string;
}

function getExpiry(now: number): string {
  return new Date(now + IDLE_TIMEOUT_MS).toISOString();
}

/** Starts a session for `userId` and returns its token. */
export async function createSession(
  context: ServerContext,
  userId: string,
): Promise<string> {
  const token = generateToken();
  await context.database
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      userId,
      expiresAt: getExpiry(context.getNow()),
    })
    .execute();
  return token;
}

/** Returns the session of `token`, and extends it at most once a day. Throws a 401 if there is none. */
export async function authenticateToken(
  context: ServerContext,
  token: unknown,
): Promise<Session> {
  const now = context.getNow();
  const tokenHash = hashToken(typeof token === 'string' ? token : '');
  const row = await context.database
    .selectFrom('sessions')
    .select(['userId', 'expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!row || Date.parse(row.expiresAt) <= now) {
    throw new HttpError(401, 'unauthenticated', 'Please sign in again.');
  }
  if (row.expiresAt < getExpiry(now - DAY_MS)) {
    await context.database
      .updateTable('sessions')
      .set({ expiresAt: getExpiry(now) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return { userId: row.userId, tokenHash };
}

/** Closes the sockets of a session on every instance. */
export function disconnectSession(
  { sockets }: ServerContext,
  tokenHash: string,
): void {
  sockets.in(getSessionRoom(tokenHash)).disconnectSockets(true);
}

export async function revokeSession(
  context: ServerContext,
  tokenHash: string,
): Promise<void> {
  await context.database
    .deleteFrom('sessions')
    .where('tokenHash', '=', tokenHash)
    .execute();
  disconnectSession(context, tokenHash);
}

export async function deleteExpiredSessions(
  context: ServerContext,
): Promise<void> {
  await context.database
    .deleteFrom('sessions')
    .where('expiresAt', '<=', new Date(context.getNow()).toISOString())
    .execute();
}
