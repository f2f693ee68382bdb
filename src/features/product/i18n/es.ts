import type { Translation } from '@/i18n/Translation';

import type { en } from './en';

export const es: Translation<typeof en> = {
  buy: 'Comprar',
  buyFor: 'Comprar · {{price}}',
  buyAt: 'Comprar en {{shop}} por {{price}}',
  notify: 'Avísame',
  compare: 'Comparar',
  colourways: 'Colores',
  previousColourway: 'Volver a {{colourway}}',
  releaseDate: 'Lanzamiento',
  otherCountry: '{{message}}, con envío a {{country}}',
  missingSize:
    'Ninguna tienda tiene la {{size}} de este producto. Los precios son de cualquier talla.',
  unappliedSize: 'Estos precios son de cualquier talla, no de tu {{size}}.',
  disclosure:
    'Los enlaces a tiendas pueden darnos una comisión. Nunca cambia el orden de las tiendas ni el precio que pagas. La tienda gestiona el pago, el envío y las devoluciones. Lowtop no está afiliada a las marcas mostradas.',
  share: {
    label: 'Compartir',
    message: '{{name}}: {{price}} en {{shop}}',
    failure: 'No se ha podido compartir. Inténtalo de nuevo.',
  },
  scanned: {
    size: 'La caja escaneada es una {{size}}',
    ownSize: 'La caja escaneada es una {{size}}, tu talla',
    showOwnSize: 'Ver mi {{size}}',
  },
  best: {
    inSize: 'Mejor precio en {{size}}',
    anySize: 'Mejor precio en cualquier talla',
    unconverted: 'Precio en la moneda de la tienda',
    updating: 'Actualizando…',
    low: 'Mínimo en 90 días',
    shopPrice: 'La tienda cobra {{price}}',
  },
  stock: { in_stock: 'En stock', low: 'Poco stock', preorder: 'Preventa', sold_out: 'Agotado' },
  delivery: {
    free: 'Envío gratis',
    cost: 'Envío: {{cost}}',
    unpublished: 'Envío no publicado',
  },
  unavailable: {
    size: {
      title: 'La {{size}} está agotada en todas las tiendas',
      message: 'Prueba las tallas más cercanas o recibe un aviso cuando vuelva.',
    },
    unlistedSize: {
      title: 'Ninguna tienda ofrece la {{size}}',
      message: 'Prueba las tallas más cercanas o recibe un aviso cuando aparezca.',
    },
    product: {
      title: 'Agotado en todas las tiendas',
      message: 'Recibe un aviso cuando vuelva a haber stock.',
    },
    country: {
      title: 'Ninguna tienda lo envía a {{country}}',
      message: 'Recibe un aviso cuando alguna lo haga o prueba otro país.',
    },
  },
  shops: {
    title: 'Tiendas',
    country: 'Envío a {{country}}. Cambiar de país',
    changeCountry: 'Cambiar de país',
    order: 'Por precio · mejor oferta comprobada {{time}}',
    checked: 'Comprobado {{time}}',
    none: 'Ninguna tienda con envío a {{country}} tiene la {{size}} en stock.',
    showAll: 'Ver las {{total}} tiendas',
    showFewer: 'Ver menos tiendas',
    expandHint: 'Muestra el precio de esta tienda en cada talla',
  },
  history: {
    title: 'Historial de precios',
    period: '90 días · {{size}}',
    chart: 'Historial de precios, entre {{low}} y {{high}}',
    today: 'Hoy',
    noOffer: 'Sin oferta',
    low: 'Mínimo',
    average: 'Media',
    high: 'Máximo',
    emptyTitle: 'Sin precios en los últimos 90 días',
    emptyMessage: 'El gráfico empieza el primer día que una tienda lo tiene en stock.',
  },
  notFound: {
    title: 'No encontramos este producto',
    message: 'Puede que el enlace sea antiguo. Busca por nombre o por código de estilo.',
    action: 'Buscar',
  },
};
