import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { findUserByEmail, getUser } from '../accounts/users.js';
import type { AuthenticatedUser } from '../auth/sessions.js';
import { createFlow } from './flows.js';
import { assertBelowPasskeyLimit, listPasskeys } from './passkeys.js';
import type { FlowRequest, PasskeyFlow, SignInFlowInput, SignUpFlowInput } from './schemas.js';
import { createAuthenticationOptions, createRegistrationOptions } from './webAuthn.js';

export async function startSignInFlow(
  dependencies: Dependencies,
  { intent, rememberMe, ...request }: SignInFlowInput,
  clientAddress: string,
): Promise<PasskeyFlow> {
  await dependencies.rateLimiters.passkeyFlow.consumeAttempt(clientAddress);
  const options = await createAuthenticationOptions(dependencies.config);
  return createFlow(dependencies, { ...request, ceremony: { intent, options, rememberMe } });
}

export async function startSignUpFlow(
  dependencies: Dependencies,
  { intent, rememberMe, email, name, phone, role, ...request }: SignUpFlowInput,
  clientAddress: string,
): Promise<PasskeyFlow> {
  await dependencies.rateLimiters.signUp.consumeAttempt(clientAddress);
  // The exchange checks this too, but by then the phone has saved a passkey.
  if (await findUserByEmail(dependencies, email)) {
    throw new ApiError('EMAIL_TAKEN', 'An account with this email exists');
  }

  const profile = { authId: randomUUID(), email, name, phone, role };
  const options = await createRegistrationOptions(dependencies.config, profile, []);
  return createFlow(dependencies, {
    ...request,
    ceremony: { intent, options, rememberMe, profile },
  });
}

export async function startAddPasskeyFlow(
  dependencies: Dependencies,
  { id: userId, sessionId }: AuthenticatedUser,
  request: FlowRequest,
): Promise<PasskeyFlow> {
  await dependencies.rateLimiters.passkeyFlow.consumeAttempt(userId);
  const user = await getUser(dependencies, userId);
  const existingPasskeys = await listPasskeys(dependencies, userId);
  assertBelowPasskeyLimit(existingPasskeys);

  const options = await createRegistrationOptions(dependencies.config, user, existingPasskeys);
  return createFlow(dependencies, { ...request, sessionId, ceremony: { intent: 'add', options } });
}
