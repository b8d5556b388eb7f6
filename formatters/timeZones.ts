// Hermes lacks Intl.supportedValuesOf, so the app lists the US zones and usual touring ones.
const TIME_ZONE_LABELS: Record<string, string> = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Puerto Rico',
  'America/Halifax': 'Atlantic Canada',
  'America/Mexico_City': 'Mexico City',
  'America/Cancun': 'Cancún',
  'America/Sao_Paulo': 'São Paulo',
  'Europe/London': 'UK and Ireland',
  'Europe/Berlin': 'Central Europe',
  'Europe/Athens': 'Eastern Europe',
  'Asia/Dubai': 'Dubai',
  'Asia/Singapore': 'Singapore',
  'Asia/Tokyo': 'Japan',
  'Pacific/Guam': 'Guam',
  'Australia/Sydney': 'Sydney',
  'Pacific/Auckland': 'New Zealand',
};

export const COMMON_TIME_ZONES = Object.keys(TIME_ZONE_LABELS);

/** Returns `Central` for `America/Chicago`, or the city of an unlisted zone. */
export function formatTimeZone(timeZone: string): string {
  return (
    TIME_ZONE_LABELS[timeZone] ??
    timeZone.replace(/.*\//, '').replace(/_/g, ' ')
  );
}

// Constructing an Intl.DateTimeFormat takes longer than rendering a list row.
const abbreviationFormats = new Map<string, Intl.DateTimeFormat>();

/** Returns the short name of `timeZone` at `instant`, such as `CST`. */
export function formatZoneAbbreviation(
  timeZone: string,
  instant: number,
): string {
  const cacheKey = timeZone.toLowerCase();
  const format =
    abbreviationFormats.get(cacheKey) ??
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'short' });
  abbreviationFormats.set(cacheKey, format);
  return format.format(instant).replace(/.*\s/, '');
}
