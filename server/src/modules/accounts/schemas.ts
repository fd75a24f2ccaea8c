import { isValidPhone } from '@brazilian-utils/brazilian-utils';
import { z } from 'zod';
import { localeEnum, roleEnum, themePrefEnum } from '../../db/schema/users.js';
import { createTextSchema, timestampSchema } from '../../http/schemas.js';

// The country code 55 is also an area code, so it is removed only before a complete number.
const DIALLING_PREFIX = /^(?:55)?0?(?=\d{10,11}$)/;

export const nameSchema = createTextSchema(80).min(2);
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const phoneSchema = z
  .string()
  .max(30)
  .overwrite((phone) => phone.replaceAll(/\D/g, '').replace(DIALLING_PREFIX, ''))
  .refine((phone) => isValidPhone(phone), 'Expected a Brazilian phone number with its area code');
export const localeSchema = z.enum(localeEnum.enumValues).meta({ id: 'Locale' });
const themePrefSchema = z.enum(themePrefEnum.enumValues).meta({ id: 'ThemePref' });

export const userSchema = z
  .object({
    id: z.uuid(),
    authId: z.uuid(),
    role: z.enum(roleEnum.enumValues).meta({ id: 'Role' }),
    email: z.string(),
    name: z.string(),
    phone: z.string(),
    themePref: themePrefSchema,
    locale: localeSchema,
    hasPassword: z.boolean(),
    createdAt: timestampSchema,
    deletionRequestedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'User' });

export const updateProfileSchema = z
  .object({
    name: nameSchema,
    phone: phoneSchema,
    themePref: themePrefSchema,
    locale: localeSchema,
  })
  .partial()
  .meta({ id: 'UpdateProfileInput' });

export type UpdateProfileInput = z.output<typeof updateProfileSchema>;
export type User = z.output<typeof userSchema>;
