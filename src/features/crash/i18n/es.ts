import type { Translation } from '@/i18n/Translation';

import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Lowtop ha tropezado',
  message: 'Algo ha fallado en esta pantalla. Tus guardados y tus alertas están a salvo.',
  restart: 'Reiniciar Lowtop',
};
