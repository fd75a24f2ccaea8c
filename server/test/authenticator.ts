// A software WebAuthn client and authenticator with one Ed25519 credential.
import {
  generateKeyPairSync,
  hash,
  randomBytes,
  sign,
  type KeyObject,
  type KeyPairKeyObjectResult,
} from 'node:crypto';
import type {
  PublicKeyCredentialCreationOptionsJSON as RegistrationOptions,
  PublicKeyCredentialRequestOptionsJSON as AuthenticationOptions,
} from '@simplewebauthn/server';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { DEVELOPMENT_ENVIRONMENT } from '../dev/environment.js';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredential: 0x40 };
const COSE_LABELS = { keyType: 1, algorithm: 3, curve: -1, publicKey: -2 };
const COSE_VALUES = { octetKeyPair: 1, edDsa: -8, ed25519: 6 };

export interface Authenticator extends KeyPairKeyObjectResult {
  credentialId: Buffer;
  origin: string;
  attestationFormat: string;
  isUserVerified: boolean;
  signatureCount: number;
  userHandle: string;
}

type Ceremony =
  | { ceremonyType: 'registration'; options: RegistrationOptions }
  | { ceremonyType: 'authentication'; options: AuthenticationOptions };

export function createAuthenticator(): Authenticator {
  return {
    ...generateKeyPairSync('ed25519'),
    credentialId: randomBytes(16),
    origin: DEVELOPMENT_ENVIRONMENT.PUBLIC_URL,
    attestationFormat: 'none',
    isUserVerified: true,
    signatureCount: 0,
    userHandle: '',
  };
}

/** Reads from the passkey page what its script would read. */
export function readCeremony(html: string): Ceremony {
  const options = html.match(/data-options="(.+?)"/)?.[1] ?? '';
  return {
    ceremonyType: html.includes('data-ceremony-type="registration"')
      ? 'registration'
      : 'authentication',
    options: JSON.parse(options.replaceAll('&quot;', '"')),
  };
}

export function answerCeremony(authenticator: Authenticator, ceremony: Ceremony): object {
  return ceremony.ceremonyType === 'registration'
    ? createRegistration(authenticator, ceremony.options)
    : createAssertion(authenticator, ceremony.options);
}

/** Also stores the user handle in `authenticator`, as a real one does. */
export function createRegistration(
  authenticator: Authenticator,
  options: RegistrationOptions,
): object {
  authenticator.userHandle = options.user.id;
  const aaguid = Buffer.alloc(16);
  const authData = Buffer.concat([
    buildAuthenticatorData(authenticator, options.rp.id, FLAGS.attestedCredential),
    aaguid,
    Buffer.from([0, authenticator.credentialId.length]),
    authenticator.credentialId,
    encodeCoseKey(authenticator.publicKey),
  ]);
  const attestation = { fmt: authenticator.attestationFormat, attStmt: new Map(), authData };
  return encodeCredential(authenticator, {
    clientDataJSON: buildClientData(authenticator, 'webauthn.create', options.challenge),
    attestationObject: isoCBOR.encode(new Map(Object.entries(attestation))),
  });
}

export function createAssertion(
  authenticator: Authenticator,
  options: AuthenticationOptions,
): object {
  const clientDataJSON = buildClientData(authenticator, 'webauthn.get', options.challenge);
  const authenticatorData = buildAuthenticatorData(authenticator, options.rpId);
  const signedData = Buffer.concat([authenticatorData, hash('sha256', clientDataJSON, 'buffer')]);
  return encodeCredential(authenticator, {
    clientDataJSON,
    authenticatorData,
    signature: sign(null, signedData, authenticator.privateKey),
    userHandle: Buffer.from(authenticator.userHandle, 'base64url'),
  });
}

function buildClientData({ origin }: Authenticator, type: string, challenge: string): Buffer {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

function buildAuthenticatorData(
  { isUserVerified, signatureCount }: Authenticator,
  rpId = '',
  extraFlags = 0,
): Buffer {
  const flags = FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0) | extraFlags;
  const counter = Buffer.alloc(4);
  counter.writeUInt32BE(signatureCount);
  return Buffer.concat([hash('sha256', rpId, 'buffer'), Buffer.from([flags]), counter]);
}

function encodeCoseKey(publicKey: KeyObject): Uint8Array {
  const { x: encodedPoint = '' } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map<number, number | Uint8Array>([
      [COSE_LABELS.keyType, COSE_VALUES.octetKeyPair],
      [COSE_LABELS.algorithm, COSE_VALUES.edDsa],
      [COSE_LABELS.curve, COSE_VALUES.ed25519],
      [COSE_LABELS.publicKey, Buffer.from(encodedPoint, 'base64url')],
    ]),
  );
}

function encodeCredential(
  { credentialId }: Authenticator,
  fields: Record<string, Uint8Array>,
): object {
  const id = credentialId.toString('base64url');
  const response = Object.fromEntries(
    Object.entries(fields).map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64url')]),
  );
  return { id, rawId: id, type: 'public-key', clientExtensionResults: {}, response };
}
