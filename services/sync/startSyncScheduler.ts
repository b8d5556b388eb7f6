import { hasErrorCode } from '../api/ApiClient';
import type { ObservableFlag } from '../device/ObservableFlag';

const POLL_INTERVAL_MS = 30_000;
const MIN_RETRY_DELAY_MS = 1_000;

/** `connecting` lasts until the first attempt after launch or after a manual retry ends. */
export type ConnectionStatus =
  'connecting' | 'connected' | 'offline' | 'failed';

interface SchedulerOptions {
  runSync(): Promise<void>;
  isOnline: ObservableFlag;
  isForeground: ObservableFlag;
  onStatusChange(status: ConnectionStatus): void;
}

export interface SyncScheduler {
  /** Syncs now. It never rejects: a failure changes the status and schedules a retry. */
  requestSync(): Promise<void>;
  stop(): void;
}

/** Returns an exponential delay with jitter, so devices do not return together after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(
    POLL_INTERVAL_MS,
    MIN_RETRY_DELAY_MS * 2 ** failureCount,
  );
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Syncs at once, on foreground, on a network change, and every 30 seconds in the foreground. */
export function startSyncScheduler(options: SchedulerOptions): SyncScheduler {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  const scheduleNextSync = (delayMs: number): void => {
    clearTimeout(timeout);
    if (!isStopped && options.isForeground.getValue()) {
      timeout = setTimeout(requestSync, delayMs);
    }
  };

  const requestSync = async (): Promise<void> => {
    if (isStopped) {
      return;
    }
    try {
      await options.runSync();
      failureCount = 0;
      options.onStatusChange('connected');
      scheduleNextSync(POLL_INTERVAL_MS);
    } catch (error) {
      options.onStatusChange(
        hasErrorCode(error, 'offline') ? 'offline' : 'failed',
      );
      scheduleNextSync(getRetryDelayMs(++failureCount));
    }
  };

  const unsubscribers = [
    options.isOnline.subscribe(requestSync),
    options.isForeground.subscribe(
      isForeground => isForeground && requestSync(),
    ),
  ];
  requestSync();

  return {
    requestSync,
    stop() {
      isStopped = true;
      clearTimeout(timeout);
      unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
