import { isValidPixKey } from '@brazilian-utils/brazilian-utils';
import { z } from 'zod';

// A BR Code keeps only the ASCII characters of a text, and cannot hold an empty one.
const brCodeTextSchema = z.string().regex(/[a-z]/i, 'Expected at least one letter from A to Z');

const configSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    PORT: z.coerce.number().int().min(0).max(65_535),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    PIX_KEY: z
      .string()
      .refine(
        (key) => isValidPixKey(key),
        'Expected a CPF, CNPJ, email, mobile phone or random key',
      ),
    PIX_MERCHANT_NAME: brCodeTextSchema.max(25),
    PIX_MERCHANT_CITY: brCodeTextSchema.max(15),
    PIX_WEBHOOK_SECRET: z
      .string()
      .regex(/^[\w-]{16,}$/, 'Expected 16 or more letters, digits, hyphens or underscores')
      .optional(),
    PASSKEY_EXTRA_REDIRECT_URI: z.url().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
    SUPPORT_CONTACT: z.string().optional(),
  })
  .refine((config) => !config.SMTP_URL || config.MAIL_FROM, {
    path: ['MAIL_FROM'],
    message: 'Required when SMTP_URL is set',
  });

export type Config = z.output<typeof configSchema>;

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
