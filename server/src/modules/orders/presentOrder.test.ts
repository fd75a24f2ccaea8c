import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAcceptedOrder,
  createDeliveredOrder,
  createOnTheWayOrder,
  createPendingOrder,
  getOrder,
} from '../../../test/factories/orders.js';
import { createOnlineSeller, getPositionAtDistance } from '../../../test/factories/sellers.js';
import { BUYER_POSITION, createBuyer } from '../../../test/factories/users.js';
import { connectSocket, waitForEvent } from '../../../test/sockets.js';
import { advanceClock } from '../../../test/testServer.js';
import { DAY_MS } from '../../utils/time.js';

const DISTRICT = { district: 'Bom Fim', city: 'Porto Alegre', state: 'RS' };
// The buyer's name and street, both phones, and any latitude or longitude in Porto Alegre.
const PERSONAL_DATA = /Ana|Felipe Camarão|51998765432|51991234567|-30\.\d|-51\.\d/;

let buyer;
let seller;

beforeEach(async () => {
  buyer = await createBuyer({ name: 'Ana Souza', phone: '51998765432' });
  seller = await createOnlineSeller({ phone: '51991234567', distanceKm: 3 });
});

describe("the seller's view", () => {
  it('shows the district of an offer', async () => {
    const order = await createPendingOrder({ seller, buyer });

    expect((await getOrder(seller, order)).addressSnapshot).toEqual(DISTRICT);
  });

  it.each(['/orders', '/orders/:id'])(
    'holds no street, coordinates, name or phone in an offer from %s',
    async (path) => {
      const order = await createPendingOrder({ seller, buyer });

      const response = await seller.client
        .get(path.replace(':id', order.id))
        .expect(200, /Bom Fim/);

      expect(response.text).not.toMatch(PERSONAL_DATA);
    },
  );

  it('holds no street, coordinates, name or phone in offer:new', async () => {
    const offer = waitForEvent(await connectSocket(seller), 'offer:new');

    await createPendingOrder({ seller, buyer });

    expect(JSON.stringify(await offer)).not.toMatch(PERSONAL_DATA);
  });

  it("shows the buyer's name, phone and address while the order is active", async () => {
    const order = await createAcceptedOrder({ seller, buyer });

    expect(await getOrder(seller, order)).toMatchObject({
      buyer: { name: 'Ana Souza', phone: '51998765432' },
      addressSnapshot: { street: 'Rua Felipe Camarão', number: '410', ...BUYER_POSITION },
    });
  });

  it("hides the address's label", async () => {
    const order = await createAcceptedOrder({ seller, buyer });

    expect((await getOrder(seller, order)).addressSnapshot.label).toBe('');
  });

  it("hides the buyer's name, phone and address after the order ends", async () => {
    const order = await getOrder(seller, await createDeliveredOrder({ seller, buyer }));

    expect(order.buyer).toBeNull();
    expect(order.addressSnapshot).toEqual(DISTRICT);
  });

  it('hides the rating, which would identify the author of a review', async () => {
    const order = await createDeliveredOrder({ seller, buyer });

    await buyer.client.post('/ratings').send({ orderId: order.id, stars: 1 }).expect(200);

    expect((await getOrder(seller, order)).rating).toBeNull();
  });
});

describe("the buyer's view", () => {
  it('shows the full address after the order ends', async () => {
    const order = await getOrder(buyer, await createDeliveredOrder({ seller, buyer }));

    expect(order.addressSnapshot).toMatchObject({ label: 'Casa', street: 'Rua Felipe Camarão' });
  });

  it("hides the seller's phone and position while the order is pending", async () => {
    const order = await createPendingOrder({ seller, buyer });

    expect(await getOrder(buyer, order)).toMatchObject({ seller: { phone: null }, lastPing: null });
  });

  it("shows the seller's phone and position from acceptance", async () => {
    const order = await createAcceptedOrder({ seller, buyer });

    expect(await getOrder(buyer, order)).toMatchObject({
      seller: { phone: '51991234567' },
      lastPing: getPositionAtDistance(3),
    });
  });

  it.each([
    [15, 'accepted', createAcceptedOrder],
    [10, 'on the way', createOnTheWayOrder],
  ])(
    'estimates %i minutes for 3 km when the order is %s',
    async (etaMinutes, _status, createOrder) => {
      const order = await createOrder({ seller, buyer });

      expect((await getOrder(buyer, order)).lastPing).toMatchObject({ distanceKm: 3, etaMinutes });
    },
  );

  it("hides the seller's position after the delivery", async () => {
    const order = await createDeliveredOrder({ seller, buyer });

    expect((await getOrder(buyer, order)).lastPing).toBeNull();
  });

  it("hides the seller's phone and position after a cancellation", async () => {
    const order = await createAcceptedOrder({ seller, buyer });

    await seller.client.post(`/orders/${order.id}/cancel`).send({ reason: 'vehicle_problem' });

    expect(await getOrder(buyer, order)).toMatchObject({ seller: { phone: null }, lastPing: null });
  });

  it("shows the seller's phone until 24 hours after the delivery", async () => {
    const order = await createDeliveredOrder({ seller, buyer });

    advanceClock(DAY_MS - 1);

    expect((await getOrder(buyer, order)).seller.phone).toBe('51991234567');
  });

  it("hides the seller's phone 24 hours after the delivery", async () => {
    const order = await createDeliveredOrder({ seller, buyer });

    advanceClock(DAY_MS);

    expect((await getOrder(buyer, order)).seller.phone).toBeNull();
  });
});
