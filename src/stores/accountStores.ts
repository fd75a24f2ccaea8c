import { clearCart, useCartStore } from './cart';
import { clearOnboardingDraft, useOnboardingDraftStore } from './onboardingDraft';
import { useOrderingPreferencesStore } from './orderingPreferences';

export async function restoreAccountStores(): Promise<void> {
  await useOrderingPreferencesStore.persist.rehydrate();
  await useCartStore.persist.rehydrate();
  await useOnboardingDraftStore.persist.rehydrate();
}

export function resetAccountStores(): void {
  useOrderingPreferencesStore.setState(useOrderingPreferencesStore.getInitialState());
  clearCart();
  clearOnboardingDraft();
}
