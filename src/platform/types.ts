import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { ColorScheme } from '../theme/themes';
import type { Coordinates } from '../utils/geo';
import type { MapViewProps } from './map';

/** `denied` can be requested again; `blocked` changes only in the system's settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';
export type PermissionName = 'camera' | 'location' | 'backgroundLocation' | 'notifications';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system's prompt. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface Position extends Coordinates {
  /** Degrees clockwise from north, or null when unknown. */
  heading: number | null;
  timestampMs: number;
}

export interface LocationService {
  /** May never settle, so the caller sets a timeout. */
  getCurrentPosition(): Promise<Position>;
  /** Called once, at module level: the system can deliver positions while no screen is mounted. */
  registerPositionHandler(handler: (position: Position) => Promise<void>): void;
  /** Does nothing when already started. `notice` is Android's foreground service notification. */
  startUpdates(notice: { title: string; body: string }): Promise<void>;
  stopUpdates(): Promise<void>;
}

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export interface CameraHandle {
  takePhoto(): Promise<Photo>;
}

/** The preview fills its parent. */
export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  facing: 'front' | 'back';
  /** `takePhoto` may be called from now on. */
  onReady: () => void;
  onError: () => void;
}

export interface FileService {
  /** Resolves to null when the user cancels. */
  pickGalleryPhoto(): Promise<Photo | null>;
  /** The file as a part of a multipart form. */
  createUploadPart(uri: string): Promise<Blob>;
  /** Copies a temporary file to storage that survives a restart, replacing `fileName`. */
  storeFile(uri: string, fileName: string): Promise<void>;
  /** Resolves to null when there is no such file. The URI can change between launches. */
  getStoredFileUri(fileName: string): Promise<string | null>;
  deleteStoredFile(fileName: string): Promise<void>;
}

/** Holds one secret string: the serialized session with its token. */
export interface TokenStorage {
  /** Rejects when the storage is unreadable, which does not mean that it is empty. */
  readValue(): Promise<string | null>;
  writeValue(value: string): Promise<void>;
  deleteValue(): Promise<void>;
}

export interface PushMessage {
  /** Equal for two deliveries of the same event. */
  id: string;
  title: string;
  body: string;
  /** With `refId`, selects the screen that a tap opens. */
  type: 'order_update' | 'new_order' | 'verification' | 'bill' | 'availability';
  refId: string;
}

/** Adds a listener and returns the function that removes it. */
export type MessageSubscriber = (listener: (message: PushMessage) => void) => () => void;

export interface PushGateway {
  /** Starts delivering the messages of the session with this token; null stops. */
  register(token: string | null): void;
  onMessage: MessageSubscriber;
}

export interface LocalNotifications {
  showNotification(message: PushMessage): Promise<void>;
  /** Does nothing when no notification of this message is shown. */
  dismissNotification(messageId: string): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onNotificationPress: MessageSubscriber;
}

/** What cannot run in a browser or a test. Each entry point passes its own to `startApp`. */
export interface PlatformServices {
  apiUrl: string;
  /** Null in an Android build without a Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  CameraView: ComponentType<CameraViewProps>;
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  permissions: Permissions;
  location: LocationService;
  files: FileService;
  tokenStorage: TokenStorage;
  notifications: LocalNotifications;
  /** `onServerMessage` reports the messages that arrive by socket or in a ping's response. */
  createPushGateway(onServerMessage: MessageSubscriber): PushGateway;
  /** Rings and vibrates until the returned function is called. */
  startOfferAlarm(): () => void;
  shareText(text: string): Promise<void>;
  /** Themes what the system draws: the keyboard, share sheet and permission prompts. */
  setSystemColorScheme(preference: ColorScheme | 'system'): void;
}
