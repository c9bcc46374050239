import type { ComponentType, PropsWithChildren } from 'react';

export type Unsubscribe = () => void;

/** Encrypted storage for API tokens, keyed by `Connection.tokenRef`. */
export interface TokenStorage {
  /** Resolves `null` when the entry is missing or cannot be decrypted. */
  getToken(tokenRef: string): Promise<string | null>;
  setToken(tokenRef: string, token: string): Promise<void>;
  deleteToken(tokenRef: string): Promise<void>;
  listTokenRefs(): Promise<string[]>;
}

export type BiometryType = 'faceId' | 'touchId' | 'fingerprint' | 'other';
export type AuthenticationResult = 'success' | 'cancelled' | 'failed';

export interface Biometrics {
  /** Resolves `null` when nothing is enrolled, and during an iOS lockout. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Shows the system prompt, with the device passcode as the fallback. */
  authenticate(prompt: { title: string; cancelLabel: string }): Promise<AuthenticationResult>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Writes all `entries` in one transaction. */
  setItems(entries: Record<string, string>): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  listKeys(): Promise<string[]>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current value, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface Links {
  /** Resolves the deep link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface FileSharing {
  /**
   * Writes `file` as UTF-8 to a temporary path and opens the share sheet. Android also resolves
   * `cancelled` when the receiving app sets no activity result.
   */
  shareFile(file: SharedFile): Promise<'shared' | 'cancelled'>;
  /** Call at launch: on Android the receiving app can read a file after `shareFile` resolves. */
  deleteTemporaryFiles(): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface Notifications {
  /** Android has no `undetermined`: from Android 13 it resolves `denied` before the first request. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Reports the `data` of each pressed notification, including one that launched the app. */
  subscribeToPresses(listener: (data: Record<string, string>) => void): Unsubscribe;
}

export interface ScreenProtection {
  /** Sets `FLAG_SECURE` on Android. iOS has no equivalent. */
  setCaptureBlocked(isBlocked: boolean): Promise<void>;
}

export interface Appearance {
  /** Sets the color scheme of what the system draws: the keyboard, headers and menus. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}

export interface Clock {
  /** Wall-clock time in milliseconds since the Unix epoch. */
  getTime(): number;
  /** Milliseconds since an arbitrary origin. It ignores clock changes, and can pause in deep sleep. */
  getMonotonicTime(): number;
  sleep(durationMs: number): Promise<void>;
}

export interface BillingEntitlement {
  isPro: boolean;
  /** ISO 8601. */
  expiresAt: string | null;
}

/** Every promise rejects with a `BillingError`. */
export interface Billing {
  getEntitlement(): Promise<BillingEntitlement>;
  purchase(planId: string): Promise<BillingEntitlement>;
  restore(): Promise<BillingEntitlement>;
  onChange(listener: (entitlement: BillingEntitlement) => void): Unsubscribe;
}

/** Renders the banner, or nothing when no ad is loaded. */
export type AdSlot = ComponentType;

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface AppServices {
  providerBaseUrl: string;
  requestTimeoutMs: number;
  tokenStorage: TokenStorage;
  biometrics: Biometrics;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  appLifecycle: AppLifecycle;
  links: Links;
  clipboard: Clipboard;
  fileSharing: FileSharing;
  notifications: Notifications;
  screenProtection: ScreenProtection;
  appearance: Appearance;
  clock: Clock;
  billing: Billing;
  AdSlot: AdSlot;
  /** Supplies the window's frame and insets. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
