import { z } from 'zod';
import { vehicleEnum, verificationEnum } from '../../db/schema/sellers.js';
import { timestampSchema } from '../../http/schemas.js';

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

export type SellerProfile = z.output<typeof sellerProfileSchema>;
