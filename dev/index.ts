import { Platform } from 'react-native';

import { startOnPhone } from './startOnPhone';
import { startPreview } from './startPreview';

if (Platform.OS === 'web') startPreview(globalThis.lowtopPreview ?? {});
else startOnPhone();
