const KM_PER_MILE = 1.609344;

/** Returns `1,200.5` for `1200.5`. `digits` has at most three decimals. */
export function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+(\.|$))/g, ',');
}

/** Returns `1 show` or `1,200 shows`. */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${groupThousands(String(count))} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatInstrument(instrument: string): string {
  return instrument === 'dj' ? 'DJ' : capitalizeFirstLetter(instrument);
}

/** Returns `40 km (25 mi)`. */
export function formatDistance(distanceKm: number): string {
  return `${Math.round(distanceKm)} km (${Math.round(distanceKm / KM_PER_MILE)} mi)`;
}
