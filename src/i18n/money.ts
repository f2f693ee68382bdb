import type { Language } from './languages';

/** Currencies whose minor unit is not a hundredth, as in the server's CLDR data. */
const ZERO_DIGIT_CURRENCIES =
  'AFN ALL BIF CLP DJF GNF IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PYG RSD RWF SLL SOS SYP UGX VND VUV XAF XOF XPF YER';
const THREE_DIGIT_CURRENCIES = 'BHD JOD KWD LYD OMR TND';

const formatters = new Map<string, Intl.NumberFormat>();

function getFractionDigitCount(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) return 0;
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}

/** Formats `cents`, an integer count of the minor unit. A converted price is approximate. */
export function formatMoney(
  language: Language,
  cents: number,
  currency: string,
  { isApproximate = false } = {},
): string {
  const digitCount = getFractionDigitCount(currency);
  const formatterKey = `${language}:${currency}`;
  const formatter =
    formatters.get(formatterKey) ??
    new Intl.NumberFormat(language, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  formatters.set(formatterKey, formatter);

  const amount = formatter.format(cents / 10 ** digitCount);
  return isApproximate ? `≈\u00a0${amount}` : amount;
}
