import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { PaymentMethod } from '../services/api/schema';
import { accountStorage } from './accountStorage';

interface OrderingPreferences {
  /** Null selects the default address. */
  selectedAddressId: string | null;
  radiusKm: number;
  /** Null lists every cylinder size. */
  sizeLabel: string | null;
  paymentMethod: PaymentMethod;
  isNotificationNoticeDismissed: boolean;
}

/** The signed-in buyer's last choices. */
export const useOrderingPreferencesStore = create<OrderingPreferences>()(
  persist(
    (): OrderingPreferences => ({
      selectedAddressId: null,
      radiusKm: 5,
      sizeLabel: null,
      paymentMethod: 'pix',
      isNotificationNoticeDismissed: false,
    }),
    {
      name: 'orderingPreferences',
      storage: createJSONStorage(() => accountStorage),
      skipHydration: true,
    },
  ),
);
