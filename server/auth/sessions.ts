import { DAY_MS } from '../../model/common/isoDate';
import type { Database } from '../database/tables';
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

/** Makes the tokens of `userId` answer `account_deleted` once their sessions are deleted with the account. */
export async function recordDeletedAccountSessions(
  database: Database,
  userId: string,
): Promise<void> {
  await database
    .insertInto('deletedAccountSessions')
    .columns(['tokenHash'])
    .expression(
      database
        .selectFrom('sessions')
        .select('tokenHash')
        .where('userId', '=', userId),
    )
    .execute();
}

/**
 * A device erases its data on `account_deleted`, so only a recorded deletion has that code.
 * A missing account is not enough: a database restore loses accounts too.
 */
async function createSessionError(
  database: Database,
  tokenHash: string,
): Promise<HttpError> {
  const deletedSession = await database
    .selectFrom('deletedAccountSessions')
    .select('tokenHash')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return deletedSession
    ? new HttpError(401, 'account_deleted', 'This account was deleted.')
    : new HttpError(401, 'unauthenticated', 'Please sign in again.');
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
    throw await createSessionError(context.database, tokenHash);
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
