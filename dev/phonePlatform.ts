import Constants from 'expo-constants';
import { createNativePlatform } from '../src/platform/native';
import type { PlatformServices } from '../src/platform/types';

/** A phone cannot reach `localhost`, so the API is on the host from which it loaded the bundle. */
export function createPhonePlatform(): PlatformServices {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return createNativePlatform(`http://${hostname}:3000`);
}
