import { create } from 'zustand';

import { useServices } from '@/services/ServicesContext';

interface ShopLink {
  url: string;
  productId: string;
  sizeKey: string | null;
}

export type ShopVisit = ShopLink & { hasFailed: boolean };

/** The visit that the return banner is about. */
export const useShopVisitStore = create<{ visit: ShopVisit | null }>(() => ({ visit: null }));

export function clearShopVisit(): void {
  useShopVisitStore.setState({ visit: null });
}

/** Returns a function that opens a shop's page, and offers an alert when the user is back. */
export function useOpenShop() {
  const { shopBrowser } = useServices();
  return (link: ShopLink): void => {
    clearShopVisit();
    void shopBrowser.open(link.url).then((result) => {
      if (result === 'busy') return;
      useShopVisitStore.setState({ visit: { ...link, hasFailed: result === 'failed' } });
    });
  };
}
