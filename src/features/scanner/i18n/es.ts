import type { Translation } from '@/i18n/Translation';

import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Escanea la caja',
  hint: 'Coloca el código dentro del marco',
  torchOn: 'Encender la linterna',
  torchOff: 'Apagar la linterna',
  typeCode: 'Escribir el código',
  scanAgain: 'Volver a escanear',
  offlineMessage: 'Ahora solo puedes escanear productos que abriste hace poco.',
  idle: {
    title: '¿No tienes la caja?',
    message: 'La referencia está en la etiqueta de la lengüeta.',
  },
  pending: { title: 'Código leído', message: 'Buscando este par y sus precios…' },
  invalid: { title: 'Código ilegible', message: 'Escanéalo de nuevo con más luz o escríbelo.' },
  unknown: {
    title: 'No conocemos este código',
    message: 'Ninguna tienda tiene aún el {{code}}. El nombre está en la misma etiqueta.',
    titledMessage: 'Aún no tenemos precios con el código {{code}}.',
    search: 'Buscar por nombre',
  },
  camera: {
    undetermined: {
      title: 'Necesitamos la cámara',
      message: 'Solo lee el código de barras. No se hace ni se envía ninguna foto.',
      action: 'Permitir la cámara',
    },
    denied: {
      title: 'Sin acceso a la cámara',
      message: 'Permítelo en Ajustes para escanear, o escribe el código abajo.',
      action: 'Abrir Ajustes',
    },
    mountError: {
      title: 'La cámara no se ha iniciado',
      message: 'Puede que otra app la esté usando. Reinténtalo o escribe el código abajo.',
      action: 'Reintentar',
    },
  },
  manual: {
    title: 'Escribe un código',
    label: 'Código de barras o referencia',
    hint: 'Los 12 o 13 dígitos bajo las barras, o una referencia como CW2288-111.',
    required: 'Escribe primero un código.',
    invalid: 'Código ilegible. Revisa los 12 o 13 dígitos.',
    submit: 'Buscar producto',
  },
};
