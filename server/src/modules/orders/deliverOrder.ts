import { eq } from 'drizzle-orm';
import { orders } from '../../db/schema/orders.js';
import type { Dependencies } from '../../dependencies.js';
import { normalizePhoto, savePhoto } from '../files/photos.js';
import { getOrderDetails, type OrderParty } from './orderDetails.js';
import type { Order } from './schemas.js';
import { runOrderAction, transitionOrder } from './transitionOrder.js';

export function pickUpOrder(
  dependencies: Dependencies,
  seller: OrderParty,
  orderId: string,
): Promise<Order> {
  return runOrderAction(dependencies, seller, orderId, (transaction, order) =>
    transitionOrder(transaction, order, {
      from: eq(orders.status, 'accepted'),
      to: { status: 'on_the_way', pickedUpAt: transaction.clock.getNow() },
      notifications: { buyer: 'order_on_the_way' },
    }),
  );
}

export async function deliverOrder(
  dependencies: Dependencies,
  seller: OrderParty,
  orderId: string,
  proof: Buffer,
): Promise<Order> {
  // Decoding is slow, so it runs after the access check and before any lock is taken.
  await getOrderDetails(dependencies, seller, orderId);
  const jpeg = await normalizePhoto(proof);

  return runOrderAction(dependencies, seller, orderId, async (transaction, order) => {
    // The app repeats an upload whose response was lost.
    if (order.status === 'delivered') return order;

    const now = transaction.clock.getNow();
    const proofPhotoId = await savePhoto(transaction, jpeg);
    return transitionOrder(transaction, order, {
      from: eq(orders.status, 'on_the_way'),
      to: {
        status: 'delivered',
        deliveredAt: now,
        endedAt: now,
        paymentReceived: true,
        proofPhotoId,
      },
      notifications: { buyer: 'order_delivered' },
    });
  });
}
