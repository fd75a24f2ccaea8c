import { z } from 'zod';
import { createTextSchema, timestampSchema } from '../../http/schemas.js';
import { localeSchema } from '../accounts/schemas.js';
import { signInSchema, signUpSchema } from '../auth/schemas.js';

export const flowRequestSchema = z
  .object({
    codeChallenge: z
      .string()
      .regex(/^[\w-]{43}$/)
      .meta({ description: 'The SHA-256 hash of codeVerifier in unpadded base64url (PKCE S256)' }),
    state: z.string().regex(/^[\x20-\x7e]{1,256}$/),
    redirectUri: z.string().max(2048),
    locale: localeSchema,
  })
  .meta({ id: 'StartAddPasskeyInput' });

const signInFlowSchema = signInSchema
  .pick({ rememberMe: true })
  .extend({ ...flowRequestSchema.shape, intent: z.literal('sign_in') })
  .meta({ id: 'StartPasskeySignInInput' });

const signUpFlowSchema = signUpSchema
  .omit({ password: true })
  .extend({ ...flowRequestSchema.shape, intent: z.literal('sign_up') })
  .meta({ id: 'StartPasskeySignUpInput' });

export const startFlowSchema = z
  .discriminatedUnion('intent', [signInFlowSchema, signUpFlowSchema])
  .meta({ id: 'StartPasskeyFlowInput' });

export const flowSchema = z
  .object({
    url: z.string().meta({
      description:
        'The page to open. It returns to redirectUri with state, and with code or error=access_denied.',
    }),
  })
  .meta({ id: 'PasskeyFlow' });

export const exchangeCodeSchema = z
  .object({ code: z.string().max(128), codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/) })
  .meta({ id: 'ExchangePasskeyCodeInput' });

export const passkeySchema = z
  .object({ id: z.uuid(), createdAt: timestampSchema, lastUsedAt: timestampSchema.nullable() })
  .meta({ id: 'Passkey' });

export const flowParamsSchema = z.object({ flowId: createTextSchema(128) });

const encodedBytesSchema = z.base64url().max(16_384);
// WebAuthn limits a credential id to 1023 bytes.
const credentialIdSchema = z.base64url().max(1364);
const credentialSchema = z.object({
  id: credentialIdSchema,
  rawId: credentialIdSchema,
  type: z.literal('public-key'),
  clientExtensionResults: z.object({}),
});

export const registrationSchema = credentialSchema
  .extend({
    response: z.object({
      clientDataJSON: encodedBytesSchema,
      attestationObject: encodedBytesSchema,
    }),
  })
  .meta({ id: 'PasskeyRegistrationInput' });

export const authenticationSchema = credentialSchema
  .extend({
    response: z.object({
      clientDataJSON: encodedBytesSchema,
      authenticatorData: encodedBytesSchema,
      signature: encodedBytesSchema,
      userHandle: encodedBytesSchema,
    }),
  })
  .meta({ id: 'PasskeyAuthenticationInput' });

export const redirectSchema = z.object({ redirectUrl: z.string() }).meta({ id: 'PasskeyRedirect' });

export type FlowRequest = z.output<typeof flowRequestSchema>;
export type SignInFlowInput = z.output<typeof signInFlowSchema>;
export type SignUpFlowInput = z.output<typeof signUpFlowSchema>;
export type PasskeyFlow = z.output<typeof flowSchema>;
export type PasskeyRedirect = z.output<typeof redirectSchema>;
export type ExchangeCodeInput = z.output<typeof exchangeCodeSchema>;
export type Passkey = z.output<typeof passkeySchema>;
