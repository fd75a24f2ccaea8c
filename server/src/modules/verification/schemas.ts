import {
  isValidCpf,
  isValidLicensePlate,
  parseCpf,
  parseLicensePlate,
} from '@brazilian-utils/brazilian-utils';
import { z } from 'zod';
import { uploadedFileSchema } from '../../http/requestBody.js';
import { createOptionalTextSchema, createTextSchema, timestampSchema } from '../../http/schemas.js';
import { nameSchema, phoneSchema } from '../accounts/schemas.js';
import { sellerProfileSchema, vehicleSchema } from '../sellers/schemas.js';

const cpfSchema = createTextSchema(20)
  .refine((cpf) => isValidCpf(cpf), 'Expected a CPF of 11 digits with valid check digits')
  .overwrite(parseCpf);

const vehiclePlateSchema = createTextSchema(20)
  .refine((plate) => !plate || isValidLicensePlate(plate), 'Expected ABC-1234 or ABC1D23')
  .transform((plate) => parseLicensePlate(plate) || null);

export const sellerIdParamsSchema = z.object({ sellerId: z.uuid().toLowerCase() });
export const photoParamsSchema = sellerIdParamsSchema.extend({ photoId: z.uuid().toLowerCase() });

export const selfieCheckSchema = z.object({ selfie: uploadedFileSchema });

export const approvalSchema = z.object({
  submittedAt: z.iso.datetime({ offset: true }).optional().meta({
    description: 'Of the submission that the reviewer saw. Refused if the seller has resubmitted.',
  }),
});
export const rejectionSchema = approvalSchema.extend({ reason: createTextSchema(300).min(1) });

export const verificationInputSchema = z
  .object({
    name: nameSchema,
    cpf: cpfSchema,
    phone: phoneSchema,
    vehicle: vehicleSchema,
    vehiclePlate: vehiclePlateSchema.optional(),
    anpAuthorizationNumber: createOptionalTextSchema(30),
    selfie: uploadedFileSchema,
    document: uploadedFileSchema,
  })
  .meta({ id: 'VerificationInput' });

/** A reviewer's view of a seller's latest submission. */
export const verificationSchema = sellerProfileSchema
  .pick({
    cpf: true,
    vehicle: true,
    vehiclePlate: true,
    anpAuthorizationNumber: true,
    verification: true,
    rejectReason: true,
  })
  .extend({
    sellerId: z.uuid(),
    name: z.string(),
    phone: z.string(),
    selfiePath: z.string(),
    documentPath: z.string(),
    submittedAt: timestampSchema,
    reviewedBy: z.uuid().nullable(),
    reviewedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Verification' });

export type VerificationInput = z.output<typeof verificationInputSchema>;
export type Verification = z.output<typeof verificationSchema>;
