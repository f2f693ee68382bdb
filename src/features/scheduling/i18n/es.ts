import type { Translation } from '@/i18n/Translation';

import type { en } from './en';

export const es: Translation<typeof en> = {
  daily: {
    channel: 'Ofertas del día',
    title: 'Tus ofertas de hoy están listas',
    body: 'Una nueva selección en tu talla, de las marcas que sigues.',
  },
  release: {
    channel: 'Recordatorios de lanzamientos',
    title: 'Sale hoy: {{name}}',
    body: 'Mira qué tiendas lo tienen y a qué precio.',
  },
  setting: {
    title: 'Aviso de ofertas a las 20:00',
    off: 'Uno al día, si aún no has visto tus ofertas',
    needsChoices: 'Empieza cuando elijas tus preferencias de Para ti',
    blocked: {
      permission: 'Las notificaciones de Lowtop están desactivadas.',
      channel: '«Ofertas del día» está desactivado en los ajustes del móvil.',
    },
    keepOff: 'Dejarlo así',
    nextToday: 'Próximo: hoy a las {{time}}',
    nextTomorrow: 'Próximo: mañana a las {{time}}',
    nextLater: 'Próximo: {{date}} a las {{time}}',
    sendTest: 'Enviar una notificación de prueba',
    testSent: 'Notificación de prueba enviada',
    failed: 'El móvil no lo ha aceptado. Inténtalo de nuevo.',
  },
  offer: {
    title: '¿Te avisamos a las 20:00?',
    message: 'Una notificación al día, y ninguna si ya has terminado.',
    accept: 'Avísame',
    decline: 'No, gracias',
  },
};
