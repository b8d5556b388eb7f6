export interface Coordinates {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance between `from` and `to`. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** Returns a box around a circle. Near a pole or the antimeridian it spans every longitude. */
export function getBoundingBox(
  { lat, lng }: Coordinates,
  radiusKm: number,
): BoundingBox {
  const latDelta = radiusKm / (EARTH_RADIUS_KM * convertToRadians(1));
  const maxAbsoluteLat = Math.min(90, Math.abs(lat) + latDelta);
  const lngDelta = latDelta / Math.cos(convertToRadians(maxAbsoluteLat));
  const wrapsAround = Math.abs(lng) + lngDelta > 180;
  return {
    south: lat - latDelta,
    north: lat + latDelta,
    west: wrapsAround ? -180 : lng - lngDelta,
    east: wrapsAround ? 180 : lng + lngDelta,
  };
}

/** Rounds to 0.01 degrees, about 1 km, so that distance searches do not reveal an address. */
export function roundHomeCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

/** Rounds to 0.05 degrees, about 5 km, for a position that other users see. */
export function roundPublicPosition({ lat, lng }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 20) / 20, lng: Math.round(lng * 20) / 20 };
}

/** Returns null unless both coordinates are set. */
export function buildPosition(
  lat: number | null,
  lng: number | null,
): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}
