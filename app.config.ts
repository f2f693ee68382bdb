import type { ExpoConfig } from 'expo/config';

import { firebaseFiles, isFirebaseConfigured } from './firebase.config';

const APP_ID = process.env.APP_ID ?? 'app.lowtop';
const CAMERA_USAGE = 'Lowtop uses the camera to read the barcode on a shoe box.';
const API_URL = process.env.EXPO_PUBLIC_API_URL;

// Without it a release would build, and then stop at launch.
const EAS_BUILD_PROFILE = process.env.EAS_BUILD_PROFILE;
if (!API_URL && EAS_BUILD_PROFILE && EAS_BUILD_PROFILE !== 'development') {
  throw new Error(`EXPO_PUBLIC_API_URL is not set for the build profile "${EAS_BUILD_PROFILE}"`);
}

/** The sign-in mail links to the API's host, which serves both platforms' association files. */
const universalLinkHosts = API_URL?.startsWith('https://') ? [new URL(API_URL).host] : [];

/** Added by Expo's template and by libraries, for functions that the app does not call. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const firebasePlugins: ExpoConfig['plugins'] = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  // Firebase comes from Swift Package Manager, which rejects static frameworks.
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Lowtop',
  slug: 'lowtop',
  scheme: 'lowtop',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { es: './assets/locales/es.json' },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: universalLinkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    googleServicesFile: isFirebaseConfigured ? firebaseFiles.ios : undefined,
  },
  android: {
    package: APP_ID,
    intentFilters: universalLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, path: '/auth/email-link' },
    })),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#16171A',
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    googleServicesFile: isFirebaseConfigured ? firebaseFiles.android : undefined,
  },
  plugins: [
    [
      'expo-camera',
      { cameraPermission: CAMERA_USAGE, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#BF3808' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F6F5F2',
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: '#0F1114' },
      },
    ],
    ...(isFirebaseConfigured ? firebasePlugins : []),
  ],
  extra: { apiUrl: API_URL, isFirebaseConfigured },
};

export default config;
