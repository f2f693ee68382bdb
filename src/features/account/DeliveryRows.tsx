import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountrySheet } from '@/components/CountrySheet';
import { Divider } from '@/components/Divider';
import { SettingsRow } from '@/components/SettingsRow';
import { formatSizePreference } from '@/features/sizes/formatSize';
import { SizePreferenceSheet } from '@/features/sizes/SizePreferenceSheet';
import { useSizePreference } from '@/features/sizes/useSizePreference';
import { useFormat } from '@/i18n/useFormat';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { spacing } from '@/theme/tokens';

/** The country and the size that every price follows, each with its sheet. */
export function DeliveryRows() {
  const { t } = useTranslation(['account', 'common']);
  const { formatCountry } = useFormat();
  const country = usePreferencesStore((preferences) => preferences.country);
  const size = useSizePreference();
  const [openSheet, setOpenSheet] = useState<'country' | 'size' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const sizeText = [formatSizePreference(size), size.clothingSize].filter(Boolean).join(' · ');

  return (
    <>
      <SettingsRow
        icon="earth-outline"
        title={t('common:country.title')}
        value={formatCountry(country)}
        onPress={() => setOpenSheet('country')}
      />
      <Divider inset={spacing.md} />
      <SettingsRow
        icon="resize-outline"
        title={t('size')}
        value={sizeText || t('notSet')}
        onPress={() => setOpenSheet('size')}
      />
      <CountrySheet isOpen={openSheet === 'country'} onClose={closeSheet} />
      <SizePreferenceSheet isOpen={openSheet === 'size'} onClose={closeSheet} />
    </>
  );
}
