import type { Page } from '../../db/pagination.js';
import { getOnlyRow } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { EARTH_RADIUS_KM } from '../../utils/geo.js';
import { normalizeSizeLabel } from '../catalog/normalizeSizeLabel.js';
import { PRESENCE_TIMEOUT_MINUTES } from './presence.js';
import { presentDistance, roundCoordinate } from './publicPosition.js';
import type { NearbyQuery, NearbySeller } from './schemas.js';

// The statement's parameters: $1 lat, $2 lng, $3 radiusKm, $4 the current time, $5 sizeLabel or null.

const HAVERSINE_KM_SQL = `
  2 * ${EARTH_RADIUS_KM} * asin(sqrt(least(1,
    sin(radians(last_lat - $1) / 2) ^ 2 +
    cos(radians($1)) * cos(radians(last_lat)) * sin(radians(last_lng - $2) / 2) ^ 2
  )))`;

// The subquery around $5 hides its value from the planner, which would otherwise plan every call.
const LOWEST_GAS_ITEM_SQL = `
  select id, seller_id as "sellerId", category, name, size_label as "sizeLabel",
    is_refill as "isRefill", price_cents as "priceCents", stock, active, version
  from catalog_items
  where seller_id = users.id and category = 'gas' and active and stock > 0
    and size_label = coalesce((select $5::text), size_label)
  order by price_cents, sequence
  limit 1`;

/**
 * `candidatesSql` selects rows of seller_profiles that include the 50 nearest online sellers.
 * The result is one JSON array, which Node parses faster than 50 rows.
 */
export function buildNearbySql(candidatesSql: string): string {
  return `
    with candidates as (
      select *, ${HAVERSINE_KM_SQL} as distance_km from (${candidatesSql}) profiles
    ), nearest as (
      select * from candidates where distance_km <= $3 order by distance_km limit 50
    ), seller as (
      select users.id, users.name, vehicle, rating_avg as "ratingAvg", rating_count as "ratingCount",
        last_lat as lat, last_lng as lng, distance_km as "distanceKm",
        exists (
          select from orders where seller_id = users.id and status in ('accepted', 'on_the_way')
        ) as "isBusy",
        (select row_to_json(item) from (${LOWEST_GAS_ITEM_SQL}) item) as "lowestGasItem"
      from nearest join users on users.id = nearest.user_id
    )
    select coalesce(json_agg(seller), '[]') as sellers from seller`;
}

// This reads the GiST index in Mercator order, which can swap two sellers whose haversine distances
// differ by under 0.2%. With 60 rows the 50 nearest are exact, unless more than 10 other sellers are
// that close to the 50th's distance.
//
// The presence filter is a subtraction because `last_seen_at > …` makes the planner choose a
// sequential scan once its statistics are stale.
const NEARBY_STATEMENT = {
  name: 'nearby_sellers',
  text: buildNearbySql(`
    select * from seller_profiles
    where online and $4::timestamptz - last_seen_at < interval '${PRESENCE_TIMEOUT_MINUTES} minutes'
    order by point(radians(last_lng), asinh(tan(radians(last_lat))))
      <-> point(radians($2), asinh(tan(radians($1))))
    limit 60`),
};

/** Holds the exact position and distance. */
type NearbyRow = Omit<NearbySeller, 'etaMinutes'>;

/** The 50 nearest online sellers within the radius, by displayed distance and then by price. */
export async function findNearbySellers(
  { pool, clock }: Dependencies,
  { lat, lng, radiusKm, sizeLabel }: NearbyQuery,
  statement = NEARBY_STATEMENT,
): Promise<Page<NearbySeller>> {
  const sizeFilter = sizeLabel ? normalizeSizeLabel(sizeLabel, 'gas') : null;
  const { rows } = await pool.query<{ sellers: NearbyRow[] }>({
    ...statement,
    values: [lat, lng, radiusKm, clock.getNow(), sizeFilter],
  });
  return { items: getOnlyRow(rows).sellers.map(presentNearbySeller).sort(compareSellers) };
}

// Listing the fields takes less CPU time than spreading `row`.
function presentNearbySeller(row: NearbyRow): NearbySeller {
  const { distanceKm, etaMinutes } = presentDistance(row.distanceKm);
  return {
    id: row.id,
    name: row.name,
    vehicle: row.vehicle,
    ratingAvg: row.ratingAvg,
    ratingCount: row.ratingCount,
    isBusy: row.isBusy,
    lowestGasItem: row.lowestGasItem,
    distanceKm,
    etaMinutes,
    lat: roundCoordinate(row.lat),
    lng: roundCoordinate(row.lng),
  };
}

// The id breaks a tie, so that two cards do not swap between refreshes.
function compareSellers(a: NearbySeller, b: NearbySeller): number {
  return (
    a.distanceKm - b.distanceKm ||
    getSortPriceCents(a) - getSortPriceCents(b) ||
    a.id.localeCompare(b.id)
  );
}

function getSortPriceCents(seller: NearbySeller): number {
  return seller.lowestGasItem?.priceCents ?? Number.MAX_SAFE_INTEGER;
}
