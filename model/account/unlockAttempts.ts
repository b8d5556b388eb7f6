import { MINUTE_MS } from '../common/isoDate';

export const MAX_BIOMETRIC_FAILURE_COUNT = 3;

const FIRST_DELAYED_FAILURE_COUNT = 5;
const MAX_DELAY_MINUTES = 60;

/** The wrong passwords since the last unlock. */
export interface PasswordFailures {
  count: number;
  /** Epoch milliseconds. */
  lastFailedAt: number;
}

export const NO_PASSWORD_FAILURES: PasswordFailures = {
  count: 0,
  lastFailedAt: 0,
};

/** Returns the whole minutes until another password may be tried. From the fifth failure, each doubles the delay. */
export function getRetryDelayMinutes(
  { count, lastFailedAt }: PasswordFailures,
  now: number,
): number {
  if (count < FIRST_DELAYED_FAILURE_COUNT) {
    return 0;
  }
  const delayMinutes = Math.min(
    2 ** (count - FIRST_DELAYED_FAILURE_COUNT),
    MAX_DELAY_MINUTES,
  );
  // A clock that is corrected backwards must not extend the delay by the whole correction.
  const elapsedMinutes = Math.abs(now - lastFailedAt) / MINUTE_MS;
  return Math.max(0, Math.ceil(delayMinutes - elapsedMinutes));
}
