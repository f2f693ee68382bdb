export const en = {
  title: 'Compare',
  swap: 'Swap sides',
  slot: {
    add: 'Add a product',
    addHint: 'From search or recents',
    replace: 'Replace',
    replaceProduct: 'Replace {{name}}',
    removeProduct: 'Remove {{name}}',
    notFound: 'Product not found',
  },
  empty: {
    title: 'Torn between two?',
    message: 'Add two products to see their prices, shops and history side by side.',
  },
  verdict: {
    inSize: '{{name}} is {{amount}} cheaper in your size',
    anySize: '{{name}} starts {{amount}} cheaper',
    equal: 'Both cost the same right now',
  },
  metric: {
    bestPrice: 'Best price in any size',
    sizePrice: 'Lowest in your size',
    shopCount: { inSize: 'Shops with your size', anySize: 'Shops with stock' },
    low: { inSize: '90-day low in your size', anySize: '90-day low' },
  },
  value: {
    better: 'better value',
    noHistory: 'No history',
    atLow: 'At its low now',
  },
  history: { inSize: '90 days · your size', anySize: '90 days · any size' },
  picker: { title: 'Choose a product', recent: 'Recently opened' },
} as const;
