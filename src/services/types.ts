import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Runtime } from '../realtime/runtime';
import type { BillingService } from './billing';

export type Unsubscribe = () => void;

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** Holds the device secret where backups and other apps cannot read it. */
export type SecretStorage = {
  getDeviceSecret(): Promise<string | null>;
  setDeviceSecret(secret: string): Promise<void>;
};

export type CameraPermission = 'granted' | 'denied' | 'unavailable';

export type QrScannerProps = {
  style?: StyleProp<ViewStyle>;
  /** Fires repeatedly while a code is in view. */
  onScan(text: string): void;
};

export type CameraService = {
  /** Reads the permission without prompting. */
  checkPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Mount only while the permission is granted. */
  QrScanner: ComponentType<QrScannerProps>;
};

export type DocumentViewProps = {
  url: string;
  style?: StyleProp<ViewStyle>;
  onLoad(): void;
  /** Fires on a network failure and on an HTTP error status. */
  onError(): void;
};

export type HapticEffect = 'tap' | 'success' | 'error';
export type Cue = 'warning' | 'zero' | 'note';

export type FeedbackService = {
  playHaptic(effect: HapticEffect): void;
  /** Each cue has its own vibration pattern. */
  vibrateCue(cue: Cue): void;
  playChime(): void;
};

/** Each method returns the function that undoes it. */
export type ScreenService = {
  /** Themes what the system draws for the app, such as pickers and web views. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  keepAwake(): Unsubscribe;
  /** Allows landscape and hides Android's navigation bar. */
  enterStageMode(): Unsubscribe;
};

export type SharingService = {
  copyText(text: string): void;
  readClipboardText(): Promise<string>;
  shareText(text: string): Promise<void>;
  shareCsvFile(fileName: string, contents: string): Promise<void>;
};

export type LinkService = {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
};

export type LifecycleService = {
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** A hint to reconnect now. The socket alone decides whether it is online. */
  subscribeToNetworkChange(listener: () => void): Unsubscribe;
};

export type BatteryState = { percent: number; charging: boolean };

export type DeviceService = {
  appVersion: string;
  /** For diagnostics, such as "iOS 18.2, iPhone 15". */
  description: string;
  /** Resolves to null on a device that reports no battery. */
  getBattery(): Promise<BatteryState | null>;
};

/** `key` is a W3C `KeyboardEvent.code` value, such as "PageDown". */
export type KeyEvent = { key: string; action: 'down' | 'up' };

export type HardwareKeyService = {
  /** Takes the key focus, which a focused text field takes back. */
  subscribe(listener: (event: KeyEvent) => void): Unsubscribe;
};

export type PickedImage = { uri: string; mimeType: 'image/png' | 'image/jpeg' };

export type ImageUpload = {
  url: string;
  bearerToken: string;
  image: PickedImage;
  signal: AbortSignal;
  /** `fraction` is between 0 and 1. */
  onProgress(fraction: number): void;
};

export type ImageService = {
  /** Resolves to an upright, scaled-down copy, or to null if cancelled. */
  pickImage(): Promise<PickedImage | null>;
  /** POSTs the bytes. Rejects only when no HTTP response arrives. */
  uploadImage(upload: ImageUpload): Promise<{ status: number; body: string }>;
};

/** Everything outside JavaScript that the app uses. An entry point builds it. */
export type Services = {
  /** The server's origin, with no trailing slash. */
  serverUrl: string;
  runtime: Runtime;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  billing: BillingService;
  camera: CameraService;
  feedback: FeedbackService;
  screen: ScreenService;
  sharing: SharingService;
  links: LinkService;
  lifecycle: LifecycleService;
  device: DeviceService;
  hardwareKeys: HardwareKeyService;
  images: ImageService;
  DocumentView: ComponentType<DocumentViewProps>;
};
