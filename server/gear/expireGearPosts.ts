import { DAY_MS } from '../../model/common/isoDate';
import type { ServerContext } from '../ServerContext';
import { runTransaction } from '../sync/runTransaction';
import { deleteGearPosts } from './gearDeletion';

// The replies stay readable for long enough to return what was borrowed.
const RETENTION_MS = 3 * DAY_MS;
const MAX_DELETIONS_PER_RUN = 100;

/** Deletes posts three days after `neededBy`. `getGearPostStatus` closes them at `neededBy` itself. */
export async function expireGearPosts(context: ServerContext): Promise<void> {
  const cutoff = new Date(context.getNow() - RETENTION_MS).toISOString();
  const posts = await context.database
    .selectFrom('gearPosts')
    .select('id')
    .where('neededBy', '<', cutoff)
    .limit(MAX_DELETIONS_PER_RUN)
    .execute();
  for (const { id } of posts) {
    await runTransaction(context, null, transaction =>
      deleteGearPosts(transaction, { id }),
    );
  }
}
