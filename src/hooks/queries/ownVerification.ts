import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import { buildMultipartBody } from '../../services/api/multipart';
import type { SellerProfile, VerificationInput } from '../../services/api/schema';
import { playSuccessHaptic } from '../../services/feedback';
import { clearOnboardingDraft } from '../../stores/onboardingDraft';
import { updateSessionUser } from '../../stores/sessionLifecycle';
import { useCurrentUser } from '../useCurrentUser';
import { useServices } from '../useServices';
import { SELLER_PROFILE_KEY } from './sellerProfile';

interface Submission extends Omit<VerificationInput, 'selfie' | 'document'> {
  selfieUri: string;
  documentUri: string;
}

export function useCheckSelfie(): UseMutationResult<unknown, Error, string> {
  const { api, platform } = useServices();
  return useMutation({
    mutationFn: async (selfieUri) =>
      api.POST('/verification/selfie-check', {
        body: { selfie: await platform.files.createUploadPart(selfieUri) },
        bodySerializer: buildMultipartBody,
      }),
    meta: { handledCodes: ['INVALID_FACE_COUNT'] },
  });
}

export function useSubmitVerification(): UseMutationResult<SellerProfile, Error, Submission> {
  const services = useServices();
  const user = useCurrentUser();
  const { api, platform, queryClient } = services;

  return useMutation({
    async mutationFn({ selfieUri, documentUri, ...details }) {
      const body = {
        ...details,
        selfie: await platform.files.createUploadPart(selfieUri),
        document: await platform.files.createUploadPart(documentUri),
      };
      return readData(api.POST('/verification', { body, bodySerializer: buildMultipartBody }));
    },
    async onSuccess(profile, { name, phone }) {
      playSuccessHaptic();
      clearOnboardingDraft();
      queryClient.setQueryData(SELLER_PROFILE_KEY, profile);
      await updateSessionUser(services, { ...user, name, phone });
    },
    // A failed call may still have been stored, by this attempt or by an earlier one.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: SELLER_PROFILE_KEY }),
    meta: {
      handledCodes: ['CPF_TAKEN', 'INVALID_FACE_COUNT', 'ALREADY_SUBMITTED', 'ALREADY_REVIEWED'],
    },
  });
}
