export const en = {
  groups: {
    prices: 'Your prices',
    alerts: 'Alerts',
    appearance: 'Appearance',
    data: 'Your data',
    about: 'How Lowtop works',
  },
  size: 'Size',
  notSet: 'Not set',
  brandCount: '{{total}} brands',
  system: 'Automatic',
  systemHint: "Follows your phone's setting",
  theme: {
    title: 'Theme',
    light: 'Light',
    dark: 'Dark',
    amoled: 'AMOLED',
    amoledHint: 'Dark, on pure black',
  },
  language: 'Language',
  commission: {
    title: 'Commission',
    text: 'Shop links may earn us a commission. It never changes the order of shops or the price you pay.',
  },
  shops: {
    title: 'You buy from the shop',
    text: 'Payment, delivery and returns are handled by the shop.',
  },
  affiliation: { title: 'Independent', text: 'Lowtop is not affiliated with the brands shown.' },
  tagline: 'The lowest price, on top.',
} as const;
