import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Mercator is conformal, so over a city its planar distance orders points like haversine. */
export function buildMercatorPoint(lat: SQLWrapper | number, lng: SQLWrapper | number): SQL {
  return sql`point(radians(${lng}), asinh(tan(radians(${lat}))))`;
}
