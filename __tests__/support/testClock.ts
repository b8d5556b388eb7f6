/** Friday 2027-01-08 at noon in Chicago. */
export const TEST_START_TIME = '2027-01-08T12:00:00-06:00';
export const TEST_TIME_ZONE = 'America/Chicago';

/** Returns a clock that runs at normal speed from the time that it was last set to. */
export function createTestClock() {
  let offsetMs = Date.parse(TEST_START_TIME) - Date.now();
  return {
    getNow: () => Date.now() + offsetMs,
    getTimeZone: () => TEST_TIME_ZONE,
    setTime(isoTime: string) {
      offsetMs = Date.parse(isoTime) - Date.now();
    },
  };
}
