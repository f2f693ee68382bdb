import { useServices } from '@/services/ServicesContext';

import { getCountryName } from './countries';
import { createDateFormatters } from './dates';
import { formatMoney } from './money';
import { useLanguage } from './useLanguage';

interface ConvertiblePrice {
  priceCents: number;
  currency: string;
  shopCurrency: string;
}

/** Formatters bound to the current language and the injected clock. */
export function useFormat() {
  const language = useLanguage();
  const { clock } = useServices();

  return {
    ...createDateFormatters(language, clock),
    formatMoney: (cents: number, currency: string, options?: { isApproximate?: boolean }) =>
      formatMoney(language, cents, currency, options),
    /** An offer's price, with "≈" when it was converted from the shop's currency. */
    formatOfferPrice: ({ priceCents, currency, shopCurrency }: ConvertiblePrice) =>
      formatMoney(language, priceCents, currency, { isApproximate: currency !== shopCurrency }),
    formatCountry: (countryCode: string) => getCountryName(countryCode, language),
  };
}
