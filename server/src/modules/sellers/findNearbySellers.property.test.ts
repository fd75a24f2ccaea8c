import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listNearbySellers } from '../../../test/factories/sellers.js';
import { clock, db } from '../../../test/testServer.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import { users } from '../../db/schema/users.js';
import { calculateDistanceKm, EARTH_RADIUS_KM } from '../../utils/geo.js';
import { addMilliseconds } from '../../utils/time.js';

const { asin, atan2, cos, sin, PI } = Math;
const RADIANS_PER_DEGREE = PI / 180;
const TWO_MINUTES_MS = 120_000;

// fc.double is uniform over representable values, so most of its results are almost 0.
function createUniformArbitrary(min, max) {
  return fc.noBias(fc.nat(1e9)).map((step) => min + ((max - min) * step) / 1e9);
}

const queryInBrazil = fc.record({
  lat: createUniformArbitrary(-34, 5),
  lng: createUniformArbitrary(-74, -34),
  radiusKm: fc.integer({ min: 1, max: 15 }),
});

function createSellersArbitrary(radiusFraction, maxLength) {
  const sellerState = fc.record({
    radiusFraction,
    bearingRadians: createUniformArbitrary(0, 2 * PI),
    silenceMs: fc.constantFrom(0, 60_000, TWO_MINUTES_MS - 1, TWO_MINUTES_MS, TWO_MINUTES_MS + 1),
    online: fc.constantFrom(true, true, true, false),
  });
  return fc.array(sellerState, { minLength: 1, maxLength, size: 'max' });
}

// The query's 10 extra candidates resolve a near tie of at most that many sellers for rank 50.
const sellersAtRadius = createSellersArbitrary(createUniformArbitrary(0.9999, 1.0001), 10);
const scatteredSellers = createSellersArbitrary(createUniformArbitrary(0, 1.3), 300);
const sellerStates = fc.tuple(sellersAtRadius, scatteredSellers).map((groups) => groups.flat());

function calculateDestination(origin, distanceKm, bearingRadians) {
  const angle = distanceKm / EARTH_RADIUS_KM;
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const lat = asin(sin(originLat) * cos(angle) + cos(originLat) * sin(angle) * cos(bearingRadians));
  const lngOffset = atan2(
    sin(bearingRadians) * sin(angle) * cos(originLat),
    cos(angle) - sin(originLat) * sin(lat),
  );
  return { lat: lat / RADIANS_PER_DEGREE, lng: origin.lng + lngOffset / RADIANS_PER_DEGREE };
}

function buildSeller(query, { radiusFraction, bearingRadians, ...presence }) {
  const position = calculateDestination(query, query.radiusKm * radiusFraction, bearingRadians);
  return { id: randomUUID(), ...position, ...presence };
}

async function replaceSellers(sellers) {
  await db.delete(sellerProfiles);
  await db.insert(users).values(
    sellers.map(({ id }) => ({
      id,
      role: 'seller',
      name: '',
      phone: '',
      createdAt: clock.getNow(),
    })),
  );
  await db.insert(sellerProfiles).values(
    sellers.map((seller) => ({
      userId: seller.id,
      online: seller.online,
      lastLat: seller.lat,
      lastLng: seller.lng,
      lastSeenAt: addMilliseconds(clock.getNow(), -seller.silenceMs),
    })),
  );
}

function scanNearbySellers(sellers, query) {
  return sellers
    .filter((seller) => seller.online && seller.silenceMs < TWO_MINUTES_MS)
    .filter((seller) => calculateDistanceKm(query, seller) <= query.radiusKm)
    .sort((a, b) => calculateDistanceKm(query, a) - calculateDistanceKm(query, b))
    .slice(0, 50);
}

function getIdSet(sellers) {
  return new Set(sellers.map((seller) => seller.id));
}

it('returns the sellers that a plain haversine scan returns', async () => {
  await fc.assert(
    fc.asyncProperty(queryInBrazil, sellerStates, async (query, states) => {
      const sellers = states.map((state) => buildSeller(query, state));
      await replaceSellers(sellers);

      const nearbySellers = await listNearbySellers(query);

      expect(getIdSet(nearbySellers)).toEqual(getIdSet(scanNearbySellers(sellers, query)));
    }),
    { seed: 1, numRuns: 60, endOnFailure: true },
  );
});
