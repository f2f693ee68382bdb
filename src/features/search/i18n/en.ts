export const en = {
  title: 'Search',
  placeholder: 'Model or style code',
  scan: 'Scan a barcode',
  popular: 'Popular now',
  inStock: 'In stock',
  inStockInSize: 'In stock in {{size}}',
  recent: {
    title: 'Recent searches',
    clear: 'Clear recent searches',
    cleared: 'Recent searches cleared',
  },
  empty: {
    title: 'No product found — try the style code.',
    noProducts: 'Nothing to show here yet',
    hint: 'The code is on the box and on the label under the tongue, like CW2288-111.',
    filteredHint: 'Your filters may be hiding some products.',
    clearFilters: 'Clear filters',
    scan: 'Scan the box',
  },
} as const;
