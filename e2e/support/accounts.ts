import createClient from 'openapi-fetch';
import logins from '../../dev/accounts.json';
import type { paths } from '../../src/services/api/schema';
import { getServerUrl, runServerCommand } from './server';
import { getLocale, pickSample } from './texts';

const HOME_POSITION = { lat: -30.0335, lng: -51.2105 };
const KM_PER_DEGREE = (6371 * Math.PI) / 180;

let suffixCount = 0;

/** The position `distanceKm` from the buyer's home, `bearingDegrees` clockwise from north. */
export function getPositionAtDistance(distanceKm: number, bearingDegrees = 315) {
  const bearing = (bearingDegrees * Math.PI) / 180;
  const lngScale = Math.cos((HOME_POSITION.lat * Math.PI) / 180);
  return {
    lat: HOME_POSITION.lat + (distanceKm * Math.cos(bearing)) / KM_PER_DEGREE,
    lng: HOME_POSITION.lng + (distanceKm * Math.sin(bearing)) / KM_PER_DEGREE / lngScale,
  };
}

/** Three letters that repeat only after 1,000 calls: AAB, AAC and so on. */
function createUniqueSuffix() {
  suffixCount += 1;
  const digits = String(suffixCount % 1000).padStart(3, '0');
  return digits.replace(/\d/g, (digit) => 'ABCDEFGHJK'[digit]);
}

/** A signed-in account whose `api` throws on a refusal. */
async function createAccount(fields) {
  const credentials = {
    email: `user-${createUniqueSuffix().toLowerCase()}@example.com`,
    password: logins.buyer.password,
  };
  const session = await runServerCommand('createAccount', {
    ...credentials,
    locale: getLocale(),
    ...fields,
  });
  const api = createClient<paths>({
    baseUrl: getServerUrl(),
    // A request on a reused connection fails when the server's keep-alive timeout closes it first.
    headers: { Authorization: `Bearer ${session.token}`, Connection: 'close' },
  });
  api.use({
    async onResponse({ request, response }) {
      if (!response.ok) throw new Error(`${request.url} failed: ${await response.text()}`);
    },
  });
  return { ...credentials, ...session.user, session, api };
}

export function createReviewer() {
  return createAccount({ role: 'reviewer', name: 'Rita Campos', phone: '' });
}

export function createBuyerWithoutAddress(fields = {}) {
  const name = pickSample('Ana Souza', 'Maria Aparecida dos Santos Albuquerque');
  return createAccount({ role: 'buyer', name, phone: '51998765432', ...fields });
}

export async function createAddress(buyer, fields = {}) {
  const body = {
    ...HOME_POSITION,
    label: pickSample(getLocale() === 'en' ? 'Home' : 'Casa', 'Casa da vó Maria Aparecida'),
    street: pickSample('Rua Felipe Camarão', 'Avenida Engenheiro Ludolfo Boehl de Albuquerque'),
    number: pickSample('410', '14100'),
    complement: pickSample('Apt 302', 'Bloco B, apartamento 1302, fundos'),
    district: pickSample('Bom Fim', 'Coronel Aparício Borges'),
    city: 'Porto Alegre',
    state: 'RS',
    ...fields,
  };
  return (await buyer.api.POST('/addresses', { body })).data;
}

export async function createBuyer({ address = {}, ...fields } = {}) {
  const buyer = await createBuyerWithoutAddress(fields);
  return { ...buyer, address: await createAddress(buyer, address) };
}

export function createDraftSeller(fields = {}) {
  const name = pickSample('Carlos Lima', 'Maximiliano Vasconcellos de Albuquerque');
  return createAccount({ role: 'seller', name, phone: '51991234567', ...fields });
}

export function buildGasItem(fields = {}) {
  const name = pickSample(
    getLocale() === 'en' ? 'Cooking gas' : 'Gás de cozinha',
    'Botijão de gás de cozinha com lacre',
  );
  return {
    category: 'gas',
    name,
    sizeLabel: '13 kg',
    priceCents: pickSample(11_500, 129_990),
    stock: 5,
    ...fields,
  };
}

export function buildWaterItem(fields = {}) {
  const name = pickSample(
    getLocale() === 'en' ? 'Mineral water' : 'Água mineral',
    'Galão de água mineral da Serra Gaúcha',
  );
  return {
    category: 'water',
    name,
    sizeLabel: '20 L',
    priceCents: pickSample(1800, 18_990),
    stock: 8,
    ...fields,
  };
}

/** An offline seller. `gas` and `water` are the first catalog items of those categories. */
export async function createApprovedSeller({
  items = [buildGasItem(), buildWaterItem()],
  profile = {},
  ...fields
} = {}) {
  const seller = await createDraftSeller(fields);
  const sellerProfile = {
    userId: seller.id,
    verification: 'approved',
    referralCode: `K7M${createUniqueSuffix()}`,
    vehiclePlate: 'IZX4B21',
    ...profile,
  };
  await runServerCommand('updateSellerProfile', sellerProfile);
  const catalog =
    items.length > 0 ? (await seller.api.PUT('/catalog', { body: { items } })).data.items : [];
  const findItem = (category) => catalog.find((item) => item.category === category);
  return {
    ...seller,
    referralCode: sellerProfile.referralCode,
    catalog,
    gas: findItem('gas'),
    water: findItem('water'),
  };
}

export async function createOnlineSeller({
  distanceKm = 0.8,
  bearingDegrees = 315,
  ...fields
} = {}) {
  const seller = await createApprovedSeller(fields);
  const position = getPositionAtDistance(distanceKm, bearingDegrees);
  await seller.api.PUT('/sellers/me/availability', { body: { online: true, ...position } });
  return seller;
}

export async function sendPing(seller, position) {
  await seller.api.POST('/sellers/me/location', {
    body: { heading: 135, at: new Date().toISOString(), ...position },
  });
}
