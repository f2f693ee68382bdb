import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/RowGroup';
import { type Language, LANGUAGES } from '@/i18n/languages';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';

import { OptionRow } from './OptionRow';

/** Each language is named in itself, so that a user can find theirs from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

export function AppearanceGroup() {
  const { t } = useTranslation('account');
  const theme = usePreferencesStore((preferences) => preferences.theme);
  const language = usePreferencesStore((preferences) => preferences.language);
  const systemOption = {
    value: 'system',
    label: t('system'),
    description: t('systemHint'),
  } as const;

  return (
    <RowGroup title={t('groups.appearance')}>
      <OptionRow
        icon="contrast-outline"
        title={t('theme.title')}
        options={[
          systemOption,
          { value: 'light', label: t('theme.light') },
          { value: 'dark', label: t('theme.dark') },
          { value: 'amoled', label: t('theme.amoled'), description: t('theme.amoledHint') },
        ]}
        value={theme}
        onChange={(value) => updatePreferences({ theme: value })}
      />
      <OptionRow
        icon="language-outline"
        title={t('language')}
        options={[
          systemOption,
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={language}
        onChange={(value) => updatePreferences({ language: value })}
      />
    </RowGroup>
  );
}
