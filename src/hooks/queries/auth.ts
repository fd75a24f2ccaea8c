import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocale } from '../../i18n/formatters';
import { readData } from '../../services/api/client';
import { isTransientFailure } from '../../services/api/errors';
import type {
  ConfirmPasswordResetInput,
  SignInInput,
  SignUpInput,
} from '../../services/api/schema';
import { getToken } from '../../stores/session';
import { endSession, startSession } from '../../stores/sessionLifecycle';
import { useServices } from '../useServices';

/** A mutation that starts a session, which replaces the signed-out screens. */
export type SessionMutation<Input> = UseMutationResult<
  void,
  Error,
  Input & { rememberMe: boolean }
>;

export function useSignIn(): SessionMutation<SignInInput> {
  const services = useServices();
  return useMutation({
    async mutationFn(body) {
      const session = await readData(services.api.POST('/auth/sign-in', { body }));
      await startSession(services, session, body.rememberMe);
    },
    meta: { handledCodes: ['INVALID_CREDENTIALS', 'ACCOUNT_SUSPENDED'] },
  });
}

export function useSignUp(): SessionMutation<SignUpInput> {
  const services = useServices();
  const locale = useLocale();
  return useMutation({
    async mutationFn(input) {
      const body = { ...input, locale };
      const session = await readData(services.api.POST('/auth/sign-up', { body }));
      await startSession(services, session, body.rememberMe);
    },
    meta: { handledCodes: ['EMAIL_TAKEN'] },
  });
}

/**
 * Returns the function that signs out on the phone at once. The request that revokes the token and
 * takes a seller offline waits in memory until the server is reachable.
 */
export function useSignOut(): () => void {
  const services = useServices();
  const revokeToken = useMutation({
    async mutationFn(token: string | null) {
      // After a new sign-in, the request would take that session's seller offline.
      if (getToken()) return;
      await services.api.POST('/auth/sign-out', { headers: { Authorization: `Bearer ${token}` } });
    },
    networkMode: 'online',
    retry: (_retryCount, error) => isTransientFailure(error),
    meta: { handledCodes: ['UNAUTHENTICATED'] },
  });

  return () => {
    const token = getToken();
    // Ending the session discards every waiting mutation, so it comes first.
    void endSession(services).finally(() => revokeToken.mutate(token));
  };
}

export function useRequestResetCode(): UseMutationResult<unknown, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (email) => api.POST('/auth/password-reset/request', { body: { email } }),
  });
}

export function useResetPassword(): SessionMutation<ConfirmPasswordResetInput> {
  const services = useServices();
  return useMutation({
    async mutationFn(body) {
      const session = await readData(services.api.POST('/auth/password-reset/confirm', { body }));
      await startSession(services, session, body.rememberMe);
    },
    meta: { handledCodes: ['INVALID_RESET_CODE'] },
  });
}
