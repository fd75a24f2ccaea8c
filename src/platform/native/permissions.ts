import { Camera, type PermissionResponse } from 'expo-camera';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { PermissionName, Permissions, PermissionStatus } from '../types';

type PermissionCall = () => Promise<PermissionResponse>;

const STATUS_CALLS: Record<PermissionName, PermissionCall> = {
  camera: () => Camera.getCameraPermissionsAsync(),
  location: () => Location.getForegroundPermissionsAsync(),
  backgroundLocation: () => Location.getBackgroundPermissionsAsync(),
  notifications: () => Notifications.getPermissionsAsync(),
};

const REQUEST_CALLS: Record<PermissionName, PermissionCall> = {
  camera: () => Camera.requestCameraPermissionsAsync(),
  location: () => Location.requestForegroundPermissionsAsync(),
  backgroundLocation: () => Location.requestBackgroundPermissionsAsync(),
  notifications: () => Notifications.requestPermissionsAsync(),
};

function readStatus({ granted, status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

export const nativePermissions: Permissions = {
  getStatus: async (name) => readStatus(await STATUS_CALLS[name]()),
  requestPermission: async (name) => readStatus(await REQUEST_CALLS[name]()),
  openSettings: () => Linking.openSettings(),
};
