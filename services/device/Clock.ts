export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
  /** Returns the device's IANA time zone. */
  getTimeZone(): string;
}
