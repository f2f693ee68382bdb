import type { Translation } from '@/i18n/Translation';

import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Bajadas de hoy',
  earlierTitle: 'Bajadas del {{date}}',
  count_one: '{{countText}} bajada',
  count_other: '{{countText}} bajadas',
  countInSize_one: '{{countText}} en tu talla',
  countInSize_other: '{{countText}} en tu talla',
  drop: '−{{percentage}}\u00a0%',
  smallDrop: '<1\u00a0%',
  sizeCount_one: '{{count}} talla',
  sizeCount_other: '{{count}} tallas',
  dealLabel: '{{name}}, {{price}}, antes {{oldPrice}}, {{drop}}. {{shop}}, {{size}}',
  header: {
    noSize: 'Talla',
    setSize: 'Elige tu talla',
    size: 'Tu talla: {{size}}',
    country: 'País de entrega: {{country}}',
    scan: 'Escanear un código de barras',
  },
  featured: { biggest: 'Mayor bajada', rank: 'Bajada n.º {{rank}}' },
  shortcuts: { Releases: 'Calendario', Journal: 'Revista', SizeCharts: 'Tallas' },
  filters: { category: 'Categoría', mySize: 'Mi talla', mySizeOnly: 'Solo mi talla' },
  noMatch: {
    title: 'No hay bajadas con estos filtros',
    message: 'Puede haberlas en otras tallas o categorías.',
    action: 'Ver todas las bajadas',
  },
  empty: {
    title: 'Aún no hay bajadas',
    message:
      'Nada ha bajado en las tiendas que envían a {{country}}. Busca un par y crea una alerta.',
    action: 'Buscar un par',
  },
};
