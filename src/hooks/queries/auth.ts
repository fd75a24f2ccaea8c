import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocale } from '../../i18n/formatters';
import { readData } from '../../services/api/client';
import { TRANSIENT_CODES } from '../../services/api/errors';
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

/** Signs out on the phone at once. The server then revokes the token and takes a seller offline. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    async mutationFn() {
      const headers = { Authorization: `Bearer ${getToken()}` };
      await Promise.all([endSession(services), services.api.POST('/auth/sign-out', { headers })]);
    },
    // When the server is unreachable, the token expires and a seller without pings is unlisted.
    meta: { handledCodes: [...TRANSIENT_CODES, 'UNAUTHENTICATED'] },
  });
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
