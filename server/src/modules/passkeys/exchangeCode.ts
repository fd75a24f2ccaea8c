import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { createUser, lockUser } from '../accounts/users.js';
import type { Session } from '../auth/schemas.js';
import { createSession, type AuthenticatedUser } from '../auth/sessions.js';
import { consumeCode } from './flows.js';
import {
  assertBelowPasskeyLimit,
  getPasskey,
  listPasskeys,
  recordPasskeyUse,
  savePasskey,
} from './passkeys.js';
import type { ExchangeCodeInput, Passkey } from './schemas.js';

export function exchangeCodeForSession(
  dependencies: Dependencies,
  input: ExchangeCodeInput,
): Promise<Session> {
  return runInTransaction(dependencies, async (transaction) => {
    const { ceremony, credential, locale } = await consumeCode(transaction, input);
    switch (ceremony.intent) {
      case 'sign_up': {
        const user = await createUser(transaction, { ...ceremony.profile, locale });
        await savePasskey(transaction, user.id, credential);
        return createSession(transaction, user, ceremony.rememberMe);
      }
      case 'sign_in': {
        const { userId } = await getPasskey(transaction, credential.credentialId);
        const user = await lockUser(transaction, userId);
        await recordPasskeyUse(transaction, credential);
        return createSession(transaction, user, ceremony.rememberMe);
      }
      case 'add':
        throw new ApiError('INVALID_PASSKEY_CODE', 'A code with intent=add creates no session');
    }
  });
}

export function exchangeCodeForPasskey(
  dependencies: Dependencies,
  user: AuthenticatedUser,
  input: ExchangeCodeInput,
): Promise<Passkey> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockUser(transaction, user.id);
    const { sessionId, credential } = await consumeCode(transaction, input);
    if (sessionId !== user.sessionId) {
      throw new ApiError('INVALID_PASSKEY_CODE', 'code was not issued to this session');
    }
    // Other flows may have added passkeys since this one started.
    assertBelowPasskeyLimit(await listPasskeys(transaction, user.id));
    return savePasskey(transaction, user.id, credential);
  });
}
