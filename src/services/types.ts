export type Unsubscribe = () => void;

/** `undetermined` means that the system prompt can still be shown; `denied` needs Settings. */
export type PermissionState = 'granted' | 'undetermined' | 'denied';

export interface PermissionService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export interface Clock {
  now(): Date;
  /** The IANA name of the phone's time zone. */
  getTimeZone(): string;
}

export interface Network {
  /** Connectivity is a hint that triggers refetching; only a failed request proves an outage. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Haptics {
  playSelection(): void;
  playImpact(): void;
  playSuccess(): void;
  playError(): void;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** A source of `lowtop://` URLs. */
export interface UrlSource {
  /** The URL that cold-started the app, if any. Later calls resolve with null. */
  getInitialUrl(): Promise<string | null>;
  /** URLs opened while the app is in the foreground or the background. */
  onOpenUrl(listener: (url: string) => void): Unsubscribe;
}

export interface LocalNotification {
  /** Scheduling an id again replaces the pending notification. */
  id: string;
  title: string;
  body: string;
  url: string;
  /** The Android channel. */
  channelId: string;
  /** Null shows the notification at once. */
  fireAt: Date | null;
}

/** The URLs are those of tapped notifications, local and remote. */
export interface LocalNotifications extends PermissionService, UrlSource {
  /** Creates or renames an Android channel. Android 13 prompts only once a channel exists. */
  setChannel(channel: { id: string; name: string }): Promise<void>;
  /** True when the user has turned off this Android channel. The permission stays granted. */
  isChannelBlocked(id: string): Promise<boolean>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  getScheduledIds(): Promise<string[]>;
}

export interface PushMessage {
  title: string;
  body: string;
  url: string | null;
}

export interface PushGateway {
  /** Resolves with the device's push token, or null when push is unavailable. */
  register(): Promise<string | null>;
  onReceive(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface ShopBrowser {
  /** Resolves when the user is back in the app. `busy` means that a page is already open. */
  open(url: string): Promise<'returned' | 'failed' | 'busy'>;
}

export interface AuthorizationGrant {
  authorizationCode: string;
  codeVerifier: string;
}

export interface AuthBrowser {
  /** Runs an OAuth code flow with PKCE. Resolves with null when the user cancels. */
  authorize(authorizationEndpoint: string): Promise<AuthorizationGrant | null>;
}

export interface CrashReporter {
  recordError(error: Error): void;
}

export interface ExportedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileExporter {
  exportFile(file: ExportedFile): Promise<void>;
  /** Deletes the app's copies of the exported files. It never throws. */
  deleteExportedFiles(): void;
}

/** Durable copies of the recent products' pictures. */
export interface ImageStore {
  /** Downloads the missing images of `urls` and deletes all others. It never rejects. */
  retainImages(urls: string[]): Promise<void>;
  findLocalUrl(url: string): Promise<string | null>;
}

export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

export interface System {
  getLocale(): DeviceLocale;
  openSettings(): Promise<void>;
  share(message: string): Promise<void>;
}

/** Everything that the app needs from the phone. The entry point passes it to `<App>`. */
export interface Services {
  apiUrl: string;
  clock: Clock;
  network: Network;
  haptics: Haptics;
  secureStorage: SecureStorage;
  links: UrlSource;
  camera: PermissionService;
  localNotifications: LocalNotifications;
  pushGateway: PushGateway;
  shopBrowser: ShopBrowser;
  authBrowser: AuthBrowser;
  crashReporter: CrashReporter;
  fileExporter: FileExporter;
  imageStore: ImageStore;
  system: System;
}
