import type { Translation } from '@/i18n/Translation';

import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Comparar',
  swap: 'Intercambiar lados',
  slot: {
    add: 'Añadir producto',
    addHint: 'Busca o elige uno reciente',
    replace: 'Cambiar',
    replaceProduct: 'Cambiar {{name}}',
    removeProduct: 'Quitar {{name}}',
    notFound: 'Producto no encontrado',
  },
  empty: {
    title: '¿Dudas entre dos?',
    message: 'Añade dos productos para ver sus precios, tiendas e historial frente a frente.',
  },
  verdict: {
    inSize: '{{name}} cuesta {{amount}} menos en tu talla',
    anySize: '{{name}} se consigue por {{amount}} menos',
    equal: 'Ahora mismo cuestan lo mismo',
  },
  metric: {
    bestPrice: 'Mejor precio en cualquier talla',
    sizePrice: 'Mejor precio en tu talla',
    shopCount: { inSize: 'Tiendas con tu talla', anySize: 'Tiendas con stock' },
    low: { inSize: 'Mínimo de 90 días en tu talla', anySize: 'Mínimo de 90 días' },
  },
  value: {
    better: 'mejor opción',
    noHistory: 'Sin historial',
    atLow: 'Ahora en su mínimo',
  },
  history: { inSize: '90 días · tu talla', anySize: '90 días · cualquier talla' },
  picker: { title: 'Elige un producto', recent: 'Vistos hace poco' },
};
