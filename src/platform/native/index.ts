import Constants from 'expo-constants';
import { Appearance, Platform, Share } from 'react-native';
import type { PlatformServices } from '../types';
import { nativeFiles } from './files';
import { nativeLocation } from './location';
import { NativeCameraView } from './NativeCameraView';
import { NativeMapView } from './NativeMapView';
import { NativeSheetTextInput } from './NativeSheetTextInput';
import { nativeNotifications } from './notifications';
import { startOfferAlarm } from './offerAlarm';
import { nativePermissions } from './permissions';
import { createPushGateway } from './pushGateway';
import { nativeTokenStorage } from './tokenStorage';

export function createNativePlatform(apiUrl: string): PlatformServices {
  // Mounting a map without a Google Maps key crashes Android.
  const canShowMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey;

  return {
    apiUrl,
    MapView: canShowMap ? NativeMapView : null,
    CameraView: NativeCameraView,
    SheetTextInput: NativeSheetTextInput,
    permissions: nativePermissions,
    location: nativeLocation,
    files: nativeFiles,
    tokenStorage: nativeTokenStorage,
    notifications: nativeNotifications,
    startOfferAlarm,
    createPushGateway,
    async shareText(message) {
      await Share.share({ message });
    },
    setSystemColorScheme(preference) {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    },
  };
}
