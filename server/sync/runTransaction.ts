import { sql } from 'kysely';
import { settleShow } from '../../model/settlement/settleShow';
import { isDeadlock, isUniqueViolation } from '../database/errorCodes';
import type { Database } from '../database/tables';
import { deliverNotifications } from '../notifications/deliverNotifications';
import { getUserRoom } from '../realtime/rooms';
import type { ServerContext } from '../ServerContext';
import { handleShowChanges } from '../shows/handleShowChanges';
import { listPublications } from './listPublications';
import { RecordTransaction } from './RecordTransaction';
import { writeSyncRecords } from './writeSyncRecords';

const MAX_ATTEMPT_COUNT = 5;

type Work<Result> = (transaction: RecordTransaction) => Promise<Result>;

export type CommitContext = Pick<ServerContext, 'database' | 'getNow'>;

interface Commit<Result> {
  result: Result;
  transaction: RecordTransaction;
  recipientIds: string[];
}

/** Waits for the other transactions of `userId`, and makes later ones wait until commit. */
export async function lockUser(
  database: Database,
  userId: string,
): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${userId}, 0))`.execute(
    database,
  );
}

function commitWork<Result>(
  context: CommitContext,
  actorId: string | null,
  work: Work<Result>,
): Promise<Commit<Result>> {
  return context.database.transaction().execute(async database => {
    if (actorId !== null) {
      await lockUser(database, actorId);
    }
    const transaction = new RecordTransaction(
      database,
      actorId,
      context.getNow(),
    );
    const result = await work(transaction);
    for (const showId of transaction.listLockedShowIds()) {
      settleShow(transaction.records, showId, transaction.now);
    }
    await handleShowChanges(transaction);
    await transaction.writeEdits();
    const recipientIds = await writeSyncRecords(
      database,
      listPublications(transaction),
    );
    for (const runStep of transaction.finalSteps) {
      await runStep();
    }
    return { result, transaction, recipientIds };
  });
}

/** Like `runTransaction`, for a process without sockets. Devices get the edits at their next sync. */
export async function commitWithRetries<Result>(
  context: CommitContext,
  actorId: string | null,
  work: Work<Result>,
): Promise<Commit<Result>> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await commitWork(context, actorId, work);
    } catch (error) {
      // After a unique violation, the next attempt reads the row that the other transaction created.
      const isRetryable = isDeadlock(error) || isUniqueViolation(error);
      if (!isRetryable || attempt === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}

/**
 * Runs `work`, settles the shows that it locked, stores and publishes its edits, and then tells
 * the recipients' devices. One user's transactions run one at a time. `work` runs again after
 * a deadlock, so it must have no effect outside the transaction, and must query only through
 * `transaction.database`.
 */
export async function runTransaction<Result>(
  context: ServerContext,
  actorId: string | null,
  work: Work<Result>,
): Promise<Result> {
  const { result, transaction, recipientIds } = await commitWithRetries(
    context,
    actorId,
    work,
  );
  // Socket.IO treats an empty list of rooms as every socket.
  if (recipientIds.length > 0) {
    context.sockets.to(recipientIds.map(getUserRoom)).emit('sync:changed');
  }
  deliverNotifications(context, transaction.records);
  return result;
}
