import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/formatters';
import { readData } from '../../services/api/client';
import { TRANSIENT_CODES, type FailureCode } from '../../services/api/errors';
import type { ChangePasswordInput, UpdateProfileInput, User } from '../../services/api/schema';
import { showToast } from '../../services/feedback';
import { usePreferencesStore } from '../../stores/preferences';
import { endSession, updateSessionUser } from '../../stores/sessionLifecycle';
import { useCurrentUser } from '../useCurrentUser';
import { useIsConnected } from '../useIsConnected';
import { useServices } from '../useServices';

function getProfileKey(userId: string): string[] {
  return ['profile', userId];
}

async function storeUser(queryClient: QueryClient, user: User): Promise<void> {
  // A refetch that started before the mutation would restore the old values.
  await queryClient.cancelQueries({ queryKey: getProfileKey(user.id) });
  queryClient.setQueryData(getProfileKey(user.id), user);
}

/**
 * While mounted, copies the server's user into the session, and the phone's theme and language to
 * the server, which writes notifications and emails in that language.
 */
export function useProfileSync(): void {
  const services = useServices();
  const locale = useLocale();
  const isConnected = useIsConnected();
  const themePref = usePreferencesStore((state) => state.theme);
  const { mutate: updateProfile } = useUpdateProfile(TRANSIENT_CODES);
  const { data: user, dataUpdatedAt } = useQuery({
    queryKey: getProfileKey(useCurrentUser().id),
    queryFn: () => readData(services.api.GET('/me')),
  });
  const isOutdated = user !== undefined && (user.locale !== locale || user.themePref !== themePref);

  useEffect(() => {
    if (user) void updateSessionUser(services, user);
  }, [services, user]);

  // `dataUpdatedAt` repeats a failed update after the next refetch.
  useEffect(() => {
    if (isOutdated && isConnected) updateProfile({ locale, themePref });
  }, [isOutdated, isConnected, locale, themePref, dataUpdatedAt, updateProfile]);
}

export function useUpdateProfile(
  handledCodes: readonly FailureCode[],
): UseMutationResult<User, Error, UpdateProfileInput> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (body) => readData(api.PATCH('/me', { body })),
    onSuccess: (user) => storeUser(queryClient, user),
    meta: { handledCodes },
  });
}

export function useChangePassword(): UseMutationResult<User, Error, ChangePasswordInput> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (body) => readData(api.PUT('/me/password', { body })),
    onSuccess: (user) => storeUser(queryClient, user),
    meta: { handledCodes: ['WRONG_PASSWORD'] },
  });
}

export function useRequestDeletion(): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  const services = useServices();
  return useMutation({
    mutationFn: () => services.api.POST('/me/deletion'),
    async onSuccess() {
      await endSession(services);
      showToast('success', t('account.deletion.requested'));
    },
    meta: { handledCodes: ['OPEN_ORDER_EXISTS'] },
  });
}

export function useCancelDeletion(): UseMutationResult<User, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: () => readData(services.api.DELETE('/me/deletion')),
    onSuccess: (user) => updateSessionUser(services, user),
  });
}
