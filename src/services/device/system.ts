import { getLocales } from 'expo-localization';
import { Linking, Share } from 'react-native';

import type { System } from '../types';

export const system: System = {
  getLocale: () => getLocales()[0],
  openSettings: () => Linking.openSettings(),
  async share(message) {
    await Share.share({ message });
  },
};
