import { createStore } from 'zustand';
import type {
  PermissionName,
  PermissionStatus,
  Position,
  PushMessage,
} from '../../src/platform/types';

interface FakeDeviceState {
  /** False is an Android build without a Google Maps key. It is read at startup. */
  hasMap: boolean;
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  /** The answer to the next permission prompt. */
  promptAnswer: PermissionStatus;
  /** Null is a phone without a GPS fix. */
  position: Omit<Position, 'timestampMs'> | null;
  /** False is a camera that another app holds. */
  isCameraAvailable: boolean;
  isLocationTaskRunning: boolean;
  isOfferAlarmOn: boolean;
  storedToken: string | null;
  /** Data URLs by file name. */
  storedFiles: Record<string, string | undefined>;
  shownNotifications: PushMessage[];
  /** Set it to tap a local notification. */
  pressedNotification: PushMessage | null;
  /** Set it to deliver a scripted message through the push gateway. */
  scriptedMessage: PushMessage | null;
  sharedText: string | null;
}

/** The state behind every fake. Tests and the browser's console read and set it. */
export const fakeDevice = createStore<FakeDeviceState>(() => ({
  hasMap: true,
  permissions: {},
  promptAnswer: 'granted',
  position: { lat: -30.0298, lng: -51.2168, heading: 120 },
  isCameraAvailable: true,
  isLocationTaskRunning: false,
  isOfferAlarmOn: false,
  storedToken: null,
  storedFiles: {},
  shownNotifications: [],
  pressedNotification: null,
  scriptedMessage: null,
  sharedText: null,
}));
