import { isValidPhone } from '@brazilian-utils/brazilian-utils/is-valid-phone';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { getPhoneDigits } from '../../utils/phone';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export function createOptionalTextSchema(t: TFunction, max: number): z.ZodString {
  return z.string().trim().max(max, t('common.validation.tooLong', { max }));
}

export function createRequiredTextSchema(t: TFunction, max: number): z.ZodString {
  return createOptionalTextSchema(t, max).min(1, t('common.validation.required'));
}

export function createNameSchema(t: TFunction): z.ZodString {
  return createOptionalTextSchema(t, 80).min(2, t('common.validation.name'));
}

export function createEmailSchema(t: TFunction): z.ZodString {
  return createOptionalTextSchema(t, 254)
    .toLowerCase()
    .check(z.email(t('common.validation.email')));
}

export function createPhoneSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .overwrite(getPhoneDigits)
    .refine((phone) => isValidPhone(phone), t('common.validation.phone'));
}

/** A password is not trimmed: its spaces are part of it. */
export function createPasswordSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .min(1, t('common.validation.required'))
    .max(MAX_PASSWORD_LENGTH, t('common.validation.tooLong', { max: MAX_PASSWORD_LENGTH }));
}

export function createNewPasswordSchema(t: TFunction): z.ZodString {
  const min = MIN_PASSWORD_LENGTH;
  return createPasswordSchema(t).min(min, t('auth.passwordRule', { min }));
}
