import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { camera } from '@/services/device/camera';
import { clock } from '@/services/device/clock';
import { system } from '@/services/device/system';
import { hydratePersistedStores } from '@/stores/createPersistedStore';
import { updatePreferences } from '@/stores/preferencesStore';
import { restoreSession, saveSession } from '@/stores/sessionStore';

import { DEV_API_URL, DEV_STAND_IN_URL } from './addresses';
import { emulateFontScale } from './emulateFontScale';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { createPopupAuthBrowser } from './fakes/popupAuthBrowser';
import { createFakeSecureStorage } from './fakes/secureStorage';
import { createFakeShopBrowser, openPopup } from './fakes/shopBrowser';
import type { PreviewConfig } from './previewConfig';

const SEEDED_KEY = 'preview.isSeeded';

function createPreviewServices(config: PreviewConfig): FakeServices {
  const { languageCode, regionCode } = system.getLocale();
  const fakes = createFakeServices({
    apiUrl: DEV_API_URL,
    standInUrl: DEV_STAND_IN_URL,
    locale: `${languageCode}-${regionCode}`,
    timeZone: clock.getTimeZone(),
    initialUrl: `lowtop:/${location.pathname}${location.search}`,
    ...config,
  });
  addEventListener('online', () => fakes.network.setOnline(true));
  addEventListener('offline', () => fakes.network.setOnline(false));

  return {
    ...fakes,
    camera: config.cameraPermission ? fakes.camera : { ...fakes.camera, ...camera },
    secureStorage: createFakeSecureStorage(localStorage),
    shopBrowser: createFakeShopBrowser(openPopup),
    authBrowser: {
      ...fakes.authBrowser,
      ...createPopupAuthBrowser(config.standInUrl ?? DEV_STAND_IN_URL),
    },
  };
}

/** Applies the first-launch settings once, so that a reload behaves like a restart. */
async function seedFirstLaunch({ preferences, deviceId }: PreviewConfig, services: FakeServices) {
  if (localStorage.getItem(SEEDED_KEY)) return;
  localStorage.setItem(SEEDED_KEY, 'true');
  await Promise.all([hydratePersistedStores(), restoreSession(services.secureStorage)]);
  if (preferences) updatePreferences(preferences);
  if (deviceId) await saveSession(services.secureStorage, { deviceId, account: null });
}

/** A browser scrolls a clipping view to reveal a focused input, which displaces an opening sheet. */
function undoClippedScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}

/** Runs the app in a browser, for screenshots and end-to-end tests. */
export function startPreview(config: PreviewConfig): void {
  // react-native-web lacks this function, and BottomSheetTextInput calls it on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  addEventListener('scroll', undoClippedScroll, { capture: true });
  if (config.fontScale) emulateFontScale(config.fontScale);

  const services = createPreviewServices(config);
  globalThis.lowtopFakes = services;
  const insets = { top: 0, right: 0, bottom: 0, left: 0, ...config.safeAreaInsets };

  void seedFirstLaunch(config, services).then(() =>
    registerRootComponent(() => (
      <SafeAreaProvider>
        <SafeAreaInsetsContext value={insets}>
          <App services={services} />
        </SafeAreaInsetsContext>
      </SafeAreaProvider>
    )),
  );
}
