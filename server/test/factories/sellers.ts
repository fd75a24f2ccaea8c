import { eq } from 'drizzle-orm';
import { catalogItems } from '../../src/db/schema/catalog.js';
import { sellerProfiles } from '../../src/db/schema/sellers.js';
import { clock, db } from '../testServer.js';
import { BUYER_POSITION, createBuyerWithoutAddress, createSignedInUser } from './users.js';

const KM_PER_DEGREE_OF_LATITUDE = (6371 * Math.PI) / 180;

/** The position `distanceKm` north of BUYER_POSITION. */
export function getPositionAtDistance(distanceKm: number) {
  return { ...BUYER_POSITION, lat: BUYER_POSITION.lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE };
}

export function createDraftSeller(fields = {}) {
  return createSignedInUser({
    role: 'seller',
    name: 'Carlos Lima',
    phone: '51991234567',
    ...fields,
  });
}

export async function updateSellerProfile(seller, fields) {
  await db.update(sellerProfiles).set(fields).where(eq(sellerProfiles.userId, seller.id));
}

export async function createCatalogItem(seller, fields = {}) {
  const [item] = await db
    .insert(catalogItems)
    .values({
      sellerId: seller.id,
      category: 'gas',
      name: 'Gás de cozinha',
      sizeLabel: '13 kg',
      priceCents: 11_500,
      stock: 10,
      ...fields,
    })
    .returning();
  return item;
}

export async function updateCatalogItem(item, fields) {
  await db.update(catalogItems).set(fields).where(eq(catalogItems.id, item.id));
}

/** An offline seller whose catalog holds one gas `item`. */
export async function createApprovedSeller({ stock = 10, priceCents = 11_500, ...fields } = {}) {
  const seller = await createDraftSeller(fields);
  await updateSellerProfile(seller, { verification: 'approved' });
  return { ...seller, item: await createCatalogItem(seller, { stock, priceCents }) };
}

export async function createOnlineSeller({ distanceKm = 1, ...fields } = {}) {
  const seller = await createApprovedSeller(fields);
  const { lat, lng } = getPositionAtDistance(distanceKm);
  await updateSellerProfile(seller, {
    online: true,
    lastLat: lat,
    lastLng: lng,
    lastSeenAt: clock.getNow(),
  });
  return seller;
}

export function setSellerOnline(seller) {
  return seller.client.put('/sellers/me/availability').send({ online: true, ...BUYER_POSITION });
}

export async function listCatalog(seller) {
  return (await seller.client.get('/catalog').expect(200)).body.items;
}

export async function getStock(item) {
  const [row] = await db.select().from(catalogItems).where(eq(catalogItems.id, item.id));
  return row.stock;
}

export async function getSellerRow(seller) {
  const [row] = await db.select().from(sellerProfiles).where(eq(sellerProfiles.userId, seller.id));
  return row;
}

export function buildPing({ distanceKm = 1, ...fields } = {}) {
  return { ...getPositionAtDistance(distanceKm), at: clock.getNow().toISOString(), ...fields };
}

/** Takes the options of `buildPing`. */
export function sendPing(seller, options = {}) {
  return seller.client.post('/sellers/me/location').send(buildPing(options));
}

/** The sellers that a buyer at BUYER_POSITION sees. */
export async function listNearbySellers(query = {}) {
  const buyer = await createBuyerWithoutAddress();
  const response = await buyer.client
    .get('/sellers/nearby')
    .query({ ...BUYER_POSITION, ...query })
    .expect(200);
  return response.body.items;
}
