import type { Translation } from '@/i18n/Translation';

import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Guardados',
  products: 'Productos',
  edit: 'Editar',
  editProducts: 'Editar los productos guardados',
  showAll: 'Ver los {{total}}',
  showFewer: 'Ver menos',
  save: 'Guardar',
  unsave: 'Quitar de Guardados',
  removeItem: 'Quitar {{name}}',
  added: 'Añadido a Guardados',
  removed: 'Quitado de Guardados',
  full: 'Guardados está lleno (50). Quita uno primero.',
  savedAt: 'Guardado a {{price}}',
  savedOn: 'Guardado el {{date}}',
  noChange: 'Igual',
  lowerBy: '{{amount}} menos que al guardarlo',
  higherBy: '{{amount}} más que al guardarlo',
  empty: {
    title: 'Aún no has guardado nada',
    message: 'Toca el marcador de un producto para ver aquí cuándo baja de precio.',
    action: 'Buscar un par',
  },
  signIn: {
    title: 'Tu lista, en cualquier móvil',
    message: 'Inicia sesión y llévate tus productos y alertas. Sin contraseña.',
  },
};
