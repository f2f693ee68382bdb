import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { countryNames } from './countryNames';
import type { Language } from './languages';

export interface Country {
  code: string;
  name: string;
  /** The code as users write it: `UK` for `GB`. */
  abbreviation: string;
}

export function isCountryCode(code: string | null): code is string {
  return code !== null && Object.hasOwn(countryNames, code);
}

export function getCountryName(code: string, language: Language): string {
  return countryNames[code]?.[language] ?? code;
}

/** Matches names in either language and abbreviations, ignoring case and accents. */
export function searchCountries(query: string, language: Language, firstCode: string): Country[] {
  const normalizedQuery = normalizeSearchText(query);
  return Object.entries(countryNames)
    .map(([code, names]) => {
      const abbreviation = code === 'GB' ? 'UK' : code;
      const isAbbreviation = abbreviation.toLowerCase() === normalizedQuery;
      const isFirst = normalizedQuery === '' ? code === firstCode : isAbbreviation;
      return {
        country: { code, name: names[language], abbreviation },
        isMatch:
          isFirst || normalizeSearchText(`${names.en}|${names.es}`).includes(normalizedQuery),
        sortKey: isFirst ? '' : normalizeSearchText(names[language]),
      };
    })
    .filter((entry) => entry.isMatch)
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map((entry) => entry.country);
}
