import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';
import type { PasskeyFlowRow } from '../../db/schema/passkeys.js';
import type { ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { getUser } from '../accounts/users.js';
import { completeFlow, findFlow, isFlowPending } from './flows.js';
import { getPasskey } from './passkeys.js';
import type { PasskeyRedirect } from './schemas.js';
import { verifyAuthentication, verifyRegistration } from './webAuthn.js';

type CeremonyType = 'registration' | 'authentication';

export function getCeremonyType(flow: PasskeyFlowRow): CeremonyType {
  return flow.ceremony.intent === 'sign_in' ? 'authentication' : 'registration';
}

export async function completeRegistration(
  context: ServiceContext,
  flowId: string,
  registration: RegistrationResponseJSON,
): Promise<PasskeyRedirect> {
  const flow = await getPendingFlow(context, flowId, 'registration');
  const credential = await verifyRegistration(
    context.config,
    flow.ceremony.options.challenge,
    registration,
  ).catch(throwInvalidPasskey);
  return completeFlow(context, flow, credential);
}

export async function completeAuthentication(
  context: ServiceContext,
  flowId: string,
  authentication: AuthenticationResponseJSON,
): Promise<PasskeyRedirect> {
  const flow = await getPendingFlow(context, flowId, 'authentication');
  const passkey = await getPasskey(context, authentication.id);
  const { authId } = await getUser(context, passkey.userId);
  if (authentication.response.userHandle !== isoBase64URL.fromUTF8String(authId)) {
    throw new ApiError('INVALID_PASSKEY', "userHandle does not identify the passkey's owner");
  }

  const credential = await verifyAuthentication(
    context.config,
    flow.ceremony.options.challenge,
    authentication,
    passkey,
  ).catch(throwInvalidPasskey);
  return completeFlow(context, flow, credential);
}

// A registration can claim any credential id, so it must never complete a sign-in flow.
async function getPendingFlow(
  context: ServiceContext,
  flowId: string,
  expectedType: CeremonyType,
): Promise<PasskeyFlowRow> {
  const flow = await findFlow(context, flowId);
  const now = context.clock.getNow();
  if (!flow || !isFlowPending(flow, now) || getCeremonyType(flow) !== expectedType) {
    throw new ApiError('NOT_FOUND', `flowId matches no pending ${expectedType} flow`);
  }
  return flow;
}

function throwInvalidPasskey(error: Error): never {
  throw new ApiError('INVALID_PASSKEY', error.message);
}
