import { useTranslation } from 'react-i18next';

import { type Language, resolveLanguage } from './languages';

/** The language on screen, with the `system` preference already resolved. */
export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}
