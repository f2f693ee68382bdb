export const en = {
  title: 'Recent',
  clear: 'Clear recent products',
  cleared: 'Recent products cleared',
} as const;
