import { useTranslation } from 'react-i18next';

import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';

import { CountryList } from './CountryList';
import { Sheet, type SheetProps } from './Sheet';

/** Changes the delivery country preference. */
export function CountrySheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation();
  const country = usePreferencesStore((preferences) => preferences.country);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      height="full"
      title={t('country.title')}
      subtitle={t('country.subtitle')}
    >
      <CountryList
        value={country}
        onChange={(countryCode) => {
          updatePreferences({ country: countryCode });
          onClose();
        }}
      />
    </Sheet>
  );
}
