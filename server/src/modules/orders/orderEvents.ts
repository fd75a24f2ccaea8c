import type { NotificationKind } from '../../db/schema/notifications.js';
import type { ServiceContext } from '../../dependencies.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import type { OrderDetails } from './orderDetails.js';
import { presentOrder } from './presentOrder.js';

export interface PartyNotifications {
  buyer?: NotificationKind;
  seller?: NotificationKind;
}

/** The buyer's event is for their other devices, and for a request whose response was lost. */
export function emitNewOrder(context: ServiceContext, order: OrderDetails): void {
  const offer = presentOrder(order, 'seller', context.clock.getNow());
  context.realtime.emitToUser(order.sellerId, 'offer:new', offer);
  emitUpdateToBuyer(context, order);
}

export function emitOrderUpdate(context: ServiceContext, order: OrderDetails): void {
  emitUpdateToBuyer(context, order);
  const sellerView = presentOrder(order, 'seller', context.clock.getNow());
  context.realtime.emitToUser(order.sellerId, 'order:update', sellerView);
}

export function emitUpdateToBuyer({ realtime, clock }: ServiceContext, order: OrderDetails): void {
  realtime.emitToUser(order.buyerId, 'order:update', presentOrder(order, 'buyer', clock.getNow()));
}

export async function notifyParties(
  context: ServiceContext,
  order: OrderDetails,
  notifications: PartyNotifications,
): Promise<void> {
  const params = { sellerName: order.seller.name, amountCents: order.subtotalCents };
  const recipients = [
    { userId: order.buyerId, kind: notifications.buyer },
    { userId: order.sellerId, kind: notifications.seller },
  ];
  await notifyUsers(
    context,
    recipients.flatMap(({ userId, kind }) =>
      kind ? [{ userId, kind, refId: order.id, params }] : [],
    ),
  );
}
