import type { ExportedFile } from '@/services/types';

import type { PreviewConfig } from '../previewConfig';
import { createFakeAuthBrowser } from './authBrowser';
import { createFakeClock } from './clock';
import { createEmitter } from './emitter';
import { createFakeImageStore } from './imageStore';
import { createFakeLocalNotifications } from './localNotifications';
import { createFakePermission } from './permission';
import { createFakePushGateway } from './pushGateway';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeShopBrowser } from './shopBrowser';
import { createFakeUrlSource } from './urlSource';

function createFakeHaptics() {
  const played: string[] = [];
  return {
    playSelection: () => void played.push('selection'),
    playImpact: () => void played.push('impact'),
    playSuccess: () => void played.push('success'),
    playError: () => void played.push('error'),
    played,
  };
}

function createFakeSystem(locale: string) {
  const [languageCode = null, regionCode = null] = locale.split('-');
  const sharedMessages: string[] = [];
  let settingsOpenCount = 0;
  return {
    getLocale: () => ({ languageCode, regionCode }),
    openSettings: async () => void (settingsOpenCount += 1),
    share: async (message: string) => void sharedMessages.push(message),
    getSettingsOpenCount: () => settingsOpenCount,
    sharedMessages,
  };
}

/** In-memory device services. Their extra members let a test act as the phone and inspect calls. */
export function createFakeServices(config: PreviewConfig & { apiUrl: string }) {
  const connectivity = createEmitter<boolean>();
  const localNotifications = createFakeLocalNotifications(config);
  const errors: Error[] = [];
  const files: ExportedFile[] = [];

  return {
    apiUrl: config.apiUrl,
    clock: createFakeClock(config.now, config.timeZone ?? 'Europe/Madrid'),
    network: { subscribe: connectivity.subscribe, setOnline: connectivity.emit },
    haptics: createFakeHaptics(),
    secureStorage: createFakeSecureStorage(),
    links: createFakeUrlSource(config.initialUrl),
    camera: createFakePermission(config.cameraPermission ?? 'granted'),
    localNotifications,
    pushGateway: createFakePushGateway({
      token: config.pushToken,
      standInUrl: config.standInUrl,
      localNotifications,
    }),
    shopBrowser: createFakeShopBrowser(),
    authBrowser: createFakeAuthBrowser(),
    crashReporter: { recordError: (error: Error) => void errors.push(error), errors },
    fileExporter: {
      exportFile: async (file: ExportedFile) => void files.push(file),
      deleteExportedFiles: () => void files.splice(0),
      files,
    },
    imageStore: createFakeImageStore(config.standInUrl),
    system: createFakeSystem(config.locale ?? 'en-ES'),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

declare global {
  /** The running preview's fakes, for `page.evaluate`. */
  var lowtopFakes: FakeServices;
}
