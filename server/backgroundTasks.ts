import type { Logger } from 'pino';

/** Work that an HTTP response does not wait for, and that shutdown does. */
export interface BackgroundTasks {
  /** Tracks `task` until it settles, and logs its failure. */
  addTask(task: Promise<void>): void;
  waitUntilIdle(): Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const runningTasks = new Set<Promise<void>>();
  return {
    addTask(task) {
      const trackedTask = task
        .catch(error => logger.error({ error }, 'Background task failed'))
        .finally(() => runningTasks.delete(trackedTask));
      runningTasks.add(trackedTask);
    },
    async waitUntilIdle() {
      // A task can add further tasks.
      while (runningTasks.size > 0) {
        await Promise.all(runningTasks);
      }
    },
  };
}
