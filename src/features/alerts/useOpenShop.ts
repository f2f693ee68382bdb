import { useServices } from '@/services/ServicesContext';

export function useOpenShop() {
  const { shopBrowser } = useServices();
  return (visit: { url: string; productId: string; sizeKey: string | null }) =>
    void shopBrowser.open(visit.url);
}
