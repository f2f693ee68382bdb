export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the supported language for `languageCode`, or English. */
export function resolveLanguage(languageCode: string | null): Language {
  return LANGUAGES.find((language) => language === languageCode) ?? 'en';
}
