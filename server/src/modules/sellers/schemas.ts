import { z } from 'zod';
import { vehicleEnum, verificationEnum } from '../../db/schema/sellers.js';
import {
  coordinatesQuerySchema,
  createQueryNumberSchema,
  createTextSchema,
  latSchema,
  lngSchema,
  optionalCoordinatesQuerySchema,
  timestampSchema,
} from '../../http/schemas.js';
import { catalogItemSchema, sizeLabelSchema } from '../catalog/schemas.js';

export const vehicleSchema = z.enum(vehicleEnum.enumValues).meta({ id: 'Vehicle' });

/** A seller's own view of their profile. */
export const sellerProfileSchema = z
  .object({
    userId: z.uuid(),
    cpf: z.string().nullable(),
    vehicle: vehicleSchema,
    vehiclePlate: z.string().nullable(),
    anpAuthorizationNumber: z.string().nullable(),
    referralCode: z.string().nullable(),
    verification: z.enum(verificationEnum.enumValues).meta({ id: 'VerificationStatus' }),
    rejectReason: z.string().nullable(),
    online: z.boolean(),
    lastLat: z.number().nullable(),
    lastLng: z.number().nullable(),
    lastSeenAt: timestampSchema.nullable(),
    ratingAvg: z.number(),
    ratingCount: z.int(),
    billingBlocked: z.boolean(),
  })
  .meta({ id: 'SellerProfile' });

export const availabilityInputSchema = z
  .discriminatedUnion('online', [
    z.object({ online: z.literal(true), lat: latSchema, lng: lngSchema }),
    z.object({ online: z.literal(false) }),
  ])
  .meta({ id: 'AvailabilityInput' });

export const daySummarySchema = z
  .object({ deliveredOrders: z.int(), unitsSold: z.int(), grossCents: z.int() })
  .meta({ id: 'DaySummary' });

export const nearbyQuerySchema = coordinatesQuerySchema.extend({
  radiusKm: createQueryNumberSchema(z.number().min(1).max(15)).default(5),
  sizeLabel: sizeLabelSchema
    .optional()
    .meta({ description: 'Restricts lowestGasItem to this size. Every seller stays listed.' }),
});

export const storeQuerySchema = optionalCoordinatesQuerySchema;

export const referralCodeParamsSchema = z.object({
  code: createTextSchema(40).overwrite((code) => code.replaceAll(/\s/g, '').toUpperCase()),
});

const publicSellerSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  vehicle: vehicleSchema,
  ratingAvg: z.number().meta({ description: '0 while ratingCount is 0' }),
  ratingCount: z.int(),
  isBusy: z.boolean().meta({ description: 'The seller has an active order' }),
});

export const nearbySellerSchema = publicSellerSchema
  .extend({
    lat: z.number(),
    lng: z.number(),
    distanceKm: z.number(),
    etaMinutes: z.int(),
    lowestGasItem: catalogItemSchema.nullable(),
  })
  .meta({ id: 'NearbySeller', description: 'lat and lng are rounded to 3 decimals' });

export const sellerDetailSchema = publicSellerSchema
  .extend({
    vehiclePlate: z.string().nullable(),
    referralCode: z.string().nullable(),
    isOnline: z.boolean(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    distanceKm: z.number().nullable(),
    etaMinutes: z.int().nullable(),
    catalog: z.array(catalogItemSchema).meta({ description: 'Active items, in stock or not' }),
  })
  .meta({
    id: 'SellerDetail',
    description:
      'lat, lng, distanceKm and etaMinutes are null for an offline seller; the last two also when the query has no position',
  });

export type AvailabilityInput = z.output<typeof availabilityInputSchema>;
export type DaySummary = z.output<typeof daySummarySchema>;
export type NearbyQuery = z.output<typeof nearbyQuerySchema>;
export type NearbySeller = z.output<typeof nearbySellerSchema>;
export type StoreQuery = z.output<typeof storeQuerySchema>;
export type SellerDetail = z.output<typeof sellerDetailSchema>;
export type SellerProfile = z.output<typeof sellerProfileSchema>;
