import { SCHEDULE_TYPES } from '../../model/calendar/scheduleTables';
import { createTaskQueue } from '../../services/createTaskQueue';
import type { ObservableFlag } from '../../services/device/ObservableFlag';
import type { AccountConnection } from '../accountConnection';
import type { RecordState, RecordStore } from '../recordStore';

/** The part of an account that calendar sync and reminders use. */
export type LocalAccount = Pick<
  AccountConnection,
  'userId' | 'storage' | 'recordStore'
>;

interface WatchOptions {
  recordStore: RecordStore;
  isForeground: ObservableFlag;
  runUpdate(): Promise<void>;
  onError(error: unknown): void;
}

interface ScheduleWatcher {
  /** Runs `task` after any update in progress, and before the next. */
  enqueueTask(task: () => Promise<void>): Promise<void>;
  /** Resolves after the next update. A failure goes to `onError`. */
  requestUpdate(): Promise<void>;
  close(): Promise<void>;
}

function hasScheduleChanged(next: RecordState, previous: RecordState): boolean {
  return (
    next.hasDownloaded !== previous.hasDownloaded ||
    SCHEDULE_TYPES.some(type => next.tables[type] !== previous.tables[type])
  );
}

/**
 * Calls `runUpdate` at start, on foreground, and when a show, lineup or itinerary changes. Calls
 * never overlap, and none starts before the first download, when empty tables mean nothing.
 */
export function watchSchedule({
  recordStore,
  isForeground,
  runUpdate,
  onError,
}: WatchOptions): ScheduleWatcher {
  const enqueueInOrder = createTaskQueue();
  let queuedUpdate: Promise<void> | undefined;
  let isClosed = false;

  const enqueueTask: ScheduleWatcher['enqueueTask'] = task =>
    enqueueInOrder(async () => (isClosed ? undefined : task()));

  const requestUpdate = (): Promise<void> => {
    queuedUpdate ??= enqueueTask(async () => {
      queuedUpdate = undefined;
      if (recordStore.getState().hasDownloaded) {
        await runUpdate().catch(onError);
      }
    });
    return queuedUpdate;
  };

  const unsubscribeFromRecords = recordStore.subscribe(
    (next, previous) => hasScheduleChanged(next, previous) && requestUpdate(),
  );
  const unsubscribeFromForeground = isForeground.subscribe(
    value => value && requestUpdate(),
  );
  requestUpdate();

  return {
    enqueueTask,
    requestUpdate,
    close() {
      isClosed = true;
      unsubscribeFromRecords();
      unsubscribeFromForeground();
      return enqueueInOrder(async () => undefined);
    },
  };
}
