import { TextInput } from 'react-native';
import type { Permissions, PlatformServices, TokenStorage } from '../../src/platform/types';
import { FakeCameraView } from './FakeCameraView';
import { fakeDevice } from './fakeDevice';
import { fakeFiles } from './fakeFiles';
import { fakeLocation } from './fakeLocation';
import { FakeMapView } from './FakeMapView';
import { fakeNotifications, fakePushGateway, startFakeOfferAlarm } from './fakeNotifications';

const fakePermissions: Permissions = {
  getStatus: async (name) => fakeDevice.getState().permissions[name] ?? 'undetermined',
  async requestPermission(name) {
    const { permissions, promptAnswer } = fakeDevice.getState();
    const status = permissions[name];
    if (status === 'granted' || status === 'blocked') return status;

    fakeDevice.setState({ permissions: { ...permissions, [name]: promptAnswer } });
    return promptAnswer;
  },
  openSettings: async () => console.info("A phone would open the app's settings."),
};

const fakeTokenStorage: TokenStorage = {
  readValue: async () => fakeDevice.getState().storedToken,
  writeValue: async (storedToken) => fakeDevice.setState({ storedToken }),
  deleteValue: async () => fakeDevice.setState({ storedToken: null }),
};

export const fakePlatform: Omit<PlatformServices, 'apiUrl'> = {
  MapView: FakeMapView,
  CameraView: FakeCameraView,
  SheetTextInput: TextInput,
  permissions: fakePermissions,
  location: fakeLocation,
  files: fakeFiles,
  tokenStorage: fakeTokenStorage,
  notifications: fakeNotifications,
  createPushGateway: () => fakePushGateway,
  startOfferAlarm: startFakeOfferAlarm,
  shareText: async (sharedText) => fakeDevice.setState({ sharedText }),
  setSystemColorScheme: () => undefined,
};
