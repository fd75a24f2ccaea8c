import { z } from 'zod';
import { uploadedFileSchema } from '../../http/requestBody.js';
import { createOptionalTextSchema, createTextSchema, pageQuerySchema } from '../../http/schemas.js';
import { cancelReasonSchema, paymentMethodSchema } from './schemas.js';

const MAX_LINE_COUNT = 20;
const MAX_LINE_QTY = 10;

const centsSchema = z.int32().min(0);

const orderLinesSchema = z
  .array(z.object({ catalogItemId: z.uuid().toLowerCase(), qty: z.int().min(1).max(MAX_LINE_QTY) }))
  .min(1)
  .max(MAX_LINE_COUNT)
  .refine(
    (lines) => new Set(lines.map((line) => line.catalogItemId)).size === lines.length,
    'Expected one line per catalogItemId',
  );

export const placeOrderSchema = z
  .object({
    sellerId: z.uuid().toLowerCase(),
    addressId: z.uuid().toLowerCase(),
    items: orderLinesSchema,
    paymentMethod: paymentMethodSchema,
    changeForCents: centsSchema.nullish(),
    expectedSubtotalCents: centsSchema,
  })
  .refine((input) => typeof input.changeForCents !== 'number' || input.paymentMethod === 'cash', {
    path: ['changeForCents'],
    message: 'Allowed only with paymentMethod=cash',
  })
  .refine((input) => (input.changeForCents ?? Infinity) >= input.expectedSubtotalCents, {
    path: ['changeForCents'],
    message: 'Expected at least expectedSubtotalCents',
  })
  .meta({ id: 'PlaceOrderInput' });

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': createTextSchema(128).min(1),
});

const sellerCancelReasonSchema = cancelReasonSchema
  .exclude(['declined', 'seller_unavailable', 'seller_unresponsive'])
  .meta({ id: 'SellerCancelReason' });

export const cancelOrderSchema = z
  .object({ reason: sellerCancelReasonSchema.optional(), note: createOptionalTextSchema(300) })
  .refine((input) => input.reason !== 'other' || input.note, {
    path: ['note'],
    message: 'Required with reason=other',
  })
  .meta({
    id: 'CancelOrderInput',
    description: "A seller must give a reason. The server derives a buyer's from the order.",
  });

export const deliverOrderSchema = z
  .object({ proof: uploadedFileSchema })
  .meta({ id: 'DeliverOrderInput' });

export const orderListQuerySchema = pageQuerySchema.extend({
  status: z
    .enum(['open', 'delivered'])
    .optional()
    .meta({ description: '`open` is pending, accepted or on_the_way' }),
});

export type PlaceOrderInput = z.output<typeof placeOrderSchema>;
export type CancelOrderInput = z.output<typeof cancelOrderSchema>;
export type OrderListQuery = z.output<typeof orderListQuerySchema>;
