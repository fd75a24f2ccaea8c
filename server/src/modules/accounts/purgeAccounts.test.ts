import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createAcceptedOrder,
  createDeliveredOrder,
  createOnTheWayOrder,
  deliverOrder,
  getOrder,
} from '../../../test/factories/orders.js';
import { createPasskey, startAddFlow } from '../../../test/factories/passkeys.js';
import { createPhoto } from '../../../test/factories/photos.js';
import { createOnlineSeller, updateSellerProfile } from '../../../test/factories/sellers.js';
import { createBuyer, createReviewer } from '../../../test/factories/users.js';
import { findStoredValues } from '../../../test/findStoredValues.js';
import {
  advanceClock,
  anonymousClient,
  clock,
  db,
  dependencies,
  setClock,
} from '../../../test/testServer.js';
import { bills } from '../../db/schema/bills.js';
import { orders } from '../../db/schema/orders.js';
import { passkeys } from '../../db/schema/passkeys.js';
import { passwordResetCodes } from '../../db/schema/passwordResets.js';
import { verificationDocs } from '../../db/schema/sellers.js';
import { DAY_MS } from '../../utils/time.js';
import { closeBills } from '../billing/closeBills.js';
import { savePhoto } from '../files/photos.js';
import { purgeAccounts } from './purgeAccounts.js';

const CPF = '52998224725';
const VEHICLE_PLATE = 'IVX4J21';
const COMMENT = 'Deixou com a minha vizinha';
const CANCEL_NOTE = 'O portão azul estava fechado';
const ORDER_PING = { lat: -30.012345, lng: -51.212345, at: '2027-03-20T15:00:00Z' };
const IDLE_PING = { ...ORDER_PING, lat: -30.054321 };
// How PostgreSQL prints the start of every JPEG.
const JPEG_PREFIX = 'xffd8ff';

async function createVerifiedSeller() {
  const seller = await createOnlineSeller({ name: 'Zenóbio Wrzesinski' });
  await updateSellerProfile(seller, { cpf: CPF, vehiclePlate: VEHICLE_PLATE });
  await db.insert(verificationDocs).values({
    sellerId: seller.id,
    selfiePhotoId: await savePhoto(dependencies, await createPhoto()),
    documentPhotoId: await savePhoto(dependencies, await createPhoto()),
    submittedAt: clock.getNow(),
  });
  return seller;
}

/** A buyer and a seller with a cancelled order, and a tracked, delivered and rated `order`. */
async function createOrderHistory() {
  const buyer = await createBuyer({ name: 'Quitéria Yamashiro' });
  const seller = await createVerifiedSeller();
  const { id } = await createAcceptedOrder({ buyer, seller });
  await seller.client.post(`/orders/${id}/cancel`).send({ reason: 'other', note: CANCEL_NOTE });
  const order = await createOnTheWayOrder({ buyer, seller });
  await seller.client.post('/sellers/me/location').send(ORDER_PING);
  await deliverOrder(seller, order);
  await seller.client.post('/sellers/me/location').send(IDLE_PING);
  await buyer.client.post('/ratings').send({ orderId: order.id, stars: 4, comment: COMMENT });
  const [{ proofPhotoId }] = await db.select().from(orders).where(eq(orders.id, order.id));
  return { buyer, seller, order, proofPhotoId };
}

function listPersonalValues(history, role) {
  const { name, email, phone, address } = history[role];
  const orderValues = [COMMENT, CANCEL_NOTE, history.proofPhotoId, ORDER_PING.lat];
  const roleValues =
    role === 'buyer'
      ? [address.street, address.lat]
      : [CPF, VEHICLE_PLATE, IDLE_PING.lat, JPEG_PREFIX];
  return [...name.split(' '), email, phone, ...orderValues, ...roleValues].map(String);
}

async function purgeUser(user) {
  await user.client.post('/me/deletion').expect(204);
  advanceClock(14 * DAY_MS);
  await purgeAccounts(dependencies);
}

async function closeMarchBill() {
  setClock('2027-04-01T01:00:00-03:00');
  await closeBills(dependencies);
  const [bill] = await db.select().from(bills);
  return bill;
}

async function payBill(bill) {
  const { client } = await createReviewer();
  const response = await client
    .post(`/bills/${bill.id}/confirm-payment`)
    .send({ paymentRef: 'E123456' });
  if (response.error) throw response.error;
}

describe.each([
  ['buyer', 'seller'],
  ['seller', 'buyer'],
])('for a %s', (role, otherRole) => {
  it('erases nothing when another account is purged', async () => {
    const personalValues = listPersonalValues(await createOrderHistory(), role);

    await purgeUser(role === 'buyer' ? await createBuyer() : await createOnlineSeller());

    expect(await findStoredValues(personalValues)).toEqual(personalValues);
  });

  it('leaves no personal value in any table', async () => {
    const history = await createOrderHistory();
    await startAddFlow(history[role]).expect(200);
    await payBill(await closeMarchBill());

    await purgeUser(history[role]);

    expect(await findStoredValues(listPersonalValues(history, role))).toEqual([]);
  });

  it("leaves the seller's bill unchanged", async () => {
    const history = await createOrderHistory();
    const bill = await closeMarchBill();

    await purgeUser(history[role]);

    expect(await db.select().from(bills)).toEqual([bill]);
  });

  it('bills the orders of a month that closes after the purge', async () => {
    setClock('2027-03-02T12:00:00-03:00');
    const history = await createOrderHistory();

    await purgeUser(history[role]);

    expect((await closeMarchBill()).grossCents).toBe(history.order.subtotalCents);
  });

  it(`keeps the order in the ${otherRole}'s history`, async () => {
    const history = await createOrderHistory();
    const { items, subtotalCents } = history.order;

    await purgeUser(history[role]);

    const order = await getOrder(history[otherRole], history.order);
    expect(order).toMatchObject({ status: 'delivered', items, subtotalCents, proofPath: null });
  });
});

describe("a purged seller's CPF", () => {
  async function createSellerWithDelivery() {
    setClock('2027-03-02T12:00:00-03:00');
    const seller = await createVerifiedSeller();
    await createDeliveredOrder({ seller });
    return seller;
  }

  it("remains while the month's bill is still open", async () => {
    await purgeUser(await createSellerWithDelivery());

    expect(await findStoredValues([CPF])).toEqual([CPF]);
  });

  it('remains while a closed bill is unpaid', async () => {
    const seller = await createSellerWithDelivery();
    await closeMarchBill();

    await purgeUser(seller);

    expect(await findStoredValues([CPF])).toEqual([CPF]);
  });

  it('is erased after the bill is paid', async () => {
    await purgeUser(await createSellerWithDelivery());
    await payBill(await closeMarchBill());

    await purgeAccounts(dependencies);

    expect(await findStoredValues([CPF])).toEqual([]);
  });
});

it("removes a seller's store", async () => {
  const seller = await createOnlineSeller();
  const buyer = await createBuyer();

  await purgeUser(seller);

  expect((await buyer.client.get(`/sellers/${seller.id}`)).body.code).toBe('NOT_FOUND');
});

it('removes passkeys and reset codes', async () => {
  const user = await createBuyer();
  await createPasskey(user);
  await anonymousClient
    .post('/auth/password-reset/request')
    .send({ email: user.email })
    .expect(204);

  await purgeUser(user);

  expect([await db.$count(passkeys), await db.$count(passwordResetCodes)]).toEqual([0, 0]);
});

it('cancels an order that is open at the purge', async () => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller({ deletionRequestedAt: clock.getNow() });
  const order = await createAcceptedOrder({ buyer, seller });
  advanceClock(14 * DAY_MS);

  await purgeAccounts(dependencies);

  expect((await getOrder(buyer, order)).status).toBe('cancelled');
});

it('purges an account once when two instances run the job', async () => {
  const { buyer, seller, order } = await createOrderHistory();
  const { version } = await getOrder(seller, order);
  await buyer.client.post('/me/deletion');
  advanceClock(14 * DAY_MS);

  await Promise.all([purgeAccounts(dependencies), purgeAccounts(dependencies)]);

  expect((await getOrder(seller, order)).version).toBe(version + 1);
});
