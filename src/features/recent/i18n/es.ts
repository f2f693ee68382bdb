import type { Translation } from '@/i18n/Translation';

import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Recientes',
  clear: 'Borrar los productos recientes',
  cleared: 'Productos recientes borrados',
};
