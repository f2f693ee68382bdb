export const en = {
  title: 'Journal',
  dateline: '{{date}} · {{minutes}} min read',
  readNext: 'Read next',
  linkFailed: 'That page could not be opened',
  product: { bestPrice: 'Best price', noOffersInSize: 'No offers in your size' },
  empty: {
    title: 'Nothing to read yet',
    message: 'Guides to releases, sizes and prices will appear here.',
    action: 'See upcoming releases',
  },
  notFound: {
    title: 'This article isn’t available',
    message: 'It may have been taken down.',
    action: 'Open the journal',
  },
} as const;
