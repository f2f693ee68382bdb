export const en = {
  title: 'Lowtop tripped',
  message: 'Something went wrong on this screen. Your saved products and alerts are safe.',
  restart: 'Restart Lowtop',
} as const;
