import type { Translation } from '@/i18n/Translation';

import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Lanzamientos',
  countdown: {
    released: 'Ya disponible',
    today: 'Hoy',
    tomorrow: 'Mañana',
    days: 'En {{dayCount}} días',
  },
  priceFrom: 'Desde {{price}}',
  notOnSale: 'Aún no está a la venta',
  noPrice: 'Aún sin precio',
  shopsAndMore: '{{names}} y {{otherCount}} más',
  noShops: 'Aún sin tiendas para tu país',
  empty: {
    title: 'No hay lanzamientos anunciados',
    message: 'Los nuevos pares aparecen aquí en cuanto tienen fecha.',
    action: 'Ver las bajadas de hoy',
  },
};
