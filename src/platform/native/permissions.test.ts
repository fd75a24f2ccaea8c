import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { nativePermissions } from './permissions';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({ requestPermissionsAsync: jest.fn() }));

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('reports %s for the response %j', async (expectedStatus, response) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await nativePermissions.getStatus('camera')).toBe(expectedStatus);
});

it.each([
  ['camera', Camera.requestCameraPermissionsAsync],
  ['location', Location.requestForegroundPermissionsAsync],
  ['backgroundLocation', Location.requestBackgroundPermissionsAsync],
  ['notifications', Notifications.requestPermissionsAsync],
])("returns the answer to the system's %s prompt", async (name, showPrompt) => {
  showPrompt.mockResolvedValueOnce({ status: 'granted', granted: true });

  expect(await nativePermissions.requestPermission(name)).toBe('granted');
});
