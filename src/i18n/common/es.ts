import type { Translation } from '../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  back: 'Atrás',
  cancel: 'Cancelar',
  clear: 'Borrar',
  close: 'Cerrar',
  done: 'Listo',
  loading: 'Cargando',
  openSettings: 'Abrir Ajustes',
  retry: 'Reintentar',
  undo: 'Deshacer',
  soldOut: 'Agotado',
  noOffers: 'Sin ofertas',
  notInYourSize: 'Sin tu talla',
  shopCount_one: '{{count}} tienda',
  shopCount_other: '{{count}} tiendas',
  category: { all: 'Todo', sneakers: 'Zapatillas', clothing: 'Ropa' },
  tabs: {
    Home: 'Inicio',
    Search: 'Buscar',
    ForYou: 'Para ti',
    Saved: 'Guardados',
    Account: 'Cuenta',
  },
  country: {
    title: 'País de entrega',
    subtitle: 'Solo verás tiendas que envían allí',
    search: 'Buscar país',
    noMatch: 'Ningún país coincide',
    noMatchHint: 'Revisa el nombre o escribe menos letras.',
  },
  failure: {
    offline: {
      title: 'Sin conexión',
      message: 'Comprueba tu conexión y vuelve a intentarlo.',
      staleData: 'Sin conexión — última actualización: {{time}}',
    },
    timeout: {
      title: 'Está tardando demasiado',
      message: 'La conexión va lenta. Vuelve a intentarlo.',
      staleData: 'Conexión lenta — última actualización: {{time}}',
    },
    server: {
      title: 'Algo ha fallado',
      message: 'El problema es nuestro. Inténtalo de nuevo en un momento.',
      staleData: 'No se pudo actualizar — última actualización: {{time}}',
    },
  },
};
