export const en = {
  title: 'Release calendar',
  countdown: {
    released: 'Out now',
    today: 'Today',
    tomorrow: 'Tomorrow',
    days: 'In {{dayCount}} days',
  },
  priceFrom: 'From {{price}}',
  notOnSale: 'Not on sale yet',
  noPrice: 'No price yet',
  shopsAndMore: '{{names}} and {{otherCount}} more',
  noShops: 'No shop that ships to you lists it yet',
  empty: {
    title: 'No releases announced',
    message: 'New pairs appear here as soon as they have a date.',
    action: 'See today’s drops',
  },
} as const;
