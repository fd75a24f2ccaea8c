import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Vehicle } from '../services/api/schema';
import { accountStorage } from './accountStorage';

export interface SellerDetails {
  name: string;
  cpf: string;
  phone: string;
  vehicle: Vehicle;
  vehiclePlate: string;
  anpAuthorizationNumber: string;
}

interface OnboardingDraft {
  details: SellerDetails | null;
}

/** The details that a seller typed and has not submitted. It holds no selfie or document. */
export const useOnboardingDraftStore = create<OnboardingDraft>()(
  persist((): OnboardingDraft => ({ details: null }), {
    name: 'onboardingDraft',
    storage: createJSONStorage(() => accountStorage),
    skipHydration: true,
  }),
);

export function clearOnboardingDraft(): void {
  useOnboardingDraftStore.setState({ details: null });
}
