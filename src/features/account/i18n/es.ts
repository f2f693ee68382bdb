import type { Translation } from '@/i18n/Translation';

import type { en } from './en';

export const es: Translation<typeof en> = {
  groups: {
    prices: 'Tus precios',
    alerts: 'Alertas',
    appearance: 'Apariencia',
    data: 'Tus datos',
    about: 'Cómo funciona Lowtop',
  },
  size: 'Talla',
  notSet: 'Sin elegir',
  brandCount: '{{total}} marcas',
  system: 'Automático',
  systemHint: 'Sigue el ajuste de tu teléfono',
  theme: {
    title: 'Tema',
    light: 'Claro',
    dark: 'Oscuro',
    amoled: 'AMOLED',
    amoledHint: 'Oscuro, sobre negro puro',
  },
  language: 'Idioma',
  commission: {
    title: 'Comisiones',
    text: 'Los enlaces a tiendas pueden darnos una comisión. Nunca cambia el orden de las tiendas ni el precio que pagas.',
  },
  shops: {
    title: 'Compras en la tienda',
    text: 'La tienda se encarga del pago, el envío y las devoluciones.',
  },
  affiliation: {
    title: 'Independiente',
    text: 'Lowtop no está afiliado a las marcas que muestra.',
  },
  tagline: 'El precio más bajo, arriba.',
};
