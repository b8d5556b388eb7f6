import { sql, type RawBuilder } from 'kysely';
import {
  EARTH_RADIUS_KM,
  getBoundingBox,
  type Coordinates,
} from '../../model/common/coordinates';

/**
 * Returns an SQL condition that is true when the position in `columns` is within `radiusKm` of
 * `center`. Its bounding box lets PostgreSQL use an index on the two columns.
 */
export function buildDistanceCondition(
  columns: Record<keyof Coordinates, string>,
  center: Coordinates,
  radiusKm: number,
): RawBuilder<boolean> {
  const lat = sql.ref(columns.lat);
  const lng = sql.ref(columns.lng);
  const { south, north, west, east } = getBoundingBox(center, radiusKm);
  const haversine = sql`sind((${lat} - ${center.lat}) / 2) ^ 2
    + cosd(${lat}) * cosd(${center.lat}) * sind((${lng} - ${center.lng}) / 2) ^ 2`;
  const maxHaversine = Math.sin(radiusKm / EARTH_RADIUS_KM / 2) ** 2;
  return sql`(${lat} BETWEEN ${south} AND ${north}
    AND ${lng} BETWEEN ${west} AND ${east}
    AND ${haversine} <= ${maxHaversine})`;
}

/** Returns an SQL condition on `users` that is true when the home is within `radiusKm` of `center`. */
export function buildNearbyUserCondition(
  center: Coordinates,
  radiusKm: number,
): RawBuilder<boolean> {
  return buildDistanceCondition(
    { lat: 'users.homeLat', lng: 'users.homeLng' },
    center,
    radiusKm,
  );
}
