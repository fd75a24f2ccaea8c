import { isValidPhone } from '@brazilian-utils/brazilian-utils';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { getPhoneDigits } from '../../utils/phone';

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
