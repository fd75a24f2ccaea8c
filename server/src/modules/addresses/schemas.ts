import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  latSchema,
  lngSchema,
} from '../../http/schemas.js';
import { stateCodeSchema } from '../geocoding/schemas.js';
import { normalizeHouseNumber } from '../geocoding/text/houseNumbers.js';

export const addressInputSchema = z
  .object({
    label: createTextSchema(40).min(1),
    street: createTextSchema(150).min(1),
    number: createTextSchema(20)
      .overwrite(normalizeHouseNumber)
      .min(1)
      .meta({ description: '"SN", "s/nº", "sem número" and the like are stored as "s/n"' }),
    complement: createOptionalTextSchema(100),
    district: createTextSchema(100).min(1),
    city: createTextSchema(100).min(1),
    state: z.preprocess(
      (value) => (typeof value === 'string' ? value.trim().toUpperCase() : value),
      stateCodeSchema,
    ),
    deliveryInstructions: createOptionalTextSchema(300),
    lat: latSchema,
    lng: lngSchema,
    isDefault: z.boolean().optional(),
  })
  .meta({ id: 'AddressInput' });

export const addressUpdateSchema = addressInputSchema.partial().meta({ id: 'AddressUpdate' });

export const addressSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    label: z.string(),
    street: z.string(),
    number: z.string(),
    complement: z.string().nullable(),
    district: z.string(),
    city: z.string(),
    state: stateCodeSchema,
    deliveryInstructions: z.string().nullable(),
    lat: z.number(),
    lng: z.number(),
    isDefault: z.boolean(),
  })
  .meta({ id: 'Address' });

export type Address = z.output<typeof addressSchema>;
export type AddressInput = z.output<typeof addressInputSchema>;
export type AddressUpdate = z.output<typeof addressUpdateSchema>;
