import Constants from 'expo-constants';

import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') {
  throw new Error('extra.apiUrl is missing: set EXPO_PUBLIC_API_URL when building the app');
}

registerApp(createDeviceServices(apiUrl));
