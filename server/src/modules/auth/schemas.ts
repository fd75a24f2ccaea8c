import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.js';
import {
  emailSchema,
  localeSchema,
  nameSchema,
  phoneSchema,
  userSchema,
} from '../accounts/schemas.js';

const passwordSchema = z.string().normalize().max(128);

export const signInSchema = z
  .object({ email: emailSchema, password: passwordSchema, rememberMe: z.boolean().default(true) })
  .meta({ id: 'SignInInput' });

export const signUpSchema = signInSchema
  .extend({
    password: passwordSchema.min(8),
    name: nameSchema,
    phone: phoneSchema,
    role: z.enum(['buyer', 'seller']),
    locale: localeSchema.optional(),
  })
  .meta({ id: 'SignUpInput' });

export const sessionSchema = z
  .object({ token: z.string(), expiresAt: timestampSchema, user: userSchema })
  .meta({ id: 'Session' });

export type SignInInput = z.output<typeof signInSchema>;
export type SignUpInput = z.output<typeof signUpSchema>;
export type Session = z.output<typeof sessionSchema>;
