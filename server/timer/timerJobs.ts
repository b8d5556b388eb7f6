import { sql } from 'kysely';
import { deleteExpiredSessions } from '../auth/sessions';
import { expireFillRequests } from '../fill/expireFillRequests';
import { expireGearPosts } from '../gear/expireGearPosts';
import { deleteOldNotifications } from '../notifications/deleteOldNotifications';
import { deleteUnreferencedReceipts } from '../receipts/deleteUnreferencedReceipts';
import type { ServerContext } from '../ServerContext';
import { completeDueShows } from '../shows/completeDueShows';
import { refreshSubscriptions } from '../subscription/refreshSubscriptions';

const INTERVAL_MS = 30_000;

/** Each job is idempotent. */
const TIMER_JOBS: Record<string, (context: ServerContext) => Promise<void>> = {
  completeDueShows,
  refreshSubscriptions,
  expireGearPosts,
  expireFillRequests,
  deleteExpiredSessions,
  deleteOldNotifications,
  deleteUnreferencedReceipts,
  deleteExpiredRateLimits: context => context.rateLimiter.deleteExpiredCounts(),
};

/** Runs the job `jobName` unless another instance is running it. */
async function runJobExclusively(
  context: ServerContext,
  jobName: string,
): Promise<void> {
  await context.database.transaction().execute(async lockHolder => {
    const { rows } = await sql<{ isAcquired: boolean }>`
      SELECT pg_try_advisory_xact_lock(hashtextextended(${`timer:${jobName}`}, 0)) AS is_acquired
    `.execute(lockHolder);
    if (rows[0].isAcquired) {
      await TIMER_JOBS[jobName](context);
    }
  });
}

async function runTimerJobs(context: ServerContext): Promise<void> {
  for (const jobName of Object.keys(TIMER_JOBS)) {
    try {
      await runJobExclusively(context, jobName);
    } catch (error) {
      context.logger.error({ error, jobName }, 'Timer job failed');
    }
  }
}

/** Runs the jobs now and every 30 seconds. The returned function stops them and awaits the current run. */
export function startTimer(context: ServerContext): () => Promise<void> {
  let currentRun: Promise<void> | undefined;
  const startRun = (): void => {
    currentRun ??= runTimerJobs(context).finally(() => {
      currentRun = undefined;
    });
  };
  const interval = setInterval(startRun, INTERVAL_MS);
  startRun();
  return async () => {
    clearInterval(interval);
    await currentRun;
  };
}
