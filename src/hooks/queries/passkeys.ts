import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLocale } from '../../i18n/formatters';
import { readData } from '../../services/api/client';
import type { Passkey, SignUpInput } from '../../services/api/schema';
import { runPasskeyFlow } from '../../services/passkeyFlow';
import { startSession } from '../../stores/sessionLifecycle';
import { useServices } from '../useServices';
import type { SessionMutation } from './auth';

const PASSKEYS_KEY = ['passkeys'];

type PasskeyIntent =
  | { intent: 'sign_in' }
  | ({ intent: 'sign_up' } & Pick<SignUpInput, 'role' | 'name' | 'phone' | 'email'>);

/** Signs in or signs up. When the user cancels, it succeeds without starting a session. */
export function useStartPasskeySession(): SessionMutation<PasskeyIntent> {
  const services = useServices();
  const locale = useLocale();
  const { api } = services;
  return useMutation({
    async mutationFn(input) {
      const body = await runPasskeyFlow((request) =>
        readData(api.POST('/auth/passkey/start', { body: { ...input, ...request, locale } })),
      );
      if (!body) return;

      const session = await readData(api.POST('/auth/passkey/exchange', { body }));
      await startSession(services, session, input.rememberMe);
    },
    meta: { handledCodes: ['EMAIL_TAKEN', 'ACCOUNT_SUSPENDED'] },
  });
}

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: PASSKEYS_KEY,
    queryFn: async () => (await readData(api.GET('/me/passkeys'))).items,
  });
}

/** Resolves to null when the user cancels. */
export function useAddPasskey(): UseMutationResult<Passkey | null, Error, void> {
  const { api, queryClient } = useServices();
  const locale = useLocale();
  return useMutation({
    async mutationFn() {
      const body = await runPasskeyFlow((request) =>
        readData(api.POST('/me/passkeys/start', { body: { ...request, locale } })),
      );
      return body && readData(api.POST('/me/passkeys', { body }));
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY }),
  });
}

export function useRemovePasskey(): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (id) => api.DELETE('/me/passkeys/{id}', { params: { path: { id } } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY }),
  });
}
