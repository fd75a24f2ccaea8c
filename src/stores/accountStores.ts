import { clearCart, useCartStore } from './cart';
import { idempotencyKeyStore } from './idempotencyKeys';
import { clearOnboardingDraft, useOnboardingDraftStore } from './onboardingDraft';
import { useOrderingPreferencesStore } from './orderingPreferences';

export async function restoreAccountStores(): Promise<void> {
  await useOrderingPreferencesStore.persist.rehydrate();
  await useCartStore.persist.rehydrate();
  await useOnboardingDraftStore.persist.rehydrate();
  await idempotencyKeyStore.persist.rehydrate();
}

export function resetAccountStores(): void {
  useOrderingPreferencesStore.setState(useOrderingPreferencesStore.getInitialState());
  clearCart();
  clearOnboardingDraft();
  idempotencyKeyStore.setState(idempotencyKeyStore.getInitialState());
}
