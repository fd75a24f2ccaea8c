import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/client.js';
import { buildMercatorPoint } from '../../db/geometry.js';
import { addressPoints, cities, streets, streetSegments } from '../../db/schema/geocoding.js';
import type { ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { calculateDistanceKm, roundDistanceKm, type Coordinates } from '../../utils/geo.js';
import { presentCity } from './cities.js';
import type { GeocodingResult } from './schemas.js';

const HOUSE_RADIUS_KM = 0.06;
const STREET_RADIUS_KM = 0.3;
// The edge of a large city is often nearer to a neighbour's centre than to its own.
const SAME_CITY_RADIUS_KM = 1.5;

interface NearestRow {
  city: typeof cities.$inferSelect;
  segment: typeof streetSegments.$inferSelect;
  point: Coordinates & { number?: number };
}

export async function reverseGeocode(
  { db }: ServiceContext,
  position: Coordinates,
): Promise<GeocodingResult> {
  const result = await findNearestResult(db, position);
  return { ...result, distanceKm: roundDistanceKm(calculateDistanceKm(position, result)) };
}

async function findNearestResult(db: Database, position: Coordinates): Promise<GeocodingResult> {
  const getDistanceKm = (row: NearestRow): number => calculateDistanceKm(position, row.point);

  const [house] = await findNearestHouse(db, position);
  if (house && getDistanceKm(house) <= HOUSE_RADIUS_KM) {
    return { ...presentStreet(house), number: String(house.point.number), precision: 'house' };
  }

  // A long street's houses can be nearer than the centre of any segment.
  const [segment] = await findNearestSegment(db, position);
  const [street] = [house, segment]
    .filter((row) => row !== undefined)
    .toSorted((a, b) => getDistanceKm(a) - getDistanceKm(b));
  if (street && getDistanceKm(street) <= STREET_RADIUS_KM) return presentStreet(street);
  if (street && getDistanceKm(street) <= SAME_CITY_RADIUS_KM) return presentCity(street.city);

  const [city] = await db.select().from(cities).orderBy(buildDistance(cities, position)).limit(1);
  if (!city) throw new ApiError('NOT_FOUND', 'The address index is empty: run npm run migrate');
  return presentCity(city);
}

function presentStreet({ city, segment, point }: NearestRow): GeocodingResult {
  return {
    ...presentCity(city),
    street: segment.name,
    district: segment.district,
    lat: point.lat,
    lng: point.lng,
    precision: 'street',
  };
}

function findNearestHouse(db: Database, position: Coordinates): Promise<NearestRow[]> {
  return db
    .select({ city: cities, segment: streetSegments, point: addressPoints })
    .from(addressPoints)
    .innerJoin(streetSegments, eq(streetSegments.id, addressPoints.segmentId))
    .innerJoin(streets, eq(streets.id, streetSegments.streetId))
    .innerJoin(cities, eq(cities.id, streets.cityId))
    .orderBy(buildDistance(addressPoints, position))
    .limit(1);
}

function findNearestSegment(db: Database, position: Coordinates): Promise<NearestRow[]> {
  const point = { lat: streetSegments.lat, lng: streetSegments.lng };
  return db
    .select({ city: cities, segment: streetSegments, point })
    .from(streetSegments)
    .innerJoin(streets, eq(streets.id, streetSegments.streetId))
    .innerJoin(cities, eq(cities.id, streets.cityId))
    .where(eq(cities.streetSource, 'import'))
    .orderBy(buildDistance(streetSegments, position))
    .limit(1);
}

function buildDistance(table: { lat: PgColumn; lng: PgColumn }, { lat, lng }: Coordinates): SQL {
  return sql`${buildMercatorPoint(table.lat, table.lng)} <-> ${buildMercatorPoint(lat, lng)}`;
}
