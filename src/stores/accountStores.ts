import { useOrderingPreferencesStore } from './orderingPreferences';

export async function restoreAccountStores(): Promise<void> {
  await useOrderingPreferencesStore.persist.rehydrate();
}

export function resetAccountStores(): void {
  useOrderingPreferencesStore.setState(useOrderingPreferencesStore.getInitialState());
}
