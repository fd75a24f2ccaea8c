import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { AvailabilityInput, SellerProfile } from '../../services/api/schema';
import { useServices } from '../useServices';
import { SELLER_PROFILE_KEY } from './sellerProfile';

export function useSetAvailability(): UseMutationResult<SellerProfile, Error, AvailabilityInput> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (body) => readData(api.PUT('/sellers/me/availability', { body })),
    async onSuccess(profile) {
      await queryClient.cancelQueries({ queryKey: SELLER_PROFILE_KEY });
      queryClient.setQueryData(SELLER_PROFILE_KEY, profile);
    },
    // The profile then shows the reason for a refusal, or a change whose response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: SELLER_PROFILE_KEY }),
  });
}
