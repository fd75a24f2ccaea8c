import { clearCart, useCartStore } from './cart';
import { useOrderingPreferencesStore } from './orderingPreferences';

export async function restoreAccountStores(): Promise<void> {
  await useOrderingPreferencesStore.persist.rehydrate();
  await useCartStore.persist.rehydrate();
}

export function resetAccountStores(): void {
  useOrderingPreferencesStore.setState(useOrderingPreferencesStore.getInitialState());
  clearCart();
}
