import type { Translation } from '@/i18n/Translation';

import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Buscar',
  placeholder: 'Modelo o referencia',
  scan: 'Escanear un código de barras',
  popular: 'Lo más popular',
  inStock: 'En stock',
  inStockInSize: 'En stock en {{size}}',
  recent: {
    title: 'Últimas búsquedas',
    clear: 'Borrar las últimas búsquedas',
    cleared: 'Búsquedas borradas',
  },
  empty: {
    title: 'Sin resultados: prueba con la referencia.',
    noProducts: 'Aún no hay nada por aquí',
    hint: 'Es un código como CW2288-111. Está en la caja y en la etiqueta de la lengüeta.',
    filteredHint: 'Puede que tus filtros oculten algunos productos.',
    clearFilters: 'Quitar filtros',
    scan: 'Escanear la caja',
  },
};
