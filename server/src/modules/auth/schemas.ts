import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.js';
import {
  emailSchema,
  localeSchema,
  nameSchema,
  phoneSchema,
  userSchema,
} from '../accounts/schemas.js';

const passwordSchema = z
  .string()
  .normalize()
  .max(128)
  .refine((password) => !password.includes('\0'), 'Contains a NUL');
const newPasswordSchema = passwordSchema.min(8);
const resetCodeSchema = z
  .string()
  .max(20)
  .overwrite((code) => code.replaceAll(/[\s-]/g, ''))
  .refine((code) => /^\d{6}$/.test(code), 'Expected 6 digits');

export const signInSchema = z
  .object({ email: emailSchema, password: passwordSchema, rememberMe: z.boolean().default(true) })
  .meta({ id: 'SignInInput' });

export const signUpSchema = signInSchema
  .extend({
    password: newPasswordSchema,
    name: nameSchema,
    phone: phoneSchema,
    role: z.enum(['buyer', 'seller']),
    locale: localeSchema.optional(),
  })
  .meta({ id: 'SignUpInput' });

export const changePasswordSchema = z
  .object({
    currentPassword: passwordSchema
      .optional()
      .meta({ description: 'Required when the account has a password' }),
    newPassword: newPasswordSchema,
  })
  .meta({ id: 'ChangePasswordInput' });

export const requestPasswordResetSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'RequestPasswordResetInput' });

export const confirmPasswordResetSchema = signInSchema
  .omit({ password: true })
  .extend({ code: resetCodeSchema, newPassword: newPasswordSchema })
  .meta({ id: 'ConfirmPasswordResetInput' });

export const sessionSchema = z
  .object({ token: z.string(), expiresAt: timestampSchema, user: userSchema })
  .meta({ id: 'Session' });

export type SignInInput = z.output<typeof signInSchema>;
export type SignUpInput = z.output<typeof signUpSchema>;
export type ChangePasswordInput = z.output<typeof changePasswordSchema>;
export type ConfirmPasswordResetInput = z.output<typeof confirmPasswordResetSchema>;
export type Session = z.output<typeof sessionSchema>;
