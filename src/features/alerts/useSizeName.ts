import { useTranslation } from 'react-i18next';

import { formatSize, ONE_SIZE_KEY, type SizeLabels } from '@/features/sizes/formatSize';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Returns a function that names an alert's size in the user's system. Null is any size. */
export function useSizeName() {
  const { t } = useTranslation('sizes');
  const system = usePreferencesStore((preferences) => preferences.sizeSystem);
  return (size: SizeLabels | null, siblingSizes?: readonly SizeLabels[]) => {
    if (!size) return t('anySize');
    return size.key === ONE_SIZE_KEY ? t('oneSize') : formatSize(size, system, siblingSizes);
  };
}
