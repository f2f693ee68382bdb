export const en = {
  title: 'Today’s drops',
  earlierTitle: 'Drops of {{date}}',
  count_one: '{{countText}} drop',
  count_other: '{{countText}} drops',
  countInSize_one: '{{countText}} in your size',
  countInSize_other: '{{countText}} in your size',
  drop: '−{{percentage}}%',
  smallDrop: '<1%',
  sizeCount_one: '{{count}} size',
  sizeCount_other: '{{count}} sizes',
  dealLabel: '{{name}}, {{price}}, was {{oldPrice}}, {{drop}}. {{shop}}, {{size}}',
  header: {
    noSize: 'Size',
    setSize: 'Set your size',
    size: 'Your size: {{size}}',
    country: 'Delivery country: {{country}}',
    scan: 'Scan a barcode',
  },
  featured: { biggest: 'Biggest drop', rank: 'Drop no. {{rank}}' },
  shortcuts: { Releases: 'Releases', Journal: 'Journal', SizeCharts: 'Size charts' },
  filters: { category: 'Category', mySize: 'My size', mySizeOnly: 'My size only' },
  noMatch: {
    title: 'No drops with these filters',
    message: 'Other sizes or categories may have some.',
    action: 'Show all drops',
  },
  empty: {
    title: 'No price drops yet',
    message:
      'Nothing has fallen at the shops that ship to {{country}}. Find a pair and set an alert.',
    action: 'Find a pair',
  },
} as const;
