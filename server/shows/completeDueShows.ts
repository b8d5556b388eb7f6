import { chunkArray } from '../../model/common/collections';
import { getUtcIsoDate } from '../../model/common/isoDate';
import { getCompletionInstant } from '../../model/shows/showTimes';
import type { ServerContext } from '../ServerContext';
import { runTransaction } from '../sync/runTransaction';

const SHOWS_PER_TRANSACTION = 50;

/** Completes each booked show whose end and following local midnight have passed. */
export async function completeDueShows(context: ServerContext): Promise<void> {
  const now = context.getNow();
  const shows = await context.database
    .selectFrom('shows')
    .select(['id', 'date', 'setStart', 'setEnd', 'timeZone'])
    .where('status', '=', 'booked')
    .where('deletedAt', 'is', null)
    .where('date', '<=', getUtcIsoDate(now))
    .execute();
  const dueShowIds = shows
    .filter(show => getCompletionInstant(show) <= now)
    .map(show => show.id);

  // `runTransaction` settles every show that it locks, which completes a due one.
  for (const showIds of chunkArray(dueShowIds, SHOWS_PER_TRANSACTION)) {
    await runTransaction(context, null, transaction =>
      transaction.lockShows(showIds),
    );
  }
}
