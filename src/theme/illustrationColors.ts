/** Illustrations lie on `imageBackground`, which is light in every theme, so they share one palette. */
export const illustrationColors = {
  paper: '#FBFAF7',
  sand: '#E4DCCB',
  gum: '#B9803F',
  ink: '#22242A',
  inkLight: '#3A3D45',
  ember: '#D9480F',
  emberDark: '#A8330A',
  peach: '#F8D9C6',
  green: '#0B7343',
  outline: 'rgba(0, 0, 0, 0.16)',
  shadow: 'rgba(0, 0, 0, 0.08)',
} as const;
