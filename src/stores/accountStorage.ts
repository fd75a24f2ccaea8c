import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSessionStore } from './session';

const KEY_PREFIX = 'account:';

function getStorageKey(name: string): string | null {
  const { session, isRemembered } = useSessionStore.getState();
  return session && isRemembered ? `${KEY_PREFIX}${session.user.id}:${name}` : null;
}

/** AsyncStorage for the signed-in account. It stores nothing while "Remember me" is off. */
export const accountStorage = {
  async getItem(name: string): Promise<string | null> {
    const key = getStorageKey(name);
    return key ? AsyncStorage.getItem(key) : null;
  },
  async setItem(name: string, value: string): Promise<void> {
    const key = getStorageKey(name);
    if (key) await AsyncStorage.setItem(key, value);
  },
  async removeItem(name: string): Promise<void> {
    const key = getStorageKey(name);
    if (key) await AsyncStorage.removeItem(key);
  },
};

export async function clearAccountStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
