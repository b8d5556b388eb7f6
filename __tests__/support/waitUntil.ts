import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;

/** Polls until `isMet` returns true. Throws after 30 seconds. */
export async function waitUntil(isMet: () => boolean | Promise<boolean>) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadline) {
      throw new Error(
        `The condition was not met within ${TIMEOUT_MS} ms: ${isMet}`,
      );
    }
    await delay(POLL_INTERVAL_MS);
  }
}
