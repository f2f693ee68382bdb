import { useFormat } from './useFormat';

interface ShopPrice {
  shop: { name: string };
  currency: string;
  shopCurrency: string;
  shopPriceCents: number;
}

/** Returns a function that names an offer's shop, with its own price when that was converted. */
export function useShopLabel() {
  const { formatMoney } = useFormat();
  return ({ shop, currency, shopCurrency, shopPriceCents }: ShopPrice): string =>
    currency === shopCurrency
      ? shop.name
      : `${shop.name} · ${formatMoney(shopPriceCents, shopCurrency)}`;
}
