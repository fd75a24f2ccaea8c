import { setStringAsync } from 'expo-clipboard';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { PlatformServices } from '../src/platform/types';
import { fakeDevice } from './fakes/fakeDevice';
import { fakePlatform } from './fakes/fakePlatform';

const STORAGE_KEY = 'fakeDevice';

/** The fakes, on a device that survives a reload and that the console reaches as `fakeDevice`. */
export function createBrowserPlatform(): PlatformServices {
  // In the passkey popup, this sends the redirect URL to the window that opened it.
  maybeCompleteAuthSession();

  fakeDevice.setState(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
  fakeDevice.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  Object.assign(globalThis, { fakeDevice });

  return {
    ...fakePlatform,
    MapView: fakeDevice.getState().hasMap ? fakePlatform.MapView : null,
    apiUrl: localStorage.getItem('apiUrl') ?? `http://${location.hostname}:3000`,
    async shareText(text) {
      await fakePlatform.shareText(text);
      await setStringAsync(text);
    },
  };
}
