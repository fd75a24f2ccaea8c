import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../types';

const SESSION_KEY = 'session';
// iOS keeps the keychain after an uninstall but deletes AsyncStorage, so a token without this
// marker belongs to an earlier installation.
const INSTALL_MARKER_KEY = 'installMarker';
// By default the keychain is unreadable while the iPhone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const nativeTokenStorage: TokenStorage = {
  async readValue() {
    if (await AsyncStorage.getItem(INSTALL_MARKER_KEY)) {
      return SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
    }
    await SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS);
    return null;
  },

  async writeValue(value) {
    await SecureStore.setItemAsync(SESSION_KEY, value, OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },

  deleteValue: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
