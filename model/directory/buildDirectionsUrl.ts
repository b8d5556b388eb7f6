import type { Coordinates } from '../common/coordinates';

/** Returns a Google Maps URL, or null with no destination. The address wins, as a pin can be approximate. */
export function buildDirectionsUrl(
  address: string,
  position: Coordinates | null,
): string | null {
  const destination =
    address || (position && `${position.lat},${position.lng}`);
  return (
    destination &&
    `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(destination)}`
  );
}
