import { type PropsWithChildren, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useOnForeground } from '@/utils/useOnForeground';

import { createI18n } from './createI18n';
import { resolveLanguage } from './languages';

/** Applies the language preference, following the phone's language when it is `system`. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const { system } = useServices();
  const preference = usePreferencesStore((preferences) => preferences.language);
  const [systemLanguageCode, setSystemLanguageCode] = useState(
    () => system.getLocale().languageCode,
  );
  const language = resolveLanguage(preference === 'system' ? systemLanguageCode : preference);
  const [i18n] = useState(() => createI18n(language));

  useOnForeground(() => setSystemLanguageCode(system.getLocale().languageCode));
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
