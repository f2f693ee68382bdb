import type { Translation } from '@/i18n/Translation';

import type { en } from './en';

export const es: Translation<typeof en> = {
  subtitle: 'Nuevo hoy en {{size}}',
  subtitleAnySize: 'Nuevo hoy, sin talla fija',
  position: '{{position}} de {{total}}',
  progress: 'Ofertas respondidas',
  like: 'Me gusta',
  pass: 'Paso',
  openShop: 'Ver tienda',
  undo: 'Deshacer la última respuesta',
  editChoices: 'Cambiar mis preferencias',
  oldPrice: 'Antes {{price}}',
  reason: {
    price_drop: 'Ha bajado, y sigues a {{brand}}',
    cheaper_than_last_seen: 'Más barato que la última vez que lo viste',
    release: 'Es novedad, y sigues a {{brand}}',
    restock: 'Ha vuelto, y sigues a {{brand}}',
    liked_brand: 'Porque te ha interesado {{brand}}',
    followed_brand: 'Porque sigues a {{brand}}',
  },
  badge: {
    dropToday: '{{drop}} hoy',
    release: 'Lanzamiento',
    restock: 'De nuevo en stock',
  },
  stock: { in_stock: 'en stock', low: 'quedan pocos', sold_out: 'agotado', preorder: 'preventa' },
  prompt: {
    title: 'Tu selección diaria te espera',
    message: 'Dinos qué te gusta y recibe 20 ofertas nuevas al día en tu talla.',
    action: 'Elegir mis preferencias',
  },
  empty: {
    title: 'Hoy no hay nada nuevo',
    message:
      'Tus marcas no tienen ofertas nuevas en tu talla y tu país. Sigue alguna más para ver otras.',
    action: 'Seguir más marcas',
  },
  finished: {
    title: 'Vuelve mañana.',
    message_one: 'Has visto la oferta de hoy. Tu respuesta afina las próximas.',
    message_other: 'Has visto las {{count}} ofertas. Tus respuestas afinan las próximas.',
    likes: 'Te han gustado hoy',
    likeCount_one: '{{count}} oferta',
    likeCount_other: '{{count}} ofertas',
    noLikesTitle: 'Hoy no te ha gustado nada',
    noLikesMessage: '¿No es tu estilo? Quizá te encajen otras marcas.',
  },
};
