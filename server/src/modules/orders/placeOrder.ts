import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.js';
import { addresses } from '../../db/schema/addresses.js';
import { orders, type AddressSnapshot } from '../../db/schema/orders.js';
import { runInTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { calculateDistanceKm, roundDistanceKm, type Coordinates } from '../../utils/geo.js';
import { hashSha256 } from '../../utils/hash.js';
import { addMilliseconds, SECOND_MS } from '../../utils/time.js';
import { lockActiveUser } from '../accounts/users.js';
import { getOnlinePosition } from '../sellers/presence.js';
import { lockSellerProfiles } from '../sellers/profile.js';
import { assertSellerIsFree } from './assertSellerIsFree.js';
import type { PlaceOrderInput } from './inputSchemas.js';
import { findOrderDetails, type OrderDetails } from './orderDetails.js';
import { emitNewOrder, notifyParties } from './orderEvents.js';
import { OPEN_ORDER_FILTER } from './orderStatus.js';
import { presentOrder } from './presentOrder.js';
import { priceOrder } from './priceOrder.js';
import type { Order } from './schemas.js';

const OFFER_TIMEOUT_MS = 60 * SECOND_MS;
const MAX_OPEN_ORDERS = 3;

interface OrderRequest {
  buyerId: string;
  idempotencyKey: string;
  input: PlaceOrderInput;
}

export function placeOrder(dependencies: Dependencies, request: OrderRequest): Promise<Order> {
  return runInTransaction(dependencies, async (transaction) => {
    // The lock serializes a buyer's requests, for the idempotency check and the open order limit.
    await lockActiveUser(transaction, request.buyerId);

    const order =
      (await findOriginalOrder(transaction, request)) ?? (await createOrder(transaction, request));
    return presentOrder(order, 'buyer', transaction.clock.getNow());
  });
}

/** The order that an earlier request with the same key created. */
async function findOriginalOrder(
  transaction: Transaction,
  { buyerId, idempotencyKey, input }: OrderRequest,
): Promise<OrderDetails | undefined> {
  const filter = and(eq(orders.buyerId, buyerId), eq(orders.idempotencyKey, idempotencyKey));
  const [order] = await findOrderDetails(transaction, filter);
  if (order && order.requestHash !== hashInput(input)) {
    throw new ApiError(
      'IDEMPOTENCY_KEY_REUSED',
      `The Idempotency-Key created orderId=${order.id} from a different body`,
    );
  }
  return order;
}

async function createOrder(
  transaction: Transaction,
  { buyerId, idempotencyKey, input }: OrderRequest,
): Promise<OrderDetails> {
  const addressSnapshot = await getAddressSnapshot(transaction, buyerId, input.addressId);
  await assertBelowOpenOrderLimit(transaction, buyerId);
  const sellerPosition = await lockAvailableSeller(transaction, input.sellerId);
  const { items, subtotalCents } = await priceOrder(transaction, input);

  const now = transaction.clock.getNow();
  const insertedRows = await transaction.db
    .insert(orders)
    .values({
      buyerId,
      sellerId: input.sellerId,
      idempotencyKey,
      requestHash: hashInput(input),
      addressSnapshot,
      distanceKm: roundDistanceKm(calculateDistanceKm(sellerPosition, addressSnapshot)),
      items,
      subtotalCents,
      paymentMethod: input.paymentMethod,
      changeForCents: input.changeForCents,
      createdAt: now,
      expiresAt: addMilliseconds(now, OFFER_TIMEOUT_MS),
    })
    .returning({ id: orders.id });
  return publishOffer(transaction, getOnlyRow(insertedRows).id);
}

async function publishOffer(transaction: Transaction, orderId: string): Promise<OrderDetails> {
  const order = getOnlyRow(await findOrderDetails(transaction, eq(orders.id, orderId)));
  emitNewOrder(transaction, order);
  await notifyParties(transaction, order, { seller: 'new_offer' });
  return order;
}

// zod returns keys in the schema's order, so equal bodies serialize equally.
function hashInput(input: PlaceOrderInput): string {
  return hashSha256(JSON.stringify(input));
}

async function getAddressSnapshot(
  { db }: Transaction,
  buyerId: string,
  addressId: string,
): Promise<AddressSnapshot> {
  const [address] = await db
    .select()
    .from(addresses)
    .where(and(eq(addresses.id, addressId), eq(addresses.userId, buyerId)));
  if (!address) throw new ApiError('NOT_FOUND', `addressId=${addressId} does not exist`);

  const { sequence, userId, isDefault, ...addressSnapshot } = address;
  return addressSnapshot;
}

async function assertBelowOpenOrderLimit({ db }: Transaction, buyerId: string): Promise<void> {
  const filter = and(eq(orders.buyerId, buyerId), OPEN_ORDER_FILTER);
  if ((await db.$count(orders, filter)) >= MAX_OPEN_ORDERS) {
    throw new ApiError(
      'OPEN_ORDER_LIMIT_REACHED',
      `buyerId=${buyerId} has ${MAX_OPEN_ORDERS} open orders`,
    );
  }
}

/** Returns the position of a seller who can receive an offer. */
async function lockAvailableSeller(
  transaction: Transaction,
  sellerId: string,
): Promise<Coordinates> {
  const [seller] = await lockSellerProfiles(transaction, [sellerId]);
  if (!seller) throw new ApiError('NOT_FOUND', `sellerId=${sellerId} does not exist`);

  const position = getOnlinePosition(seller, transaction.clock.getNow());
  if (!position) throw new ApiError('SELLER_OFFLINE', `sellerId=${sellerId} is offline`);

  await assertSellerIsFree(transaction, sellerId);
  return position;
}
