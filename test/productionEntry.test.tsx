import { execSync } from 'node:child_process';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { createNativePlatform } from '../src/platform/native';
import { nativeTokenStorage } from '../src/platform/native/tokenStorage';
import { LIGHT_COLORS } from '../src/theme/colors';
import { buildNearbySeller, buildSession } from './factories';
import { API_URL, mockRoute } from './fakeApi';
import './renderScreen';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'botija', extra: {} } }));
jest.mock('expo-location', () => jest.requireActual('./fakeExpoLocation'));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
}));
jest.mock('expo-secure-store', () => jest.requireActual('./fakeSecureStore'));
jest.mock('react-native-maps', () => jest.requireActual('./fakeMaps'));

// The stylesheet that Metro compiles for a phone.
const nativeCss = execSync('npx tailwindcss --input src/theme/global.css', {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: 'pipe',
}).toString();

async function launchAppAsBuyer() {
  mockRoute('GET /sellers/nearby', { items: [buildNearbySeller({ name: 'Carlos Lima' })] });
  await nativeTokenStorage.writeValue(JSON.stringify(buildSession()));
  setupAllComponents();
  registerCSS(nativeCss, { inlineRem: 16 });
  process.env.EXPO_PUBLIC_API_URL = API_URL;

  jest.requireActual('../index');
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  return screen.findByRole('button', { name: 'Order from Carlos Lima' });
}

beforeEach(() => {
  Constants.expoConfig.extra.hasAndroidMapsKey = true;
});

it('reaches Home, with the native map, from a token in the secure store', async () => {
  await launchAppAsBuyer();

  expect(screen.getByTestId('nativeMap')).toBeOnTheScreen();
});

it("resolves class names to the theme's native styles", async () => {
  const orderButton = await launchAppAsBuyer();

  expect(orderButton).toHaveStyle({ backgroundColor: LIGHT_COLORS.primary, minHeight: 44 });
});

it('has a map without a Google Maps key only on iOS', () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = false;

  const hasMap = createNativePlatform(API_URL).MapView !== null;

  expect(hasMap).toBe(Platform.OS === 'ios');
});
