import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import {
  decodeAttestationObject,
  isoBase64URL,
  isoUint8Array,
} from '@simplewebauthn/server/helpers';
import type { Config } from '../../config.js';
import type { VerifiedCredential } from '../../db/schema/passkeys.js';
import type { User } from '../accounts/schemas.js';

// What a browser returns when no attestation is requested. Verifying another format can make the
// library download a revocation list from a URL in the client's certificate.
const ATTESTATION_FORMATS = ['none', 'packed'];

function getRelyingPartyId(config: Config): string {
  return new URL(config.PUBLIC_URL).hostname;
}

export function createRegistrationOptions(
  config: Config,
  user: Pick<User, 'authId' | 'email' | 'name'>,
  existingPasskeys: { credentialId: string }[],
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  return generateRegistrationOptions({
    rpName: 'Botijá',
    rpID: getRelyingPartyId(config),
    userID: isoUint8Array.fromUTF8String(user.authId),
    userName: user.email,
    userDisplayName: user.name,
    excludeCredentials: existingPasskeys.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
}

export function createAuthenticationOptions(
  config: Config,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  return generateAuthenticationOptions({
    rpID: getRelyingPartyId(config),
    userVerification: 'required',
  });
}

/** Rejects when `response` is invalid. */
export async function verifyRegistration(
  config: Config,
  expectedChallenge: string,
  response: RegistrationResponseJSON,
): Promise<VerifiedCredential> {
  const attestationObject = isoBase64URL.toBuffer(response.response.attestationObject);
  const format = decodeAttestationObject(attestationObject).get('fmt');
  if (!ATTESTATION_FORMATS.includes(format))
    throw new Error(`Unexpected attestation fmt=${format}`);

  const { verified, registrationInfo } = await verifyRegistrationResponse({
    response,
    expectedChallenge,
    expectedOrigin: config.PUBLIC_URL,
    expectedRPID: getRelyingPartyId(config),
  });
  if (!verified) throw new Error('The attestation signature is invalid');

  const { id, publicKey, counter } = registrationInfo.credential;
  if (id !== response.id) throw new Error('id differs from the attested credential id');
  return {
    credentialId: id,
    publicKey: isoBase64URL.fromBuffer(publicKey),
    signatureCount: counter,
  };
}

/** Returns the credential with its new signature count. Rejects when `response` is invalid. */
export async function verifyAuthentication(
  config: Config,
  expectedChallenge: string,
  response: AuthenticationResponseJSON,
  { credentialId, publicKey, signatureCount }: VerifiedCredential,
): Promise<VerifiedCredential> {
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response,
    expectedChallenge,
    expectedOrigin: config.PUBLIC_URL,
    expectedRPID: getRelyingPartyId(config),
    credential: {
      id: credentialId,
      publicKey: isoBase64URL.toBuffer(publicKey),
      counter: signatureCount,
    },
  });
  if (!verified) throw new Error('The assertion signature is invalid');
  return { credentialId, publicKey, signatureCount: authenticationInfo.newCounter };
}
