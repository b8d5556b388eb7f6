import type { Clock } from '../services/device/Clock';
import type { ObservableFlag } from '../services/device/ObservableFlag';

function readTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Reading the time zone is slow on Hermes, so it is read once per visit to the foreground. */
export function createPhoneClock(isForeground: ObservableFlag): Clock {
  let timeZone = readTimeZone();
  isForeground.subscribe(() => {
    timeZone = readTimeZone();
  });
  return { getNow: Date.now, getTimeZone: () => timeZone };
}
