import type { PermissionState } from '@/services/types';
import type { Preferences } from '@/stores/preferencesStore';

/** Settings that a browser test assigns to `globalThis.lowtopPreview` before the app loads. */
export interface PreviewConfig {
  apiUrl?: string;
  standInUrl?: string;
  /** ISO instant at which the app's clock starts; it runs on from there. Default: the system time. */
  now?: string;
  /** IANA time zone. Default: the browser's. */
  timeZone?: string;
  /** Language and region, such as `es-ES`. Default: the browser's. */
  locale?: string;
  /** Notification permission before any prompt. Default: `undetermined`. */
  notificationPermission?: PermissionState;
  /** The user's answer to the notification prompt. Default: `granted`. */
  notificationPromptResult?: PermissionState;
  /** A fixed camera permission. Default: the browser's real permission. */
  cameraPermission?: PermissionState;
  /** The token that the push gateway returns; null means that push is unavailable. */
  pushToken?: string | null;
  safeAreaInsets?: { top: number; bottom: number };
  /** The phone's text size setting, such as 1.3. Default: 1. */
  fontScale?: number;
  /** A `lowtop://` link that cold-starts the app. Default: the page's path and query. */
  initialUrl?: string;
  /** The link of a notification whose tap cold-starts the app. */
  initialNotificationUrl?: string;
  /** Preferences of a first launch, such as `{ onboardingStatus: 'completed', size: '42' }`. */
  preferences?: Partial<Preferences>;
  /** The device id of a first launch, so that a test can seed that user through the API. */
  deviceId?: string;
}

declare global {
  var lowtopPreview: PreviewConfig | undefined;
}
