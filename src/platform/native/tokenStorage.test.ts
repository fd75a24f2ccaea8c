import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { nativeTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => jest.requireActual('../../../test/fakeSecureStore'));

it('reads the value that was written', async () => {
  await nativeTokenStorage.writeValue('secret');

  expect(await nativeTokenStorage.readValue()).toBe('secret');
});

it('keeps the value readable on a locked iPhone', async () => {
  await nativeTokenStorage.writeValue('secret');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
});

it('discards a value that survived a reinstall', async () => {
  await nativeTokenStorage.writeValue('secret');

  await AsyncStorage.clear();

  expect(await nativeTokenStorage.readValue()).toBeNull();
});

it('keeps the value after a read error', async () => {
  await nativeTokenStorage.writeValue('secret');
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await Promise.allSettled([nativeTokenStorage.readValue()]);

  expect(await nativeTokenStorage.readValue()).toBe('secret');
});
