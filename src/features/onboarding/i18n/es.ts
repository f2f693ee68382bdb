import type { Translation } from '@/i18n/Translation';

import type { en } from './en';

export const es: Translation<typeof en> = {
  progress: 'Paso {{position}} de {{total}}',
  next: 'Siguiente',
  skip: 'Omitir',
  finish: 'Ver mis ofertas',
  signIn: '¿Ya tienes cuenta? Inicia sesión',
  category: {
    label: 'Categoría',
    title: '¿Qué buscas?',
    subtitle: 'Comparamos las tiendas y ponemos arriba el precio más bajo en tu talla.',
    sneakers: 'Clásicas, running y novedades',
    clothing: 'Sudaderas, camisetas y más',
  },
  interest: {
    label: 'Interés principal',
    title: '¿Qué te interesa más?',
    subtitle: 'Verás un poco de todo, y más de lo que elijas.',
    deals: { title: 'Rebajas', description: 'Precios que acaban de bajar' },
    releases: { title: 'Novedades', description: 'Lo último y lo que está por salir' },
    restocks: { title: 'Restocks', description: 'De nuevo en stock en tu talla' },
  },
  brands: {
    label: 'Marcas',
    title: 'Sigue tus marcas',
    subtitle: 'Elige tres o más para tus ofertas diarias.',
    search: 'Buscar marcas',
    showAll: 'Ver las {{total}} marcas',
    missing_one: 'Elige {{count}} marca más',
    missing_other: 'Elige {{count}} marcas más',
    selected: '{{total}} marcas elegidas',
    noMatch: 'No encontramos esa marca',
    noMatchHint: 'Revisa cómo se escribe o elige una de la lista.',
  },
  size: {
    title: '¿Cuál es tu talla?',
    subtitle: 'Solo verás precios de lo que hay en stock en tu talla.',
  },
  country: {
    title: '¿Dónde lo recibes?',
    subtitle: 'Solo mostramos tiendas que envían allí.',
  },
  choices: {
    title: 'Preferencias de Para ti',
    delivery: 'Talla y envío',
    deliveryNote: 'Estos dos ajustes se aplican al momento a todos los precios.',
    save: 'Guardar',
    saved: 'Preferencias guardadas',
    discardTitle: '¿Descartar los cambios?',
    discardMessage: 'No has guardado estas preferencias.',
    discard: 'Descartar',
    keepEditing: 'Seguir editando',
  },
};
