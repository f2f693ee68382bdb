import type { Translation } from '@/i18n/Translation';

import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Revista',
  dateline: '{{date}} · {{minutes}} min',
  readNext: 'Sigue leyendo',
  linkFailed: 'No se ha podido abrir la página',
  product: { bestPrice: 'Mejor precio', noOffersInSize: 'Sin ofertas en tu talla' },
  empty: {
    title: 'Aún no hay nada que leer',
    message: 'Aquí aparecerán guías sobre lanzamientos, tallas y precios.',
    action: 'Ver los lanzamientos',
  },
  notFound: {
    title: 'Este artículo no está disponible',
    message: 'Puede que se haya retirado.',
    action: 'Abrir la revista',
  },
};
