import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { jpegSchema } from '../files/photos.js';
import { acceptOffer, declineOffer } from './answerOffer.js';
import { cancelOrder } from './cancelOrder.js';
import { deliverOrder, pickUpOrder } from './deliverOrder.js';
import {
  cancelOrderSchema,
  deliverOrderSchema,
  idempotencyHeadersSchema,
  orderListQuerySchema,
  placeOrderSchema,
} from './inputSchemas.js';
import { placeOrder } from './placeOrder.js';
import { getOrder, listOrders, readProofPhoto } from './readOrders.js';
import { orderPageSchema, orderSchema } from './schemas.js';

export const orderRoutes = [
  defineRoute({
    method: 'post',
    path: '/orders',
    summary: 'Place an order; a retry with the same Idempotency-Key returns the original',
    roles: ['buyer'],
    input: { headers: idempotencyHeadersSchema, body: placeOrderSchema },
    response: orderSchema,
    errorCodes: [
      'SELLER_OFFLINE',
      'SELLER_BUSY',
      'INSUFFICIENT_STOCK',
      'PRICE_CHANGED',
      'OPEN_ORDER_LIMIT_REACHED',
      'IDEMPOTENCY_KEY_REUSED',
    ],
    handler: (dependencies, { user, headers, body }) =>
      placeOrder(dependencies, {
        buyerId: user.id,
        idempotencyKey: headers['idempotency-key'],
        input: body,
      }),
  }),
  defineRoute({
    method: 'get',
    path: '/orders',
    summary: "List the user's orders, newest first",
    roles: ['buyer', 'seller'],
    input: { query: orderListQuerySchema },
    response: orderPageSchema,
    handler: (dependencies, { user, query }) => listOrders(dependencies, user, query),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/:id',
    summary: 'Get an order',
    roles: ['buyer', 'seller'],
    input: { params: idParamsSchema },
    response: orderSchema,
    handler: (dependencies, { user, params }) => getOrder(dependencies, user, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/accept',
    summary: 'Accept an offer and decrement the stock',
    roles: ['seller'],
    input: { params: idParamsSchema },
    response: orderSchema,
    errorCodes: ['INVALID_ORDER_STATUS', 'INSUFFICIENT_STOCK', 'SELLER_BUSY'],
    handler: (dependencies, { user, params }) => acceptOffer(dependencies, user, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/decline',
    summary: 'Decline an offer',
    roles: ['seller'],
    input: { params: idParamsSchema },
    response: orderSchema,
    errorCodes: ['INVALID_ORDER_STATUS'],
    handler: (dependencies, { user, params }) => declineOffer(dependencies, user, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/pickup',
    summary: 'Mark an accepted order as on the way',
    roles: ['seller'],
    input: { params: idParamsSchema },
    response: orderSchema,
    errorCodes: ['INVALID_ORDER_STATUS'],
    handler: (dependencies, { user, params }) => pickUpOrder(dependencies, user, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/cancel',
    summary: 'Cancel an order',
    roles: ['buyer', 'seller'],
    input: { params: idParamsSchema, body: cancelOrderSchema },
    response: orderSchema,
    errorCodes: ['INVALID_ORDER_STATUS'],
    handler: (dependencies, { user, params, body }) =>
      cancelOrder(dependencies, user, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/deliver',
    summary: 'Record the delivery, its proof photo and the payment; a repeat returns the order',
    roles: ['seller'],
    input: { params: idParamsSchema, body: deliverOrderSchema },
    isMultipart: true,
    response: orderSchema,
    errorCodes: ['INVALID_ORDER_STATUS', 'INVALID_IMAGE'],
    handler: (dependencies, { user, params, body }) =>
      deliverOrder(dependencies, user, params.id, body.proof),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/:id/proof',
    summary: 'Get the proof photo of a delivered order',
    roles: ['buyer', 'seller'],
    input: { params: idParamsSchema },
    response: jpegSchema,
    responseContentType: 'image/jpeg',
    handler: (dependencies, { user, params }) => readProofPhoto(dependencies, user, params.id),
  }),
];
