import { z } from 'zod';
import {
  cancelledByEnum,
  cancelReasonEnum,
  orderStatusEnum,
  paymentMethodEnum,
} from '../../db/schema/orders.js';
import { createListSchema, timestampSchema } from '../../http/schemas.js';
import { catalogItemSchema } from '../catalog/schemas.js';
import { vehicleSchema } from '../sellers/schemas.js';

export const paymentMethodSchema = z
  .enum(paymentMethodEnum.enumValues)
  .meta({ id: 'PaymentMethod' });
export const cancelReasonSchema = z.enum(cancelReasonEnum.enumValues).meta({ id: 'CancelReason' });

const orderItemSchema = catalogItemSchema
  .pick({ name: true, category: true, sizeLabel: true, isRefill: true })
  .extend({ catalogItemId: z.uuid(), unitPriceCents: z.int(), qty: z.int() })
  .meta({ id: 'OrderItem' });

const orderDistrictSchema = z
  .object({ district: z.string(), city: z.string(), state: z.string() })
  .meta({ id: 'OrderDistrict', description: 'What the seller sees outside an active order' });

const orderAddressSchema = orderDistrictSchema
  .extend({
    id: z.uuid(),
    street: z.string(),
    number: z.string(),
    complement: z.string().nullable(),
    deliveryInstructions: z.string().nullable(),
    label: z.string(),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'OrderAddress' });

const orderSellerSchema = z
  .object({
    id: z.uuid(),
    name: z.string().meta({ description: 'Empty after the account was deleted' }),
    phone: z.string().nullable(),
    vehicle: vehicleSchema,
    vehiclePlate: z.string().nullable(),
    ratingAvg: z.number(),
    ratingCount: z.int(),
  })
  .meta({ id: 'OrderSeller' });

export const orderPingSchema = z
  .object({
    orderId: z.uuid(),
    lat: z.number(),
    lng: z.number(),
    heading: z.number().nullable(),
    at: timestampSchema.meta({ description: 'When the server received the position' }),
    distanceKm: z.number(),
    etaMinutes: z.int(),
  })
  .meta({ id: 'OrderPing' });

export const orderSchema = z
  .object({
    id: z.uuid(),
    buyerId: z.uuid(),
    sellerId: z.uuid(),
    status: z.enum(orderStatusEnum.enumValues).meta({ id: 'OrderStatus' }),
    version: z.int(),
    idempotencyKey: z.string().meta({ description: 'Identifies an order whose response was lost' }),
    seller: orderSellerSchema,
    buyer: z.object({ name: z.string(), phone: z.string() }).nullable(),
    addressSnapshot: z.union([orderAddressSchema, orderDistrictSchema]),
    distanceKm: z.number().meta({ description: 'When the order was placed' }),
    items: z.array(orderItemSchema),
    subtotalCents: z.int(),
    paymentMethod: paymentMethodSchema,
    changeForCents: z.int().nullable(),
    paymentReceived: z.boolean(),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
    acceptedAt: timestampSchema.nullable(),
    pickedUpAt: timestampSchema.nullable(),
    deliveredAt: timestampSchema.nullable(),
    endedAt: timestampSchema.nullable(),
    cancelledBy: z.enum(cancelledByEnum.enumValues).nullable(),
    cancelReason: cancelReasonSchema.nullable(),
    cancelNote: z.string().nullable(),
    proofPath: z.string().nullable(),
    lastPing: orderPingSchema.nullable().meta({ description: 'Set while the order is active' }),
    rating: z
      .object({ stars: z.int(), comment: z.string().nullable() })
      .nullable()
      .meta({ description: 'Shown only to the buyer' }),
    canRate: z.boolean(),
    serverTime: timestampSchema,
  })
  .meta({ id: 'Order' });

export const orderPageSchema = createListSchema(orderSchema).meta({ id: 'OrderPage' });

export type Order = z.output<typeof orderSchema>;
export type OrderPing = z.output<typeof orderPingSchema>;
